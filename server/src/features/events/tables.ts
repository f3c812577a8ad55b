import type { StoredEvent } from '@campus/core/features/events/content';
import { type Kysely, sql } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';
import { sortable } from '../../content/live-page';
import { createTitleIndex } from '../../content/title-search';

declare module '../../db/database' {
  interface Tables {
    events: ContentTable<StoredEvent>;
  }
}

export const startsAt = sortable('startsAt');
export const endsAt = sortable('endsAt');

export async function createEvents(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'events');
  await createTitleIndex(db, 'events');
  // With the end in the index, past events are passed over without reading their rows.
  await sql`create index on events (${startsAt}, id, ${endsAt}, (fields ->> 'category'))`.execute(db);
}
