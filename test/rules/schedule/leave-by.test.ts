import { getClassDay } from '@campus/core/features/schedule/class-days';
import type { ScheduledCourse } from '@campus/core/features/schedule/contract';
import { planWalkFromPreviousSession } from '@campus/core/features/schedule/leave-by';
import { planClassReminders } from '@campus/core/features/schedule/reminders';
import { describeWalk } from '@campus/core/features/schedule/wording';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildCourse,
  buildSchedule,
  cancellation,
  format,
  MONDAY,
  NEXT_MONDAY,
  toInstant,
  zone,
} from './fixtures';

const firstCourse = buildCourse('CS', '09:00', '10:00');
const secondCourse = buildCourse('ART', '10:15', '11:00', { building: 'ART' });
const cancelledCourse = { ...firstCourse, changes: [cancellation] };

describe('leave by', () => {
  function planWalkAfter(previous: ScheduledCourse, walkMinutes: number | undefined) {
    const day = getClassDay(buildSchedule([previous, secondCourse]), MONDAY, zone);
    return planWalkFromPreviousSession(day, day.sessions[1], () => walkMinutes);
  }

  test('is the start minus the walk and a two-minute buffer', () => {
    expect(planWalkAfter(firstCourse, 6)?.leaveAt).toBe(toInstant('10:07'));
  });

  test('warns when the walk is longer than the gap', () => {
    expect(describeWalk(planWalkAfter(firstCourse, 16)!)).toBe('16 min walk, only a 15 min break');
  });

  test('does not warn when the walk equals the gap', () => {
    expect(describeWalk(planWalkAfter(firstCourse, 15)!)).toBe('15 min walk');
  });

  test('is always within the gap between the two classes', () => {
    fc.assert(
      fc.property(fc.nat(120), (walkMinutes) => {
        const { leaveAt } = planWalkAfter(firstCourse, walkMinutes)!;
        expect(leaveAt).toBeGreaterThanOrEqual(toInstant('10:00'));
        expect(leaveAt).toBeLessThan(toInstant('10:15'));
      }),
    );
  });

  test.each([
    ['the previous class is cancelled', cancelledCourse, 6],
    ['both classes are in one building', buildCourse('CS', '09:00', '10:00', { building: 'ART' }), 6],
    ['the walk is unknown', firstCourse, undefined],
  ])('is undefined when %s', (_name, previous, walkMinutes) => {
    expect(planWalkAfter(previous, walkMinutes)).toBeUndefined();
  });
});

describe('class reminders', () => {
  const options = { now: toInstant('08:00'), zone, format, getWalkMinutes: () => 6 };
  const schedule = buildSchedule([firstCourse, secondCourse]);

  test("a day's first class has a 15-minute lead", () => {
    expect(planClassReminders(schedule, options)[0]).toMatchObject({
      at: toInstant('08:45'),
      title: 'CS starts in 15 min',
    });
  });

  test('a later class fires at its leave-by time', () => {
    expect(planClassReminders(schedule, options)[1]).toMatchObject({
      at: toInstant('10:07'),
      title: 'Time to leave for ART',
      body: '10:15 · ART Hall 101 · 6 min walk',
    });
  });

  test("the walk from the device's position sets the next class's time", () => {
    const nextWalk = {
      sessionId: `CS:0:${MONDAY}`,
      plan: { walkMinutes: 20, leaveAt: toInstant('08:38'), shortGapMinutes: null },
    };
    expect(planClassReminders(schedule, { ...options, nextWalk })[0].at).toBe(toInstant('08:38'));
  });

  test('a cancelled meeting has no reminder', () => {
    expect(planClassReminders(buildSchedule([cancelledCourse]), options)[0].at).toBe(
      toInstant('08:45', NEXT_MONDAY),
    );
  });
});
