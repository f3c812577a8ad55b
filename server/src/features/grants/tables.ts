import type { GrantFields } from '@campus/core/features/grants/contract';
import { type Generated, type Kysely, sql } from 'kysely';

export interface GrantRow extends GrantFields {
  id: string;
  updatedAt: Date;
  updatedBy: string;
}

declare module '../../db/database' {
  interface Tables {
    grants: GrantRow;
    grantChanges: GrantRow & { position: Generated<number> };
    /** An outside editor's latest code, its tries, and how many codes were sent since `countedFrom`. */
    emailCodes: {
      email: string;
      codeHash: string;
      expiresAt: Date;
      tries: number;
      sent: number;
      countedFrom: Date;
    };
  }
}

export async function createGrantTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table grants (
      id uuid primary key, kind text not null, login text not null, name text not null,
      admin boolean not null, areas text[] not null,
      updated_at timestamptz not null, updated_by text not null,
      check (kind = 'university' or (kind = 'outside' and not admin))
    );
    create unique index on grants (kind, login);
    create table grant_changes (like grants, position bigint generated always as identity primary key);
    create table email_codes (
      email text primary key, code_hash text not null, expires_at timestamptz not null,
      tries integer not null, sent integer not null, counted_from timestamptz not null
    )
  `.execute(db);
}
