import type { Reminder } from '@campus/core/features/reminders/contract';
import { isCancelled, listCurrentReminders } from '@campus/core/features/reminders/rules';
import { useNow, usePreference } from '../../data';
import { useSession } from '../../session';
import { selectReminderStore } from './reminder-store';

/** Includes cancelled and departed reminders. */
export function useStoredReminders(): Reminder[] {
  const [reminders] = usePreference(selectReminderStore(!!useSession().profile));
  return reminders;
}

/** The reminders to display, soonest first. */
export const useReminders = (): Reminder[] =>
  listCurrentReminders(useStoredReminders(), useNow()).filter((reminder) => !isCancelled(reminder));
