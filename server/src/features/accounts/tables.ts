import type { Persona } from '@campus/core/access';
import { type Generated, type Kysely, sql } from 'kysely';
import { watchTable } from '../../db/changes';
import type { Identity } from '../../services/identity';

export interface UsersTable extends Identity {
  id: Generated<string>;
  persona: Persona;
  pushEnabled: Generated<boolean>;
  createdAt: Date;
  signedInAt: Date;
}

declare module '../../db/database' {
  interface Tables {
    users: UsersTable;
    sessions: {
      id: string;
      userId: string;
      refreshHash: string;
      previousHash: string | null;
      rotatedAt: Date;
      expiresAt: Date;
    };
    /** Sessions whose access tokens may still be about. */
    endedSessions: { id: string; expiresAt: Date };
    signInAttempts: {
      state: string;
      secret: string;
      returnUrl: string;
      clientState: string;
      challenge: string;
      answered: Generated<boolean>;
      expiresAt: Date;
    };
    signInCodes: { codeHash: string; challenge: string; userId: string; expiresAt: Date };
    dataTickets: { ticketHash: string; sessionId: string; expiresAt: Date };
  }
}

export async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      issuer text not null, subject text not null, university_id text,
      display_name text not null, email text, roles text[] not null,
      persona text not null, push_enabled boolean not null default true,
      created_at timestamptz not null, signed_in_at timestamptz not null,
      unique (issuer, subject)
    );
    create index on users (university_id);
    create table sessions (
      id uuid primary key, user_id uuid not null references users on delete cascade,
      refresh_hash text not null, previous_hash text,
      rotated_at timestamptz not null, expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create table ended_sessions (id uuid primary key, expires_at timestamptz not null);
    create table sign_in_attempts (
      state text primary key, secret text not null,
      return_url text not null, client_state text not null, challenge text not null,
      answered boolean not null default false, expires_at timestamptz not null
    );
    create table sign_in_codes (
      code_hash text primary key, challenge text not null,
      user_id uuid not null references users on delete cascade, expires_at timestamptz not null
    );
    create table data_tickets (
      session_id uuid primary key references sessions on delete cascade,
      ticket_hash text not null unique, expires_at timestamptz not null
    )
  `.execute(db);
  await watchTable(db, 'endedSessions');
}
