import type { LeadMinutes } from '@campus/core/features/reminders/contract';
import { type Kysely, sql } from 'kysely';

interface RemindersTable {
  userId: string;
  id: string;
  routeId: string;
  stopId: string;
  routeName: string;
  stopName: string;
  departsAt: Date;
  leadMinutes: LeadMinutes;
  cancelled: boolean;
}

declare module '../../db/database' {
  interface Tables {
    reminders: RemindersTable;
  }
}

export async function createReminders(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table reminders (
      user_id uuid references users on delete cascade, id text,
      route_id text not null, stop_id text not null, route_name text not null, stop_name text not null,
      departs_at timestamptz not null, lead_minutes smallint not null, cancelled boolean not null,
      primary key (user_id, id)
    )
  `.execute(db);
}
