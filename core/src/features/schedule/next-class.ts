import { addDays, dateAt, type Instant, MINUTE, type Zone } from '../../campus-time';
import { type ClassDay, classDay, classDays, type ClassSession, takesPlace } from './class-days';
import type { Schedule } from './contract';

/** Long enough to reach over a summer. */
const DAYS_SEARCHED = 150;
const LATE_ARRIVAL = 15 * MINUTE;
const DAYS_OF_NOTICE = 7;

export interface NextClass {
  session: ClassSession;
  day: ClassDay;
}

/** The class to head for. One that has begun stays while someone may be running late, or if it is the day's last. */
export function nextClass(schedule: Schedule, now: Instant, zone: Zone): NextClass | undefined {
  const today = dateAt(zone, now);
  for (let days = 0; days <= DAYS_SEARCHED; days += 1) {
    const day = classDay(schedule, addDays(today, days), zone);
    const left = day.sessions.filter((session) => takesPlace(session) && session.endsAt > now);
    const session = left.find(({ startsAt }) => startsAt + LATE_ARRIVAL > now) ?? left.at(-1);
    if (session) return { session, day };
  }
  return undefined;
}

/** The coming week's cancelled and moved meetings, each once. */
export function comingChanges(schedule: Schedule, now: Instant, zone: Zone): ClassSession[] {
  const today = dateAt(zone, now);
  return classDays(schedule, today, addDays(today, DAYS_OF_NOTICE), zone)
    .flatMap(({ sessions }) => sessions)
    .filter(({ status, endsAt }) => status !== 'as-usual' && endsAt > now)
    .filter((session, index, all) => all.findIndex(({ id }) => id === session.id) === index);
}
