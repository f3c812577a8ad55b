import { DAY, type Instant, isoInstant, MINUTE } from '../../campus-time';
import type { Timetable } from '../shuttles/contract';
import { type Departure, listDepartures, truncateToMinute } from '../shuttles/departures';
import type { Refusal, Reminder, ReminderChange } from './contract';

export const MAX_ACTIVE_REMINDERS = 20;
const MAX_TIME_AHEAD = 9 * DAY;

export const refusalMessages: Record<Refusal['reason'], string> = {
  past: 'That reminder would be in the past. Choose a shorter time or a later bus.',
  'too-far-ahead': 'That bus is too far ahead. Set the reminder nearer the day.',
  limit: `You can have at most ${MAX_ACTIVE_REMINDERS} reminders. Delete one to add another.`,
};

export const getNotifyTime = (departsAt: Instant, leadMinutes: number): Instant =>
  departsAt - leadMinutes * MINUTE;

export function createReminder(change: ReminderChange): Reminder {
  return { ...change, notifyAt: isoInstant(getNotifyTime(Date.parse(change.departsAt), change.leadMinutes)) };
}

export const cancelReminder = (reminder: Reminder): Reminder => ({ ...reminder, status: 'cancelled' });

export const isCancelled = ({ status }: Reminder): boolean => status === 'cancelled';

export const isActive = (reminder: Reminder, now: Instant): boolean =>
  !isCancelled(reminder) && Date.parse(reminder.notifyAt) > now;

export const isForDeparture = ({ routeId, stopId, departsAt }: Reminder, departure: Departure): boolean =>
  routeId === departure.route.id &&
  stopId === departure.stopId &&
  truncateToMinute(Date.parse(departsAt)) === departure.departsAt;

/** Returns the refusal reason if `notifyAt` is out of range. */
export function validateNotifyTime({ notifyAt }: Reminder, now: Instant): Refusal['reason'] | undefined {
  if (Date.parse(notifyAt) <= now) return 'past';
  return Date.parse(notifyAt) > now + MAX_TIME_AHEAD ? 'too-far-ahead' : undefined;
}

/** Returns the refusal reason if `reminder` cannot be added to `existing`. */
export function validateReminder(
  reminder: Reminder,
  existing: readonly Reminder[],
  now: Instant,
): Refusal['reason'] | undefined {
  const activeCount = existing.filter((other) => isActive(other, now)).length;
  return validateNotifyTime(reminder, now) ?? (activeCount >= MAX_ACTIVE_REMINDERS ? 'limit' : undefined);
}

/** The reminders whose bus has not departed, sorted by `notifyAt`, with `status` as of `now`. */
export function listCurrentReminders(reminders: readonly Reminder[], now: Instant): Reminder[] {
  return reminders
    .filter(({ departsAt }) => Date.parse(departsAt) >= truncateToMinute(now))
    .map((reminder): Reminder =>
      isCancelled(reminder)
        ? reminder
        : { ...reminder, status: isActive(reminder, now) ? 'scheduled' : 'sent' },
    )
    .sort((a, b) => (a.notifyAt + a.id < b.notifyAt + b.id ? -1 : 1));
}

/** Whether the timetable covers the reminder's `departsAt` and no longer has that departure. */
export function isDropped(reminder: Reminder, timetable: Timetable): boolean {
  const departsAt = Date.parse(reminder.departsAt);
  if (!timetable.days.some(({ origin }) => origin + DAY > departsAt)) return false;
  return !listDepartures(timetable, reminder.stopId, departsAt).some((departure) =>
    isForDeparture(reminder, departure),
  );
}
