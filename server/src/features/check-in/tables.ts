import { type Generated, type Kysely, sql } from 'kysely';

/** Only confirmed check-ins are stored. */
interface CheckInsTable {
  id: Generated<string>;
  userId: string;
  gameId: string;
  checkedInAt: Date;
  /** Null once erased, and for a credit by staff. */
  lat: number | null;
  lng: number | null;
  points: number;
}

interface CheckInCorrectionsTable {
  id: Generated<number>;
  kind: 'credit' | 'reversal';
  userId: string;
  gameId: string;
  points: number;
  reason: string;
  madeBy: string;
  madeAt: Date;
}

declare module '../../db/database' {
  interface Tables {
    checkIns: CheckInsTable;
    checkInCorrections: CheckInCorrectionsTable;
  }
}

export const gameTitle = sql<string>`games.fields ->> 'title'`;

// Games are never erased, so game_id needs no foreign key. One would make a whole stadium lock the same row.
export async function createCheckIns(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table check_ins (
      id uuid not null default gen_random_uuid(),
      user_id uuid references users on delete cascade, game_id text collate "C",
      checked_in_at timestamptz not null, lat float8, lng float8, points integer not null,
      primary key (user_id, game_id)
    );
    create index on check_ins (game_id);
    create table check_in_corrections (
      id integer primary key generated always as identity, kind text not null,
      user_id uuid not null references users on delete cascade, game_id text collate "C" not null,
      points integer not null, reason text not null, made_by text not null, made_at timestamptz not null
    );
    create index on check_in_corrections (user_id)
  `.execute(db);
}
