import type { Line, Pattern, Run, ShuttleRoute, ShuttleStop } from '@campus/core/features/shuttles/contract';
import { type Kysely, sql } from 'kysely';
import { watchTable } from '../../db/changes';
import type { Period, Service } from './service-calendar';

export interface ServiceRun extends Omit<Run, 'days'> {
  /** An index into its route's services. */
  service: number;
}

/** All of one route's timetable. It refers to nothing outside itself, so that it can outlast its feed. */
export interface RouteSchedule extends ShuttleRoute {
  zone: string;
  stops: ShuttleStop[];
  services: Service[];
  patterns: (Omit<Pattern, 'runs'> & { runs: ServiceRun[] })[];
}

declare module '../../db/database' {
  interface Tables {
    shuttleRoutes: Period & {
      id: string;
      position: number;
      digest: string;
      schedule: RouteSchedule;
      lines: Line[];
    };
    /** At most one row: where the timetable in force came from. */
    shuttleImport: { source: string; fileName: string; importedAt: Date; importedBy: string };
    /** At most one row: what the campus's `gtfs` folder held when last read, and what was wrong with it. */
    shuttleFolder: { digest: string; readAt: Date; trouble: string | null };
  }
}

export async function createShuttleTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table shuttle_routes (
      id text primary key, position integer not null, digest text not null,
      first_date date not null, last_date date not null, schedule json not null, lines json not null
    );
    create table shuttle_import (
      source text not null, file_name text not null, imported_at timestamptz not null, imported_by text not null
    );
    create unique index on shuttle_import ((true));
    create table shuttle_folder (digest text not null, read_at timestamptz not null, trouble text);
    create unique index on shuttle_folder ((true))
  `.execute(db);
  await watchTable(db, 'shuttleRoutes');
}
