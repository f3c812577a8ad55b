import type { StoredEvent } from '@campus/core/features/events/content';
import { type Kysely, sql } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';

declare module '../../db/database' {
  interface Tables {
    events: ContentTable<StoredEvent>;
  }
}

export const startsAt = sql<string>`((fields ->> 'startsAt') collate "C")`;
export const endsAt = sql<string>`((fields ->> 'endsAt') collate "C")`;

export async function createEvents(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'events');
  await sql`create index on events (${startsAt}, id); create index on events (${endsAt}, ${startsAt})`.execute(
    db,
  );
}
