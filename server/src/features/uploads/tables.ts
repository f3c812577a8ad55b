import type { ImportReport } from '@campus/core/content/import-report';
import type { UploadedTable, UploadOptions } from '@campus/core/features/uploads/contract';
import { type Generated, type Kysely, sql } from 'kysely';

interface UploadsTable {
  id: Generated<string>;
  kind: string;
  fileName: string;
  table: UploadedTable | null;
  options: Generated<UploadOptions>;
  report: ImportReport | null;
  rowsRead: number | null;
  /** Doubles as the heartbeat of a run, which distinguishes a slow run from a crashed server. */
  updatedAt: Date;
  appliedBy: string | null;
}

declare module '../../db/database' {
  interface Tables {
    uploads: UploadsTable;
    uploadChunks: { uploadId: string; chunkIndex: number; bytes: Buffer };
  }
}

export async function createUploadTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table uploads (
      id uuid primary key default gen_random_uuid(),
      kind text not null,
      file_name text not null,
      "table" jsonb,
      options jsonb not null default '{}',
      report json,
      rows_read integer,
      updated_at timestamptz not null,
      applied_by text
    );
    create table upload_chunks (
      upload_id uuid references uploads on delete cascade,
      chunk_index integer,
      bytes bytea not null,
      primary key (upload_id, chunk_index)
    )
  `.execute(db);
}
