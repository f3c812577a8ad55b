import type { CrashReport } from '@campus/core/features/crashes/contract';
import { type Kysely, sql } from 'kysely';

/** Identical reports share a row. It holds no user, address or device id. */
export interface CrashesTable {
  fingerprint: string;
  report: CrashReport;
  reportCount: number;
  lastReportedAt: Date;
}

declare module '../../db/database' {
  interface Tables {
    crashes: CrashesTable;
  }
}

export async function createCrashes(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table crashes (
      fingerprint text primary key, report jsonb not null,
      report_count integer not null, last_reported_at timestamptz not null
    )
  `.execute(db);
}
