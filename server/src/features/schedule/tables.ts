import type { AcademicDateFields } from '@campus/core/features/schedule/content';
import type { ClockTime, IsoDate } from '@campus/core/campus-time';
import type { Move } from '@campus/core/features/class-changes/contract';
import type { EnrollmentRole } from '@campus/core/features/schedule/contract';
import type { Standing } from '@campus/core/features/waitlists/rules';
import { type Kysely, sql } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';
import { watchTable } from '../../db/changes';

/** Null where the file gave no date, so that the term's applies. */
export interface OwnDates {
  startDate: IsoDate | null;
  endDate: IsoDate | null;
}

export interface StoredMeeting extends OwnDates {
  weekday: number;
  startTime: ClockTime;
  endTime: ClockTime;
  /** Building and room as the registrar wrote them. */
  location: string;
}

export interface SectionRecord extends OwnDates {
  code: string;
  title: string;
  instructor: string;
  online: boolean;
  meetings: StoredMeeting[];
}

export interface SectionKey {
  term: string;
  section: string;
}

export interface Section extends SectionKey {
  record: SectionRecord;
}

export type StoredMove = Move & { endTime: ClockTime };

export interface StoredChange {
  date: IsoDate;
  startTime: ClockTime;
  note: string;
  movedTo: StoredMove | null;
}

export const courseIdOf = ({ term, section }: SectionKey): string => `${term}:${section}`;

declare module '../../db/database' {
  interface Tables {
    academicCalendar: ContentTable<AcademicDateFields>;
    sections: Section & { source: string };
    enrollments: SectionKey & {
      universityId: string;
      role: EnrollmentRole;
      status: Standing['status'];
      position: number | null;
      offerExpiresAt: Date | null;
      source: string;
    };
    classChanges: SectionKey & StoredChange;
    /** The days that the campus has been told are closed. */
    announcedClosures: { date: IsoDate };
  }
}

// No foreign keys, since the registrar's files arrive in any order.
export async function createSchedule(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'academicCalendar');
  await sql`
    create table sections (
      term text collate "C", section text collate "C", record jsonb not null, source text not null,
      primary key (term, section)
    );
    create table enrollments (
      university_id text collate "C", term text collate "C", section text collate "C",
      role text not null, status text not null, position integer, offer_expires_at timestamptz,
      source text not null,
      primary key (university_id, term, section)
    );
    create table class_changes (
      term text collate "C", section text collate "C", date date, start_time text,
      note text not null, moved_to jsonb,
      primary key (term, section, date, start_time)
    );
    create table announced_closures (date date primary key)
  `.execute(db);
  await watchTable(db, 'sections');
  await watchTable(db, 'classChanges');
}
