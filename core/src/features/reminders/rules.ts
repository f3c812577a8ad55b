import { DAY, type Instant, isoInstant, MINUTE } from '../../campus-time';
import type { Timetable } from '../shuttles/contract';
import { departuresFrom, minuteOf } from '../shuttles/departures';
import type { Refusal, Reminder, ReminderChange } from './contract';

export const MOST_ACTIVE_REMINDERS = 20;
const FURTHEST_AHEAD = 9 * DAY;

export const refusalMessages: Record<Refusal['reason'], string> = {
  past: 'That reminder would be in the past. Choose a shorter time or a later bus.',
  'too-far-ahead': 'That bus is too far ahead. Set the reminder nearer the day.',
  limit: `You can have at most ${MOST_ACTIVE_REMINDERS} reminders. Delete one to add another.`,
};

export const notifyTime = (departsAt: Instant, leadMinutes: number): Instant =>
  departsAt - leadMinutes * MINUTE;

export function reminderOf(change: ReminderChange): Reminder {
  return { ...change, notifyAt: isoInstant(notifyTime(Date.parse(change.departsAt), change.leadMinutes)) };
}

export const isCancelled = ({ status }: Reminder): boolean => status === 'cancelled';

export const isActive = (reminder: Reminder, now: Instant): boolean =>
  !isCancelled(reminder) && Date.parse(reminder.notifyAt) >= now;

export function timeRefusal({ notifyAt }: Reminder, now: Instant): Refusal['reason'] | undefined {
  if (Date.parse(notifyAt) < now) return 'past';
  return Date.parse(notifyAt) > now + FURTHEST_AHEAD ? 'too-far-ahead' : undefined;
}

/** Why a new reminder can't join the others, if it can't. */
export function refusalOf(
  reminder: Reminder,
  others: readonly Reminder[],
  now: Instant,
): Refusal['reason'] | undefined {
  const full = others.filter((other) => isActive(other, now)).length >= MOST_ACTIVE_REMINDERS;
  return timeRefusal(reminder, now) ?? (full ? 'limit' : undefined);
}

/** The reminders whose bus is still to leave, soonest first, each with its present status. */
export function currentReminders(reminders: readonly Reminder[], now: Instant): Reminder[] {
  return reminders
    .filter(({ departsAt }) => minuteOf(Date.parse(departsAt)) >= minuteOf(now))
    .map((reminder): Reminder =>
      isCancelled(reminder)
        ? reminder
        : { ...reminder, status: isActive(reminder, now) ? 'scheduled' : 'sent' },
    )
    .sort((a, b) => (a.notifyAt + a.id < b.notifyAt + b.id ? -1 : 1));
}

/** Whether the timetable covers the reminder's time, and no longer has its bus. */
export function isDropped({ routeId, stopId, departsAt }: Reminder, { days, routes }: Timetable): boolean {
  const time = Date.parse(departsAt);
  if (!days.some(({ origin }) => origin + DAY > time)) return false;
  return !routes
    .filter(({ id }) => id === routeId)
    .flatMap((route) => departuresFrom(days, route, stopId))
    .some((departure) => minuteOf(departure.departsAt) === minuteOf(time));
}
