import type { Instant } from '../../campus-time';
import type { Reminder } from './contract';
import {
  cancelReminder,
  isActive,
  isCancelled,
  listCurrentReminders,
  MAX_ACTIVE_REMINDERS,
  validateNotifyTime,
} from './rules';

export interface MergeResult {
  items: Reminder[];
  /** The reminders that this merge cancelled to stay within `MAX_ACTIVE_REMINDERS`. */
  overLimitIds: string[];
}

/**
 * Merges two replicas of a user's reminders. A cancelled reminder stays as a tombstone until its bus departs
 * and wins any conflict, so a stale replica cannot restore it.
 */
export function mergeReminders(
  ours: readonly Reminder[],
  theirs: readonly Reminder[],
  now: Instant,
): MergeResult {
  const byId = new Map<string, Reminder>();
  for (const reminder of [...ours, ...theirs]) {
    const first = byId.get(reminder.id) ?? reminder;
    byId.set(reminder.id, isCancelled(reminder) ? cancelReminder(first) : first);
  }

  const activeKeys = new Set<string>();
  const overLimitIds: string[] = [];
  const items = listCurrentReminders([...byId.values()], now).map((reminder) => {
    if (!isActive(reminder, now)) return reminder;
    const key = JSON.stringify([reminder.routeId, reminder.stopId, reminder.departsAt, reminder.leadMinutes]);
    if (activeKeys.has(key)) return cancelReminder(reminder);
    activeKeys.add(key);
    if (activeKeys.size <= MAX_ACTIVE_REMINDERS) return reminder;
    overLimitIds.push(reminder.id);
    return cancelReminder(reminder);
  });
  return { items, overLimitIds };
}

/** The additions and cancellations in `local` that `remote` lacks. */
export function listUnsyncedChanges(
  local: readonly Reminder[],
  remote: readonly Reminder[],
  now: Instant,
): Reminder[] {
  return local.filter((reminder) => {
    const replica = remote.find(({ id }) => id === reminder.id);
    return replica ? isCancelled(reminder) && !isCancelled(replica) : !validateNotifyTime(reminder, now);
  });
}
