import type { Instant } from '../../campus-time';
import type { Reminder } from './contract';
import { currentReminders, isActive, isCancelled, MOST_ACTIVE_REMINDERS, timeRefusal } from './rules';

export interface Merged {
  items: Reminder[];
  /** The ids of those that were cancelled to stay within the limit. */
  overLimit: string[];
}

export const cancelled = (reminder: Reminder): Reminder => ({ ...reminder, status: 'cancelled' });

/**
 * Joins two copies of a person's reminders. A cancelled one is kept until its bus has left, and wins, so that
 * no older copy can bring it back.
 */
export function mergeReminders(ours: readonly Reminder[], theirs: readonly Reminder[], now: Instant): Merged {
  const byId = new Map<string, Reminder>();
  for (const reminder of [...ours, ...theirs]) {
    const first = byId.get(reminder.id) ?? reminder;
    byId.set(reminder.id, isCancelled(reminder) ? cancelled(first) : first);
  }

  const alerts = new Set<string>();
  const overLimit: string[] = [];
  const items = currentReminders([...byId.values()], now).map((reminder) => {
    if (!isActive(reminder, now)) return reminder;
    const alert = JSON.stringify([
      reminder.routeId,
      reminder.stopId,
      reminder.departsAt,
      reminder.leadMinutes,
    ]);
    if (alerts.has(alert)) return cancelled(reminder);
    alerts.add(alert);
    if (alerts.size <= MOST_ACTIVE_REMINDERS) return reminder;
    overLimit.push(reminder.id);
    return cancelled(reminder);
  });
  return { items, overLimit };
}

/** What a device has that the server has yet to hear of. */
export function unmirrored(
  onDevice: readonly Reminder[],
  onServer: readonly Reminder[],
  now: Instant,
): Reminder[] {
  return onDevice.filter((reminder) => {
    const copy = onServer.find(({ id }) => id === reminder.id);
    return copy ? isCancelled(reminder) && !isCancelled(copy) : !timeRefusal(reminder, now);
  });
}
