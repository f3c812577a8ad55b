import {
  addDays,
  daysBetween,
  type Instant,
  instantOf,
  type IsoDate,
  weekdayOf,
  type Zone,
} from '../../campus-time';
import type {
  AcademicDate,
  CalendarKind,
  ClassChange,
  ClassSlot,
  Schedule,
  ScheduledCourse,
} from './contract';

/** One meeting of a class on one date. */
export interface ClassSession extends ClassSlot {
  id: string;
  course: ScheduledCourse;
  startsAt: Instant;
  endsAt: Instant;
  /** A meeting that went to another day is `moved-away` on its usual one, and `moved` on the new one. */
  status: 'as-usual' | 'moved' | 'moved-away' | 'cancelled';
  /** The lecturer's note, or why the campus is closed. */
  note: string;
  usual: ClassSlot;
  change: ClassChange | undefined;
}

export interface ClassDay {
  date: IsoDate;
  /** Why the day differs from others of its weekday. */
  exception: AcademicDate | undefined;
  sessions: ClassSession[];
}

// Where entries overlap, the first kind wins.
const exceptionKinds: CalendarKind[] = ['no-classes', 'closure', 'swap'];

export function findCalendarEntry(
  { calendar }: Schedule,
  kind: CalendarKind,
  date: IsoDate,
): AcademicDate | undefined {
  return calendar.find((entry) => entry.kind === kind && entry.startDate <= date && date <= entry.endDate);
}

export const isActiveSession = ({ status }: ClassSession): boolean =>
  status === 'as-usual' || status === 'moved';

export type PlannedMeeting = Pick<ClassSession, 'id' | 'course' | 'usual' | 'change'>;

/** A course's meetings as the timetable has them on a date, each with any change to it. */
export function listPlannedMeetings(
  schedule: Schedule,
  course: ScheduledCourse,
  date: IsoDate,
): PlannedMeeting[] {
  if (findCalendarEntry(schedule, 'no-classes', date)) return [];
  const timetableDay = findCalendarEntry(schedule, 'swap', date)?.followsWeekday ?? weekdayOf(date);
  return course.meetings
    .filter(
      ({ weekday, startDate, endDate }) => weekday === timetableDay && startDate <= date && date <= endDate,
    )
    .map(({ id, courseId, weekday, startDate, endDate, ...hoursAndPlace }) => ({
      id: `${id}:${date}`,
      course,
      usual: { date, ...hoursAndPlace },
      change: course.changes.find(
        (change) => change.date === date && change.startTime === hoursAndPlace.startTime,
      ),
    }));
}

function getSessionStatus(
  date: IsoDate,
  change: ClassChange | undefined,
  closed: boolean,
): ClassSession['status'] {
  if (change?.movedTo && change.movedTo.date !== date) return 'moved-away';
  if (closed || change?.movedTo === null) return 'cancelled';
  return change ? 'moved' : 'as-usual';
}

export function getClassDay(schedule: Schedule, date: IsoDate, zone: Zone): ClassDay {
  const closure = findCalendarEntry(schedule, 'closure', date);
  const listIncomingMoves = (course: ScheduledCourse): PlannedMeeting[] =>
    course.changes
      .filter((change) => change.date !== date && change.movedTo?.date === date)
      .flatMap((change) =>
        listPlannedMeetings(schedule, course, change.date).filter((planned) => planned.change === change),
      );

  const sessions = schedule.courses
    .flatMap((course) => [...listPlannedMeetings(schedule, course, date), ...listIncomingMoves(course)])
    .map((planned): ClassSession => {
      const { change, usual } = planned;
      const slot = change?.movedTo?.date === date ? change.movedTo : usual;
      const status = getSessionStatus(date, change, closure !== undefined);
      return {
        ...planned,
        ...slot,
        status,
        note: closure && status === 'cancelled' ? closure.name : (change?.note ?? ''),
        startsAt: instantOf(zone, date, slot.startTime),
        endsAt: instantOf(zone, date, slot.endTime),
      };
    })
    .sort((a, b) => a.startsAt - b.startsAt || a.endsAt - b.endsAt);

  const exception = exceptionKinds.map((kind) => findCalendarEntry(schedule, kind, date)).find(Boolean);
  return { date, exception, sessions };
}

/** Both dates are included. */
export function listDates(from: IsoDate, to: IsoDate): IsoDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days));
}

export function listClassDays(schedule: Schedule, from: IsoDate, to: IsoDate, zone: Zone): ClassDay[] {
  return listDates(from, to).map((date) => getClassDay(schedule, date, zone));
}

export function hasRemainingClasses({ courses }: Schedule, today: IsoDate): boolean {
  return courses.some(
    ({ endDate, changes }) =>
      endDate >= today || changes.some(({ movedTo }) => movedTo && movedTo.date >= today),
  );
}

/** The online and to-be-announced classes that are running on a date. */
export function listUntimedCourses({ courses }: Schedule, date: IsoDate): ScheduledCourse[] {
  return courses.filter(
    ({ meetings, startDate, endDate }) => meetings.length === 0 && startDate <= date && date <= endDate,
  );
}
