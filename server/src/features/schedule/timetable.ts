import { isDeepStrictEqual } from 'node:util';
import { addDays, dateAt, DAY, type Instant, type IsoDate } from '@campus/core/campus-time';
import { FURTHEST_MOVE_DAYS } from '@campus/core/features/class-changes/rules';
import type { AcademicDate, ClassSlot, ScheduledCourse } from '@campus/core/features/schedule/contract';
import { sql } from 'kysely';
import { type ContentRecord, liveRecords } from '../../content/content-table';
import type { Context } from '../../context';
import { loadPlaceIndex } from '../buildings/match-place';
import { createPlaceLookup, type PlaceOf } from './class-places';
import { courseIdOf, type Section, type StoredChange, type StoredMove } from './tables';

/** How long a class stays in schedules after its last day. A meeting can be moved this far. */
const DAYS_KEPT = FURTHEST_MOVE_DAYS;
const CALENDAR_DAYS_KEPT = 180;

export type Course = Omit<ScheduledCourse, 'role'>;
type Term = ContentRecord<'academicCalendar'>;

/** All of the schedule that is the same for everyone. */
export interface Timetable {
  sections: ReadonlyMap<string, Section>;
  terms: ReadonlyMap<string | null, Term>;
  calendar: AcademicDate[];
  placeOf: PlaceOf;
  /** Undefined for a section that is unknown, long over or without dates. */
  course: (id: string) => Course | undefined;
}

export function slotOf({ location, ...when }: StoredMove, placeOf: PlaceOf): ClassSlot {
  return { ...when, ...placeOf(location) };
}

function courseOf(
  { term, section, record }: Section,
  dates: Term | undefined,
  changes: StoredChange[],
  placeOf: PlaceOf,
): Course | undefined {
  const id = courseIdOf({ term, section });
  const startDate = record.startDate ?? dates?.startDate;
  const endDate = record.endDate ?? dates?.endDate;
  if (!startDate || !endDate) return undefined;
  return {
    ...record,
    id,
    term,
    section,
    startDate,
    endDate,
    meetings: record.meetings.map(({ location, ...meeting }, index) => ({
      ...meeting,
      ...placeOf(location || (record.online ? 'Online' : '')),
      id: `${id}:${index}`,
      courseId: id,
      startDate: meeting.startDate ?? startDate,
      endDate: meeting.endDate ?? endDate,
    })),
    changes: changes.map(({ movedTo, ...change }) => ({
      ...change,
      movedTo: movedTo && slotOf(movedTo, placeOf),
    })),
  };
}

function holdTimetable({ db, hold, campus }: Context): () => Promise<Timetable> {
  const daysAgo = (now: Instant, days: number): IsoDate => addDays(dateAt(campus.zone, now), -days);

  // Sections are many and seldom change, so they are held apart from the rest, which is read each minute.
  const heldSections = hold({
    tables: ['sections', 'academicCalendar'],
    period: DAY,
    async load(now) {
      const oldest = daysAgo(now, DAYS_KEPT);
      const pastTerms = await liveRecords(db, 'academicCalendar', now, {
        where: sql`fields ->> 'kind' = 'term' and fields ->> 'endDate' < ${oldest}`,
      });
      const rows = await db
        .selectFrom('sections')
        .select(['term', 'section', 'record'])
        .where(
          sql<boolean>`coalesce(record ->> 'endDate' >= ${oldest}, term <> all(${pastTerms.map(({ term }) => term)}))`,
        )
        .execute();
      return new Map(rows.map((row) => [courseIdOf(row), row]));
    },
  });

  return hold<Timetable & { inputs: unknown[] }>({
    tables: ['sections', 'academicCalendar', 'classChanges', 'buildings'],
    async load(now, last) {
      const oldest = daysAgo(now, CALENDAR_DAYS_KEPT);
      const [sections, entries, placeIndex, changed] = await Promise.all([
        heldSections(),
        liveRecords(db, 'academicCalendar', now, { orderBy: sql`fields ->> 'startDate'` }),
        loadPlaceIndex(db, now),
        db
          .selectFrom('classChanges')
          .select([
            'term',
            'section',
            sql<
              StoredChange[]
            >`json_agg(json_build_object('date', date, 'startTime', start_time, 'note', note, 'movedTo', moved_to) order by date, start_time)`.as(
              'changes',
            ),
          ])
          .where('date', '>=', oldest)
          .groupBy(['term', 'section'])
          .execute(),
      ]);
      // Callers cache serialized courses for each Timetable, so an unchanged one is kept.
      const inputs = [oldest, sections, entries, placeIndex, changed];
      if (last && isDeepStrictEqual(last.inputs, inputs)) return last;

      const placeOf = createPlaceLookup(placeIndex);
      const terms = new Map(
        entries.filter(({ kind }) => kind === 'term').map((entry) => [entry.term, entry]),
      );
      const changes = new Map(changed.map((row) => [courseIdOf(row), row.changes]));
      return {
        inputs,
        sections,
        terms,
        placeOf,
        calendar: entries
          .map(({ term, endDate, ...entry }) => ({ ...entry, endDate: endDate ?? entry.startDate }))
          .filter(({ endDate }) => endDate >= oldest),
        course(id) {
          const section = sections.get(id);
          return section && courseOf(section, terms.get(section.term), changes.get(id) ?? [], placeOf);
        },
      };
    },
  });
}

const held = new WeakMap<Context, () => Promise<Timetable>>();

/** One copy in memory serves every feature of a server. */
export function timetableOf(context: Context): Promise<Timetable> {
  let current = held.get(context);
  if (!current) held.set(context, (current = holdTimetable(context)));
  return current();
}
