import { findNextClass, getInitialDate, summarizeClasses } from '@campus/core/features/schedule/next-class';
import { formatCountdown } from '@campus/core/features/schedule/wording';
import { describe, expect, test } from 'vitest';
import {
  buildCalendarEntry,
  buildCourse,
  buildSchedule,
  cancellation,
  MONDAY,
  NEXT_MONDAY,
  toInstant,
  TUESDAY,
  zone,
} from './fixtures';

const SATURDAY = '2027-03-06';
const math = buildCourse('MATH', '11:00', '12:00');
const schedule = buildSchedule([math, buildCourse('CS', '09:00', '10:00')]);

describe('findNextClass', () => {
  test.each([
    ['before the first class', '08:00', 'CS', MONDAY],
    ['for a student who is 14 minutes late', '09:14', 'CS', MONDAY],
    ['15 minutes into the first class', '09:15', 'MATH', MONDAY],
    ["during the day's last class", '11:59', 'MATH', MONDAY],
    ["after the day's last class", '12:00', 'CS', NEXT_MONDAY],
  ])('%s', (_name, time, code, date) => {
    expect(findNextClass(schedule, toInstant(time), zone)?.session).toMatchObject({ course: { code }, date });
  });

  test('skips a cancelled meeting', () => {
    const cancelled = buildCourse('CS', '09:00', '10:00', { changes: [cancellation] });
    expect(findNextClass(buildSchedule([cancelled, math]), toInstant('08:00'), zone)?.session.course).toBe(
      math,
    );
  });

  test('returns undefined after the term', () => {
    expect(findNextClass(schedule, toInstant('08:00', '2027-06-01'), zone)).toBeUndefined();
  });
});

describe('getInitialDate', () => {
  test("is the next class's date on a free weekend", () => {
    expect(getInitialDate(schedule, toInstant('10:00', SATURDAY), zone)).toBe(MONDAY);
  });

  test('is today while the week has sessions left', () => {
    const fridayOnly = buildSchedule([buildCourse('CS', '09:00', '10:00', { weekday: 5 })]);
    expect(getInitialDate(fridayOnly, toInstant('10:00', TUESDAY), zone)).toBe(TUESDAY);
  });
});

describe('summarizeClasses', () => {
  test("lists the rest of the next class's day", () => {
    expect(summarizeClasses(schedule, toInstant('08:00'), zone).otherSessions).toMatchObject([
      { course: math },
    ]);
  });

  test("gives a later day's change priority over the rest of a full day", () => {
    const fullDay = ['11', '12', '13', '14'].map((hour) =>
      buildCourse(`AT${hour}`, `${hour}:00`, `${hour}:50`),
    );
    const changed = buildCourse('CHANGED', '09:00', '10:00', {
      weekday: 2,
      changes: [{ ...cancellation, date: TUESDAY }],
    });
    const { otherSessions } = summarizeClasses(
      buildSchedule([...fullDay, changed]),
      toInstant('08:00'),
      zone,
    );
    expect(otherSessions.map(({ course }) => course.code)).toEqual(['AT12', 'AT13', 'CHANGED']);
  });

  test('reports a closure in the coming week', () => {
    const closure = buildCalendarEntry('closure', 'Snow day', TUESDAY);
    expect(
      summarizeClasses(buildSchedule([math], [closure]), toInstant('08:00'), zone).exceptionDay?.exception,
    ).toBe(closure);
  });
});

test.each([
  ['08:48', 'in 12 min'],
  ['08:00', 'in 1 h'],
  ['06:55', 'in 2 h 5 min'],
  ['09:00', 'now'],
])('the countdown from %s to 09:00 is "%s"', (time, expected) => {
  expect(formatCountdown(toInstant('09:00'), toInstant(time))).toBe(expected);
});
