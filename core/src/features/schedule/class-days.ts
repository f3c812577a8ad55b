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

export function entryOn({ calendar }: Schedule, kind: CalendarKind, date: IsoDate): AcademicDate | undefined {
  return calendar.find((entry) => entry.kind === kind && entry.startDate <= date && date <= entry.endDate);
}

export const takesPlace = ({ status }: ClassSession): boolean => status === 'as-usual' || status === 'moved';

export type PlannedMeeting = Pick<ClassSession, 'id' | 'course' | 'usual' | 'change'>;

/** A course's meetings as the timetable has them on a date, each with any change to it. */
export function plannedOn(schedule: Schedule, course: ScheduledCourse, date: IsoDate): PlannedMeeting[] {
  if (entryOn(schedule, 'no-classes', date)) return [];
  const timetableDay = entryOn(schedule, 'swap', date)?.followsWeekday ?? weekdayOf(date);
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

function statusOn(date: IsoDate, change: ClassChange | undefined, closed: boolean): ClassSession['status'] {
  if (change?.movedTo && change.movedTo.date !== date) return 'moved-away';
  if (closed || change?.movedTo === null) return 'cancelled';
  return change ? 'moved' : 'as-usual';
}

export function classDay(schedule: Schedule, date: IsoDate, zone: Zone): ClassDay {
  const closure = entryOn(schedule, 'closure', date);
  const movedHere = (course: ScheduledCourse): PlannedMeeting[] =>
    course.changes
      .filter((change) => change.date !== date && change.movedTo?.date === date)
      .flatMap((change) =>
        plannedOn(schedule, course, change.date).filter((planned) => planned.change === change),
      );

  const sessions = schedule.courses
    .flatMap((course) => [...plannedOn(schedule, course, date), ...movedHere(course)])
    .map((planned): ClassSession => {
      const { change, usual } = planned;
      const slot = change?.movedTo?.date === date ? change.movedTo : usual;
      const status = statusOn(date, change, closure !== undefined);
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

  const exception = exceptionKinds.map((kind) => entryOn(schedule, kind, date)).find(Boolean);
  return { date, exception, sessions };
}

/** Both dates are included. */
export function datesBetween(from: IsoDate, to: IsoDate): IsoDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days));
}

export function classDays(schedule: Schedule, from: IsoDate, to: IsoDate, zone: Zone): ClassDay[] {
  return datesBetween(from, to).map((date) => classDay(schedule, date, zone));
}

/** Online and to-be-announced classes that run on some day between two dates. */
export function untimedCourses({ courses }: Schedule, from: IsoDate, to: IsoDate): ScheduledCourse[] {
  return courses.filter(
    ({ meetings, startDate, endDate }) => meetings.length === 0 && startDate <= to && from <= endDate,
  );
}
