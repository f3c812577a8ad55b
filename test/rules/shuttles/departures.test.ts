import { campusFormat } from '@campus/core/campus-format';
import { instantOf, minutesOf, timeAt } from '@campus/core/campus-time';
import type { Pattern, Timetable } from '@campus/core/features/shuttles/contract';
import { isOutdated, listRemainingDepartures } from '@campus/core/features/shuttles/departures';
import { listDirections } from '@campus/core/features/shuttles/directions';
import {
  findNextTripStart,
  listFavoriteStops,
  listRouteStatuses,
} from '@campus/core/features/shuttles/next-buses';
import { abbreviateRoute } from '@campus/core/features/shuttles/route-name';
import { describeWait, formatDepartureTime } from '@campus/core/features/shuttles/wording';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const zone = { name: 'America/New_York', periods: [{ from: 0, offsetMinutes: -300, label: 'EST' }] };
const [FRIDAY, SATURDAY] = ['2027-03-05', '2027-03-06'];
const days = [FRIDAY, SATURDAY].map((date) => ({ date, origin: instantOf(zone, date) }));
const getInstant = (time: string, date = FRIDAY) => instantOf(zone, date, time);

/** Trips that take 5 minutes between stops. */
function buildPattern(
  stopIds: string[],
  startTimes: string[],
  { dayIndexes = [0, 1], direction = 0 } = {},
): Pattern {
  return {
    direction,
    headsign: '',
    calls: stopIds.map((stopId, index) => ({
      stopId,
      pickup: index === stopIds.length - 1 ? 'none' : undefined,
    })),
    runs: [
      {
        days: dayIndexes,
        starts: startTimes.map((time) => minutesOf(time) * 60),
        offsets: stopIds.map((_, index) => index * 300),
      },
    ],
  };
}

const buildRoute = (id: string, ...patterns: Pattern[]) => ({
  id,
  shortName: '',
  longName: id,
  color: '#000000',
  patterns,
});

function buildTimetable(...patterns: Pattern[]): Timetable {
  const stops = ['a', 'b', 'c'].map((id) => ({ id, name: id, lat: 0, lng: 0 }));
  return { days, stops, routes: [buildRoute('blue', ...patterns)] };
}

const listTimes = (timetable: Timetable, stopId: string, now: number) =>
  listRemainingDepartures(timetable, stopId, zone, now).map(({ departsAt }) => timeAt(zone, departsAt));

const listStopIds = (...patterns: Pattern[]) =>
  listDirections(days, buildRoute('blue', ...patterns), zone, getInstant('07:00')).map(({ stops }) =>
    stops.map(({ id }) => id),
  );

test("only today's service is listed", () => {
  const timetable = buildTimetable(buildPattern(['a', 'b'], ['08:00', '18:00']));
  expect(listTimes(timetable, 'a', getInstant('12:00'))).toEqual(['18:00']);
});

test('a departure stays listed until its minute ends', () => {
  const timetable = buildTimetable(buildPattern(['a', 'b'], ['18:00']));
  expect(listTimes(timetable, 'a', getInstant('18:01') - 1)).toEqual(['18:00']);
  expect(listTimes(timetable, 'a', getInstant('18:01'))).toEqual([]);
});

test("Friday's 25:10 trip is listed as 01:10 at 00:50 on Saturday", () => {
  const timetable = buildTimetable(buildPattern(['a', 'b'], ['25:10'], { dayIndexes: [0] }));
  expect(listTimes(timetable, 'a', getInstant('00:50', SATURDAY))).toEqual(['01:10']);
});

test('a timetable is outdated from the day after its last', () => {
  expect(isOutdated(buildTimetable(), zone, getInstant('23:59', SATURDAY))).toBe(false);
  expect(isOutdated(buildTimetable(), zone, getInstant('00:00', '2027-03-07'))).toBe(true);
});

test('buses that leave a stop in opposite directions in the same minute are both listed', () => {
  const timetable = buildTimetable(
    buildPattern(['a', 'b', 'c'], ['08:00']),
    buildPattern(['c', 'b', 'a'], ['08:00'], { direction: 1 }),
  );
  expect(listTimes(timetable, 'b', getInstant('07:00'))).toEqual(['08:05', '08:05']);
});

