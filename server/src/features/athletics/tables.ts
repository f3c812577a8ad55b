import type { GameFields, VenueFields } from '@campus/core/features/athletics/content';
import { type Kysely, sql } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';
import { endsAt } from '../events/tables';

declare module '../../db/database' {
  interface Tables {
    games: ContentTable<GameFields>;
    venues: ContentTable<VenueFields>;
  }
}

export async function createGamesAndVenues(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'venues');
  await createContentTable(db, 'games');
  await sql`create index on games (${endsAt})`.execute(db);
}
