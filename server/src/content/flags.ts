import type { Instant } from '@campus/core/campus-time';
import { flagNames, type Flags } from '@campus/core/flags';
import { type Kysely, sql } from 'kysely';
import type { Db } from '../db/database';
import { type ContentTable, createContentTable, liveRecords } from './content-table';

declare module '../db/database' {
  interface Tables {
    flags: ContentTable<{ name: string; enabled: boolean }>;
  }
}

export async function createFlags(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'flags');
  await sql`
    insert into flags (id, edits, updated_at, updated_by)
    select name, jsonb_build_object('name', name, 'enabled', false), now(), 'Set-up'
    from unnest(array['alumniPersona', 'aidEstimator', 'waitlistAlerts']) as name
  `.execute(db);
}

export async function readFlags(db: Db, now: Instant): Promise<Flags> {
  const records = await liveRecords(db, 'flags', now);
  return Object.fromEntries(
    flagNames.map((name) => [name, records.some(({ id, enabled }) => id === name && enabled)]),
  ) as Flags;
}
