import { addDays, dateAt, type Instant, type IsoDate, MINUTE, mondayOf, type Zone } from '../../campus-time';
import {
  type ClassDay,
  type ClassSession,
  getClassDay,
  hasRemainingClasses,
  isActiveSession,
  listClassDays,
} from './class-days';
import type { Schedule } from './contract';

/** Spans a summer break. */
const SEARCH_DAYS = 150;
const LATE_ARRIVAL_MS = 15 * MINUTE;
const CHANGE_LOOKAHEAD_DAYS = 6;
const MAX_OTHER_SESSIONS = 3;

export interface NextClass {
  session: ClassSession;
  day: ClassDay;
}

/** A session in progress stays the next class for `LATE_ARRIVAL_MS`, or until it ends if it is the day's last. */
export function findNextClass(schedule: Schedule, now: Instant, zone: Zone): NextClass | undefined {
  const today = dateAt(zone, now);
  if (!hasRemainingClasses(schedule, today)) return undefined;
  for (let offset = 0; offset <= SEARCH_DAYS; offset += 1) {
    const day = getClassDay(schedule, addDays(today, offset), zone);
    const remaining = day.sessions.filter((session) => isActiveSession(session) && session.endsAt > now);
    const session = remaining.find(({ startsAt }) => startsAt + LATE_ARRIVAL_MS > now) ?? remaining.at(-1);
    if (session) return { session, day };
  }
  return undefined;
}

/** The date that the Schedule screen opens on: today, or the next class's date if the rest of the week is empty. */
export function getInitialDate(schedule: Schedule, now: Instant, zone: Zone): IsoDate {
  const today = dateAt(zone, now);
  const restOfWeek = listClassDays(schedule, today, addDays(mondayOf(today), 6), zone);
  if (restOfWeek.some(({ sessions }) => sessions.length > 0) || restOfWeek[0]?.exception) return today;
  return findNextClass(schedule, now, zone)?.day.date ?? today;
}

export interface ClassSummary {
  next: NextClass | undefined;
  /** In order of start. The coming week's changed sessions take priority over the rest of the next class's day. */
  otherSessions: ClassSession[];
  /** A closure in the coming week; otherwise today or the next class's day, if it has a calendar exception. */
  exceptionDay: ClassDay | undefined;
}

/** Selects the content of the Home card. */
export function summarizeClasses(schedule: Schedule, now: Instant, zone: Zone): ClassSummary {
  const today = dateAt(zone, now);
  const next = findNextClass(schedule, now, zone);
  const week = listClassDays(schedule, today, addDays(today, CHANGE_LOOKAHEAD_DAYS), zone);
  const changed = week.flatMap(({ sessions }) => sessions).filter(({ change }) => change);
  const sameDay = next?.day.sessions.filter(({ startsAt }) => startsAt >= next.session.startsAt) ?? [];
  const otherSessions = [...changed, ...sameDay]
    .filter(({ id, endsAt }) => endsAt > now && id !== next?.session.id)
    .filter((session, index, all) => all.findIndex(({ id }) => id === session.id) === index)
    .slice(0, MAX_OTHER_SESSIONS)
    .sort((a, b) => a.startsAt - b.startsAt);
  const closureDay = week.find(({ exception }) => exception?.kind === 'closure');
  return {
    next,
    otherSessions,
    exceptionDay: closureDay ?? [week[0], next?.day].find((day) => day?.exception),
  };
}
