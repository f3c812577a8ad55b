import { DAY, HOUR, MINUTE } from '@campus/core/campus-time';
import { leadChoices } from '@campus/core/features/reminders/contract';
import { listUnsyncedChanges, mergeReminders } from '@campus/core/features/reminders/merge';
import {
  cancelReminder,
  isActive,
  isCancelled,
  isDropped,
  listCurrentReminders,
  validateReminder,
} from '@campus/core/features/reminders/rules';
import type { Timetable } from '@campus/core/features/shuttles/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MONDAY_AT_TWO } from '../../scenarios/shuttles';
import { buildReminder, buildReminders } from '../../support/reminders';

const now = Date.parse(MONDAY_AT_TWO);

const replica = fc.uniqueArray(
  fc
    .tuple(
      fc.integer({ min: 11, max: 70 }),
      fc.constantFrom('scheduled', 'scheduled', 'scheduled', 'cancelled'),
    )
    .map(([minutesAhead, status]) => buildReminder(minutesAhead, { status })),
  { selector: ({ id }) => id, maxLength: 30, size: 'max' },
);

test.for(leadChoices)('notifyAt is departsAt minus a lead of %i minutes', (leadMinutes) => {
  expect(Date.parse(buildReminder(30, { leadMinutes }).notifyAt)).toBe(now + (30 - leadMinutes) * MINUTE);
});

test.for([
  { minutesAhead: 5, expected: 'past' },
  { minutesAhead: 10, expected: 'past' },
  { minutesAhead: 11, expected: undefined },
  { minutesAhead: (10 * DAY) / MINUTE, expected: 'too-far-ahead' },
])(
  'a 10-minute reminder for a bus in $minutesAhead minutes has refusal $expected',
  ({ minutesAhead, expected }) => {
    expect(validateReminder(buildReminder(minutesAhead), [], now)).toBe(expected);
  },
);

test('the 21st active reminder is refused', () => {
  expect(validateReminder(buildReminder(30), buildReminders(20), now)).toBe('limit');
});

test('sent and cancelled reminders do not count toward the limit', () => {
  const existing = [...buildReminders(19), buildReminder(5), buildReminder(40, { status: 'cancelled' })];
  expect(validateReminder(buildReminder(30), existing, now)).toBeUndefined();
});

test('a reminder is sent at notifyAt', () => {
  expect(listCurrentReminders([buildReminder(30)], now + 20 * MINUTE)).toMatchObject([{ status: 'sent' }]);
});

test('a reminder is removed once its bus has left', () => {
  expect(listCurrentReminders([buildReminder(30)], now + 31 * MINUTE)).toEqual([]);
});

test('a merge over the limit keeps the soonest 20', () => {
  expect(mergeReminders(buildReminders(20), [buildReminder(30)], now).overLimitIds).toEqual(['reminder-79']);
});

test('the same reminder set on two devices merges into one', () => {
  const { items } = mergeReminders([buildReminder(30)], [buildReminder(30, { id: 'other-device' })], now);
  expect(items.filter((reminder) => isActive(reminder, now))).toHaveLength(1);
});

test('merging is commutative', () => {
  fc.assert(
    fc.property(replica, replica, (a, b) => {
      expect(mergeReminders(a, b, now)).toEqual(mergeReminders(b, a, now));
    }),
  );
});

test('merging is idempotent', () => {
  fc.assert(
    fc.property(replica, replica, (a, b) => {
      const { items } = mergeReminders(a, b, now);
      expect(mergeReminders(items, b, now)).toEqual({ items, overLimitIds: [] });
    }),
  );
});

test('merging never restores a cancelled reminder', () => {
  fc.assert(
    fc.property(replica, replica, (a, b) => {
      expect(mergeReminders(a, b, now).items).toEqual(
        expect.arrayContaining([...a, ...b].filter(isCancelled)),
      );
    }),
  );
});

test('only additions and cancellations that the server lacks are unsynced', () => {
  const [synced, deleted, added] = [buildReminder(30), buildReminder(40), buildReminder(50)];
  expect(listUnsyncedChanges([synced, cancelReminder(deleted), added], [synced, deleted], now)).toEqual([
    cancelReminder(deleted),
    added,
  ]);
});

/** Covers Monday only, with one departure from the Union. */
function buildTimetable(departureHour: number): Timetable {
  const runs = [{ days: [0], starts: [departureHour * 3600], offsets: [0] }];
  const patterns = [{ direction: 0, headsign: '', calls: [{ stopId: 'union' }], runs }];
  return {
    days: [{ date: '2027-03-08', origin: now - 14 * HOUR }],
    routes: [{ id: 'blue', shortName: 'B', longName: '', color: '', patterns }],
    stops: [],
  };
}

test('a reminder survives a timetable that has its route, stop and time', () => {
  expect(isDropped(buildReminder(60), buildTimetable(15))).toBe(false);
});

test('a reminder is dropped by a timetable that moves its departure', () => {
  expect(isDropped(buildReminder(60), buildTimetable(16))).toBe(true);
});

test('a reminder is not dropped by a timetable that ends before its departure', () => {
  expect(isDropped(buildReminder(DAY / MINUTE), buildTimetable(16))).toBe(false);
});
