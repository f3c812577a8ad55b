import { isoInstant, MINUTE } from '@campus/core/campus-time';
import type { ReminderChange } from '@campus/core/features/reminders/contract';
import { createReminder } from '@campus/core/features/reminders/rules';
import { MONDAY_AT_TWO } from '../scenarios/shuttles';

/** A 10-minute reminder for the Blue Line that leaves the Union `minutesAhead` after `MONDAY_AT_TWO`. */
export function buildReminder(minutesAhead: number, overrides: Partial<ReminderChange> = {}) {
  return createReminder({
    id: `reminder-${minutesAhead}`,
    routeId: 'blue',
    routeName: 'Blue Line',
    stopId: 'union',
    stopName: 'Student Union',
    departsAt: isoInstant(Date.parse(MONDAY_AT_TWO) + minutesAhead * MINUTE),
    leadMinutes: 10,
    status: 'scheduled',
    ...overrides,
  });
}

/** For departures at 15:00, 15:01 and so on. */
export const buildReminders = (count: number) =>
  Array.from({ length: count }, (_, index) => buildReminder(60 + index));
