import { addDays, isoInstant, timeAt } from '@campus/core/campus-time';
import {
  getClassDay,
  hasRemainingClasses,
  isActiveSession,
  listClassDays,
  listUntimedCourses,
} from '@campus/core/features/schedule/class-days';
import type { ClassChange, Schedule } from '@campus/core/features/schedule/contract';
import { describeException, describeSession, describeStatus } from '@campus/core/features/schedule/wording';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildCalendarEntry,
  buildCourse,
  buildMove,
  buildSchedule,
  cancellation,
  format,
  MONDAY,
  NEXT_MONDAY,
  TUESDAY,
  zone,
} from './fixtures';

const listSessions = (schedule: Schedule, date: string) => getClassDay(schedule, date, zone).sessions;
const listStatuses = (schedule: Schedule, date: string) =>
  listSessions(schedule, date).map((session) => describeStatus(session, format));
const buildChangedSchedule = (change: ClassChange) =>
  buildSchedule([buildCourse('CS', '09:00', '10:00', { changes: [change] })]);

test.each([
  [MONDAY, '2027-03-08T19:10:00.000Z'],
  [NEXT_MONDAY, '2027-03-15T18:10:00.000Z'],
])('a 14:10 class keeps its campus time across the daylight saving change: %s', (date, expectedInstant) => {
  const [session] = listSessions(buildSchedule([buildCourse('CS', '14:10', '15:00')]), date);
  expect(timeAt(zone, session.startsAt)).toBe('14:10');
  expect(isoInstant(session.startsAt)).toBe(expectedInstant);
});

test.each([
  ['2027-01-12', 0],
  ['2027-01-19', 1],
  ['2027-05-04', 1],
  ['2027-05-11', 0],
])("a course's first and last dates are inclusive: %s has %i sessions", (date, expectedCount) => {
  expect(
    listSessions(buildSchedule([buildCourse('CS', '09:00', '10:00', { weekday: 2 })]), date),
  ).toHaveLength(expectedCount);
});

test('a schedule has no remaining classes after its last course ends', () => {
  expect(hasRemainingClasses(buildSchedule([buildCourse('CS', '09:00', '10:00')]), '2027-05-05')).toBe(false);
});

test('a course without meetings is listed as untimed', () => {
  const online = buildCourse('WRIT', '09:00', '10:00', { meetings: [] });
  expect(listUntimedCourses(buildSchedule([buildCourse('CS', '09:00', '10:00'), online]), MONDAY)).toEqual([
    online,
  ]);
});

test("a session's label has the code, title, time, building and room", () => {
  const [session] = listSessions(buildSchedule([buildCourse('CS', '14:10', '15:00')]), MONDAY);
  expect(describeSession(session, format)).toBe('CS title, Monday 14:10 to 15:00, ENG Hall 101');
});

describe('academic calendar', () => {
  const schedule = buildSchedule(
    [buildCourse('MON', '09:00', '10:00'), buildCourse('WED', '09:00', '10:00', { weekday: 3 })],
    [
      buildCalendarEntry('no-classes', "Presidents' Day", '2027-02-15'),
      buildCalendarEntry('swap', 'Make-up day', '2027-02-17', 1),
      buildCalendarEntry('closure', 'Snow day', MONDAY),
    ],
  );

  test('a holiday has no sessions and gives the reason', () => {
    const { sessions, exception } = getClassDay(schedule, '2027-02-15', zone);
    expect(sessions).toEqual([]);
    expect(describeException(exception!, format)).toBe("No classes: Presidents' Day");
  });

  test("a Wednesday that follows Monday's timetable has only Monday's sessions", () => {
    expect(listSessions(schedule, '2027-02-17').map(({ course }) => course.code)).toEqual(['MON']);
  });

  test('a closure cancels each session, with its name as the note', () => {
    expect(listSessions(schedule, MONDAY)).toMatchObject([{ status: 'cancelled', note: 'Snow day' }]);
  });
});

describe('class changes', () => {
  test('a cancelled meeting is marked in words', () => {
    expect(listStatuses(buildChangedSchedule(cancellation), MONDAY)).toEqual(['Cancelled']);
  });

  test('a cancellation leaves other weeks unchanged', () => {
    expect(listSessions(buildChangedSchedule(cancellation), NEXT_MONDAY)).toMatchObject([
      { status: 'as-usual' },
    ]);
  });

  test('a move from room 101 to 204 gives one session, which says that it moved', () => {
    const schedule = buildChangedSchedule(buildMove({ room: '204' }));
    expect(listSessions(schedule, MONDAY)).toMatchObject([{ room: '204' }]);
    expect(listStatuses(schedule, MONDAY)).toEqual(['Moved from ENG Hall 101']);
  });

  test('a move to another day is marked on both days', () => {
    const schedule = buildChangedSchedule(buildMove({ date: TUESDAY }));
    expect(listSessions(schedule, MONDAY)).toMatchObject([{ status: 'moved-away' }]);
    expect(listSessions(schedule, TUESDAY)).toMatchObject([{ status: 'moved' }]);
  });

  test('a move to any day preserves the set of active sessions', () => {
    const listActiveIds = (schedule: Schedule) =>
      listClassDays(schedule, addDays(MONDAY, -28), addDays(MONDAY, 28), zone)
        .flatMap(({ sessions }) => sessions.filter(isActiveSession).map(({ id }) => id))
        .sort();
    const expectedIds = listActiveIds(buildSchedule([buildCourse('CS', '09:00', '10:00')]));
    fc.assert(
      fc.property(fc.integer({ min: -28, max: 28 }), (dayOffset) => {
        expect(listActiveIds(buildChangedSchedule(buildMove({ date: addDays(MONDAY, dayOffset) })))).toEqual(
          expectedIds,
        );
      }),
    );
  });
});
