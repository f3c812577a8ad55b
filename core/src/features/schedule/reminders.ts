import type { CampusFormat } from '../../campus-format';
import { addDays, dateAt, type Instant, MINUTE, type Zone } from '../../campus-time';
import { type ClassSession, isActiveSession, listClassDays } from './class-days';
import type { Schedule } from './contract';
import { type GetWalkMinutes, planWalkFromPreviousSession, type WalkPlan } from './leave-by';
import { describePlace, describeWalk } from './wording';

/** Used when the walk is unknown, as for a day's first class. */
export const DEFAULT_LEAD_MINUTES = 15;
const LOOKAHEAD_DAYS = 14;

interface ClassReminder {
  id: string;
  channel: 'classes';
  at: Instant;
  title: string;
  body: string;
  path: string;
}

interface ReminderOptions {
  now: Instant;
  zone: Zone;
  format: CampusFormat;
  getWalkMinutes: GetWalkMinutes;
  /** The walk that Home shows for the next class. It may start from the device's position. */
  nextWalk?: { sessionId: string; plan: WalkPlan };
}

function createReminder(
  session: ClassSession,
  plan: WalkPlan | undefined,
  format: CampusFormat,
): ClassReminder {
  const { code } = session.course;
  const details = [format.clockTime(session.startTime), describePlace(session), plan && describeWalk(plan)];
  return {
    id: `class ${session.id}`,
    channel: 'classes',
    at: plan?.leaveAt ?? session.startsAt - DEFAULT_LEAD_MINUTES * MINUTE,
    title: plan ? `Time to leave for ${code}` : `${code} starts in ${DEFAULT_LEAD_MINUTES} min`,
    body: details.filter(Boolean).join(' · '),
    path: '/',
  };
}

/** Returns one reminder for each active session that starts after `now`, within `LOOKAHEAD_DAYS`. */
export function planClassReminders(schedule: Schedule, options: ReminderOptions): ClassReminder[] {
  const { now, zone, format, getWalkMinutes, nextWalk } = options;
  const today = dateAt(zone, now);
  return listClassDays(schedule, today, addDays(today, LOOKAHEAD_DAYS), zone).flatMap((day) =>
    day.sessions
      .filter((session) => isActiveSession(session) && session.startsAt > now)
      .map((session) => {
        const plan =
          session.id === nextWalk?.sessionId
            ? nextWalk.plan
            : planWalkFromPreviousSession(day, session, getWalkMinutes);
        return createReminder(session, plan, format);
      }),
  );
}
