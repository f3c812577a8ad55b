import type { CampusFormat } from '@campus/core/campus-format';
import {
  getReminders,
  MAX_CHANGES_PER_REQUEST,
  type Reminder,
  saveReminders,
} from '@campus/core/features/reminders/contract';
import { listUnsyncedChanges, mergeReminders } from '@campus/core/features/reminders/merge';
import {
  isCancelled,
  isDropped,
  listCurrentReminders,
  MAX_ACTIVE_REMINDERS,
} from '@campus/core/features/reminders/rules';
import { getTimetable, type Timetable } from '@campus/core/features/shuttles/contract';
import type { Runtime } from '../../data';
import {
  deleteReminders,
  guestReminders,
  readReminders,
  reminderWarnings,
  writeReminders,
} from './reminder-store';

const OVER_LIMIT_WARNING = `You can have at most ${MAX_ACTIVE_REMINDERS} reminders, so only the soonest were kept.`;

export interface SyncContext {
  runtime: Runtime;
  format: CampusFormat;
  /** Alerts the user: a toast in the foreground, a notification in the background task. */
  alertUser: (message: string) => unknown;
}

async function addWarning(
  { runtime: { preferences }, alertUser }: SyncContext,
  message: string,
): Promise<void> {
  await preferences.set(reminderWarnings, [...new Set([...preferences.get(reminderWarnings), message])]);
  await alertUser(message);
}

async function mergeIntoDevice(context: SyncContext, incoming: readonly Reminder[]): Promise<void> {
  const { runtime } = context;
  const { items, overLimitIds } = mergeReminders(readReminders(runtime), incoming, runtime.device.now());
  await Promise.all([
    writeReminders(runtime, items),
    overLimitIds.length > 0 && addWarning(context, OVER_LIMIT_WARNING),
  ]);
}

async function adoptGuestReminders(context: SyncContext): Promise<void> {
  const { preferences } = context.runtime;
  const reminders = preferences.get(guestReminders);
  if (reminders.length === 0) return;
  await mergeIntoDevice(context, reminders);
  await preferences.set(guestReminders, []);
}

/** Merging is idempotent, so this may run concurrently with itself and is safe to retry. */
export async function syncWithAccount(context: SyncContext): Promise<void> {
  const { runtime } = context;
  if (!runtime.session.state().profile) return;
  await adoptGuestReminders(context);

  const remote = (await runtime.api(getReminders, {})).items;
  await mergeIntoDevice(context, remote);
  const changes = listUnsyncedChanges(readReminders(runtime), remote, runtime.device.now());
  for (let offset = 0; offset < changes.length; offset += MAX_CHANGES_PER_REQUEST) {
    const batch = changes.slice(offset, offset + MAX_CHANGES_PER_REQUEST);
    const { items, refused } = await runtime.api(saveReminders, { items: batch });
    await mergeIntoDevice(context, items);
    if (refused.some(({ reason }) => reason === 'limit')) await addWarning(context, OVER_LIMIT_WARNING);
  }
}

const listDroppedReminders = (runtime: Runtime, timetable: Timetable): Reminder[] =>
  listCurrentReminders(readReminders(runtime), runtime.device.now()).filter(
    (reminder) => !isCancelled(reminder) && isDropped(reminder, timetable),
  );

/** Cancels the reminders whose departure is no longer in the timetable, and warns the user. */
export async function cancelDroppedReminders(
  context: SyncContext,
  cachedTimetable: Timetable,
): Promise<void> {
  const { runtime, format } = context;
  if (listDroppedReminders(runtime, cachedTimetable).length === 0) return;

  // The cache may predate a reminder that another device set, so only the server's timetable can drop one.
  const dropped = listDroppedReminders(runtime, await runtime.renew(getTimetable, {}));
  if (dropped.length === 0) return;
  await deleteReminders(
    runtime,
    dropped.map(({ id }) => id),
  );
  for (const { routeName, stopName, departsAt } of dropped) {
    const bus = `The ${format.time(Date.parse(departsAt))} ${routeName} from ${stopName}`;
    await addWarning(context, `${bus} is no longer on the timetable, so its reminder was removed.`);
  }
}
