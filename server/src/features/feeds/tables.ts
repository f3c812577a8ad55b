import type { ImportReport } from '@campus/core/content/import-report';
import type { FeedKind } from '@campus/core/features/feeds/kinds';
import { type Generated, type Kysely, type Selectable, sql } from 'kysely';

interface FeedsTable {
  id: string;
  kind: FeedKind;
  name: string;
  url: string;
  paused: Generated<boolean>;
  /** `etag`, `lastModified` and `digest` describe the last response that was imported. */
  etag: string | null;
  lastModified: string | null;
  digest: string | null;
  importedAt: Date | null;
  /** The last successful sync, including one that found no change. */
  succeededAt: Date | null;
  /** The last import that added, changed or removed a record. */
  changedAt: Date;
  nextSyncAt: Date;
  /** Consecutive failed syncs. */
  failureCount: Generated<number>;
  error: string | null;
  report: ImportReport | null;
  updatedAt: Date;
  updatedBy: string;
}

export type FeedRow = Selectable<FeedsTable>;

declare module '../../db/database' {
  interface Tables {
    feeds: FeedsTable;
  }
}

export async function createFeedsTable(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table feeds (
      id text primary key, kind text not null, name text not null, url text not null,
      paused boolean not null default false,
      etag text, last_modified text, digest text,
      imported_at timestamptz, succeeded_at timestamptz,
      changed_at timestamptz not null, next_sync_at timestamptz not null,
      failure_count integer not null default 0, error text, report json,
      updated_at timestamptz not null, updated_by text not null
    );
    create unique index feeds_unique_url on feeds (kind, md5(url));
    -- A GTFS import replaces the whole timetable, so two feeds would overwrite each other.
    create unique index feeds_single_timetable on feeds (kind) where kind = 'shuttles'
  `.execute(db);
}
