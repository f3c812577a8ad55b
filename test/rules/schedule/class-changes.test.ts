import { isChangeable, validateMove } from '@campus/core/features/class-changes/rules';
import { expect, test } from 'vitest';
import {
  buildCalendarEntry,
  buildMove,
  buildSchedule,
  MONDAY,
  mondaySlot,
  NEXT_MONDAY,
  toInstant,
  TUESDAY,
  zone,
} from './fixtures';

const schedule = buildSchedule([], [buildCalendarEntry('no-classes', 'Spring break', NEXT_MONDAY)]);
const validateMoveTo = (date: string, startTime: string) =>
  validateMove(schedule, mondaySlot, { date, startTime, location: '' }, toInstant('08:00'), zone);

test('a move of 28 days is accepted', () => {
  expect(validateMoveTo('2027-04-05', '09:00')).toBeNull();
});

test.each([
  ['2027-04-06', '09:00', 'date', 'Choose a day within 28 days of the usual one.'],
  [NEXT_MONDAY, '09:00', 'date', 'There are no classes that day: Spring break.'],
  [MONDAY, '23:30', 'startTime', 'The class must end before midnight.'],
  [MONDAY, '06:00', 'startTime', 'That time has passed.'],
])('a move to %s %s is refused', (date, startTime, field, message) => {
  expect(validateMoveTo(date, startTime)).toEqual({ field, message });
});

test.each([
  ['a meeting in progress', undefined, '09:59', true],
  ['a meeting that has ended', undefined, '10:00', false],
  ['a meeting that was moved to a later day', buildMove({ date: TUESDAY }), '10:00', true],
])('isChangeable for %s', (_name, change, time, expected) => {
  expect(isChangeable({ usual: mondaySlot, change }, toInstant(time), zone)).toBe(expected);
});
