import { campusFormat } from '@campus/core/campus-format';
import { clockTimeOf, instantOf, MINUTE } from '@campus/core/campus-time';
import type { Closure } from '@campus/core/features/buildings/contract';
import { describeOpenState } from '@campus/core/features/buildings/describe-hours';
import { createBuildingPredicate } from '@campus/core/features/buildings/filter-buildings';
import { openStateAt } from '@campus/core/features/buildings/open-now';
import { parseHours } from '@campus/core/features/buildings/parse-hours';
import { zoneNamed } from '@campus/server/zones';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBuilding } from '../../support/map-fixtures';

const zone = zoneNamed('America/New_York', Date.parse('2027-03-01'));
const format = campusFormat(zone, 'en-US', 'USD');
const [MONDAY, FRIDAY, SATURDAY] = ['2027-03-01', '2027-03-05', '2027-03-06'];
const fridayClosure = { from: FRIDAY, to: FRIDAY, reason: 'Repairs' };

function getState(hours: string, date: string, time: string, closures: Closure[] = []) {
  return openStateAt(zone, instantOf(zone, date, time))({ weeklyHours: parseHours(hours) ?? [], closures });
}

test('hours of Friday 22:00-03:00 are open at 02:30 on Saturday', () => {
  expect(getState('Fri 22:00-03:00', SATURDAY, '02:30')?.open).toBe(true);
});

test('hours of Friday 22:00-03:00 are closed at 02:30 on Friday', () => {
  expect(getState('Fri 22:00-03:00', FRIDAY, '02:30')?.open).toBe(false);
});

test('hours follow the campus clock after daylight saving time starts', () => {
  const getOpenState = openStateAt(zone, Date.parse('2027-03-14T09:00:00-04:00'));
  expect(getOpenState({ weeklyHours: parseHours('Sun 09:00-17:00')!, closures: [] })?.open).toBe(true);
});

test('a closure overrides the weekly hours', () => {
  expect(getState('24/7', FRIDAY, '12:00', [fridayClosure])).toMatchObject({
    open: false,
    closure: fridayClosure,
  });
});

test("a closure also cancels that day's hours past midnight", () => {
  expect(getState('Fri 22:00-03:00', SATURDAY, '02:30', [fridayClosure])?.open).toBe(false);
});

test("a closure keeps the previous day's hours past midnight", () => {
  expect(getState('Thu 22:00-03:00', FRIDAY, '02:30', [fridayClosure])?.open).toBe(true);
});

test('a building without weekly hours has no open state', () => {
  expect(getState('', FRIDAY, '12:00')).toBeUndefined();
});

test.each([
  ['Fri 9am-5pm', '12:00', 'Open', 'Closes 5:00 PM'],
  ['Fri 9am-5pm', '16:30', 'Closes soon', '5:00 PM'],
  ['Fri 9am-2am', '12:00', 'Open', 'Closes 2:00 AM'],
  ['Fri 9am-5pm', '08:00', 'Closed', 'Opens 9:00 AM'],
  ['Fri-Sat 9am-5pm', '17:00', 'Closed', 'Opens tomorrow 9:00 AM'],
  ['Mon-Fri 9am-5pm', '18:00', 'Closed', 'Opens Mon 9:00 AM'],
  ['24/7', '23:50', 'Open', '24 hours'],
])('"%s" on Friday at %s is described as "%s · %s"', (hours, time, status, detail) => {
  const summary = describeOpenState(getState(hours, FRIDAY, time)!, format);
  expect({ ...summary, detail: summary.detail.replace(/\s/g, ' ') }).toEqual({ status, detail });
});

test('a building is open exactly when one of its periods contains the minute', () => {
  const [DAY_MINUTES, WEEK_MINUTES] = [1440, 10_080];
  const halfHour = fc.nat(47).map((index) => index * 30);
  const period = fc.record({
    dayIndex: fc.nat(6),
    start: halfHour,
    duration: halfHour.map((minutes) => minutes + 30),
  });
  fc.assert(
    fc.property(fc.array(period, { minLength: 1 }), fc.nat(6), halfHour, (periods, dayIndex, minute) => {
      const weekMinute = dayIndex * DAY_MINUTES + minute;
      const expected = periods.some(
        ({ dayIndex, start, duration }) =>
          (weekMinute - dayIndex * DAY_MINUTES - start + WEEK_MINUTES) % WEEK_MINUTES < duration,
      );
      const weeklyHours = periods.map(({ dayIndex, start, duration }) => ({
        weekday: dayIndex + 1,
        opens: clockTimeOf(start),
        closes: clockTimeOf(start + duration),
      }));
      const getOpenState = openStateAt(zone, instantOf(zone, MONDAY) + weekMinute * MINUTE);
      expect(getOpenState({ weeklyHours, closures: [] })?.open).toBe(expected);
    }),
  );
});

test.each([
  [{ kind: 'dining' }, ['Cafe', 'Bar']],
  [{ openNow: true }, ['Cafe', 'Library']],
  [{ kind: 'dining', openNow: true }, ['Cafe']],
] as const)('the filter %o matches %o at noon', (filter, expectedNames) => {
  const buildings = [
    createBuilding({ name: 'Cafe', kinds: ['dining'], weeklyHours: parseHours('8am-3pm') }),
    createBuilding({ name: 'Bar', kinds: ['dining'], weeklyHours: parseHours('8pm-2am') }),
    createBuilding({ name: 'Library', kinds: ['library'], weeklyHours: parseHours('24/7') }),
    createBuilding({ name: 'Observatory', hours: 'On clear nights' }),
  ];
  const matches = buildings.filter(createBuildingPredicate(filter, zone, instantOf(zone, FRIDAY, '12:00')));
  expect(matches.map(({ name }) => name)).toEqual(expectedNames);
});
