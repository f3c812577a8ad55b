import { isoInstant } from '@campus/core/campus-time';
import {
  type LeadMinutes,
  type Refusal,
  type Reminder,
  reminderList,
} from '@campus/core/features/reminders/contract';
import {
  cancelReminder,
  createReminder,
  listCurrentReminders,
  validateReminder,
} from '@campus/core/features/reminders/rules';
import type { Departure } from '@campus/core/features/shuttles/departures';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import * as z from 'zod/mini';
import { type Preference, preference, type Runtime } from '../../data';

// Sign-in clears the personal store, so a guest's reminders are in the shared store until they are merged.
export const guestReminders = preference('guest-reminders', reminderList, []);
const accountReminders = preference('reminders', reminderList, [], 'personal');

/** Messages about reminders that were cancelled automatically. They stay until the user dismisses them. */
export const reminderWarnings = preference('reminder-warnings', z.array(z.string()), [], 'personal');

export const selectReminderStore = (hasAccount: boolean): Preference<Reminder[]> =>
  hasAccount ? accountReminders : guestReminders;

/** Includes cancelled reminders. */
export const readReminders = ({ preferences, session }: Runtime): Reminder[] =>
  preferences.get(selectReminderStore(!!session.state().profile));

export const writeReminders = (
  { preferences, session, device }: Runtime,
  reminders: Reminder[],
): Promise<void> =>
  preferences.set(
    selectReminderStore(!!session.state().profile),
    listCurrentReminders(reminders, device.now()),
  );

/** Saves a reminder on the device, or returns the refusal reason. */
export function addReminder(
  runtime: Runtime,
  departure: Departure,
  stopName: string,
  leadMinutes: LeadMinutes,
): Refusal['reason'] | undefined {
  const existing = readReminders(runtime);
  const reminder = createReminder({
    id: runtime.device.randomToken(),
    routeId: departure.route.id,
    routeName: getRouteName(departure.route),
    stopId: departure.stopId,
    stopName,
    departsAt: isoInstant(departure.departsAt),
    leadMinutes,
    status: 'scheduled',
  });
  const refusal = validateReminder(reminder, existing, runtime.device.now());
  if (!refusal) void writeReminders(runtime, [...existing, reminder]);
  return refusal;
}

export function deleteReminders(runtime: Runtime, ids: readonly string[]): Promise<void> {
  const reminders = readReminders(runtime).map((reminder) =>
    ids.includes(reminder.id) ? cancelReminder(reminder) : reminder,
  );
  return writeReminders(runtime, reminders);
}