test('the remaining departures are the distinct later start times, in order', () => {
  const clockTime = fc.nat(1439).map((minutes) => timeAt(zone, getInstant('00:00') + minutes * 60_000));
  fc.assert(
    fc.property(fc.array(clockTime), clockTime, (startTimes, currentTime) => {
      const expected = [...new Set(startTimes)].filter((time) => time >= currentTime).sort();
      expect(
        listTimes(buildTimetable(buildPattern(['a', 'b'], startTimes)), 'a', getInstant(currentTime)),
      ).toEqual(expected);
    }),
  );
});

test("a detour's stop is listed after the stop that precedes it", () => {
  expect(
    listStopIds(buildPattern(['a', 'b', 'c', 'd'], ['08:00']), buildPattern(['b', 'x', 'd'], ['09:00'])),
  ).toEqual([['a', 'b', 'x', 'c', 'd']]);
});

test('a loop lists its first stop once', () => {
  expect(listStopIds(buildPattern(['a', 'b', 'c', 'a'], ['08:00']))).toEqual([['a', 'b', 'c']]);
});

test('a stop that is served only on other days is not listed', () => {
  expect(
    listStopIds(
      buildPattern(['a', 'b'], ['08:00']),
      buildPattern(['a', 'x', 'b'], ['08:00'], { dayIndexes: [1] }),
    ),
  ).toEqual([['a', 'b']]);
});

test('a route still has a next departure while its last bus is under way', () => {
  const timetable = buildTimetable(buildPattern(['a', 'b', 'c'], ['18:00']));
  expect(listRouteStatuses(timetable, zone, getInstant('18:02'))).toMatchObject([{ next: { stopId: 'b' } }]);
});

test('routes with no departure left are listed last', () => {
  const routes = [
    buildRoute('day', buildPattern(['a', 'b'], ['08:00'])),
    buildRoute('night', buildPattern(['a', 'b'], ['22:00'])),
  ];
  const statuses = listRouteStatuses({ ...buildTimetable(), routes }, zone, getInstant('21:00'));
  expect(statuses.map(({ route }) => route.id)).toEqual(['night', 'day']);
});

test('favorite stops are ordered by their next departure', () => {
  const timetable = buildTimetable(buildPattern(['a', 'b', 'c'], ['08:00', '09:00']));
  const favorites = listFavoriteStops(timetable, ['c', 'a', 'b'], zone, getInstant('08:02'));
  expect(favorites.map(({ stop }) => stop.id)).toEqual(['b', 'a', 'c']);
});

test('a favorite stop that left the timetable is skipped', () => {
  expect(listFavoriteStops(buildTimetable(), ['removed'], zone, getInstant('08:00'))).toEqual([]);
});

const [departure] = listRemainingDepartures(
  buildTimetable(buildPattern(['a', 'b'], ['08:00'])),
  'a',
  zone,
  getInstant('06:00'),
);

test('an approximate time is marked', () => {
  expect(
    formatDepartureTime({ ...departure!, approximate: true }, campusFormat(zone, 'en-US', 'USD')),
  ).toMatch(/^~8:00\sAM$/);
});

test.for([
  ['08:00', 'now'],
  ['07:56', 'in 4 min'],
  ['07:00', undefined],
])('at %s, the wait for an 08:00 bus reads %s', ([time, expected]) => {
  expect(describeWait(departure!, getInstant(time!))).toBe(expected);
});

test.for([
  ['X1', 'Express', 'X1'],
  ['', 'Park & Ride', 'PR'],
])('a route named %j and %j is abbreviated to %s', ([shortName, longName, expected]) => {
  expect(abbreviateRoute({ id: 'r', color: '', shortName: shortName!, longName: longName! })).toBe(expected);
});

test("after the last bus, the next trip is the earliest of any route's on a later day", () => {
  const routes = [
    buildRoute('blue', buildPattern(['a', 'b'], ['09:00'])),
    buildRoute('red', buildPattern(['b', 'c'], ['08:00'])),
  ];
  expect(findNextTripStart({ days, routes }, getInstant('22:00'))).toMatchObject({
    route: { id: 'red' },
    departsAt: getInstant('08:00', SATURDAY),
  });
});
