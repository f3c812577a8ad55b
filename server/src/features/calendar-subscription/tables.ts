import { type Generated, type Kysely, sql } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    /** A link is its id and a signature, so a copy of the database opens no one's calendar. */
    calendarLinks: { id: Generated<string>; userId: string; createdAt: Date };
  }
}

export async function createCalendarLinks(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table calendar_links (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique references users on delete cascade,
      created_at timestamptz not null
    )
  `.execute(db);
}
