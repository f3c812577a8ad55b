import { DAY, timeAt } from '@campus/core/campus-time';
import { getTimetableSummary } from '@campus/core/features/shuttles/console-contract';
import { getRouteLines, getTimetable } from '@campus/core/features/shuttles/contract';
import { listDepartures } from '@campus/core/features/shuttles/departures';
import { timetableFindings } from '@campus/server/features/shuttles/findings';
import { describe, expect } from 'vitest';
import { seedTimetable } from '../../scenarios/shuttles';
import { test } from '../../support/api-test';
import { buildFeed, CALENDAR_HEADER, joinLines, zipFeed } from '../../support/gtfs';
import { editorFor } from '../../support/sign-in';

const APRIL_FEED = zipFeed(
  buildFeed(['14:30'], {
    'calendar.txt': joinLines(CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20270401,20271231'),
  }),
);

test('the timetable covers yesterday to a week ahead, and advances with the date', async ({ campus }) => {
  await seedTimetable(campus);
  const getDateRange = async () => {
    const { days } = await campus.guest(getTimetable, {});
    return [days[0]?.date, days.at(-1)?.date];
  };
  expect(await getDateRange()).toEqual(['2027-03-07', '2027-03-15']);
  campus.clock.advance(DAY);
  expect(await getDateRange()).toEqual(['2027-03-08', '2027-03-16']);
});

test('trips with the same stops and spacing are sent as one run', async ({ campus }) => {
  await seedTimetable(campus, ['08:00', '09:00']);
  const { routes } = await campus.guest(getTimetable, {});
  expect(routes).toMatchObject([
    { patterns: [{ runs: [{ starts: [28_800, 32_400], offsets: [0, 300, 600] }] }] },
  ]);
});

test('importing the same feed again changes nothing', async ({ campus }) => {
  await seedTimetable(campus, ['14:30']);
  const changes = await campus.import('shuttles', 'spring.zip', zipFeed(buildFeed(['14:30'])));
  expect(changes).toMatchObject({
    added: { count: 0 },
    changed: { count: 0 },
    removed: { count: 0 },
    unchanged: 1,
  });
});

describe.each(['blue', 'green'])('a feed for route %s that starts in three days', (routeId) => {
  const nextFeed = zipFeed(
    buildFeed(['16:00'], {
      'routes.txt': joinLines('route_id,route_long_name', `${routeId},Next Line`),
      'trips.txt': joinLines('route_id,service_id,trip_id', `${routeId},daily,T0`),
      'calendar.txt': joinLines(CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20270311,20271231'),
    }),
  );

  test('leaves the current times in force until then', async ({ campus }) => {
    await seedTimetable(campus, ['14:30']);
    await campus.import('shuttles', 'next.zip', nextFeed);
    const departures = listDepartures(await campus.guest(getTimetable, {}), 'union', campus.clock.now());
    const times = departures.map(({ departsAt }) => timeAt(campus.context.campus.zone, departsAt));
    expect(times).toEqual([...Array(3).fill('14:30'), ...Array(5).fill('16:00')]);
  });

  test('changes nothing when imported again', async ({ campus }) => {
    await seedTimetable(campus, ['14:30']);
    await campus.import('shuttles', 'next.zip', nextFeed);
    const { added, changed, removed } = await campus.import('shuttles', 'next.zip', nextFeed);
    expect([added.count, changed.count, removed.count]).toEqual([0, 0, 0]);
  });
});

test('a refused file leaves the old timetable in place', async ({ campus }) => {
  await seedTimetable(campus);
  const expected = await campus.guest(getTimetable, {});
  await expect(campus.import('shuttles', 'bad.zip', 'not a zip')).rejects.toThrow('is not a zip file');
  await expect(campus.import('shuttles', 'empty.zip', zipFeed(buildFeed([])))).rejects.toThrow(
    'has no records',
  );
  expect(await campus.guest(getTimetable, {})).toEqual(expected);
});

test('a route with a bad row keeps its earlier times', async ({ campus }) => {
  await seedTimetable(campus);
  const expected = await campus.guest(getTimetable, {});
  const files = buildFeed(['08:00', '09:00']);
  files['stop_times.txt'] = files['stop_times.txt']!.replace('8:05:00', 'soon');
  await campus.import('shuttles', 'autumn.zip', zipFeed(files));
  expect(await campus.guest(getTimetable, {})).toEqual(expected);
});

test("a route's line follows its shape, without collinear points", async ({ campus }) => {
  const files = buildFeed(['14:30'], {
    'trips.txt': joinLines('route_id,service_id,trip_id,shape_id', 'blue,daily,T0,S'),
    'shapes.txt': joinLines(
      'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
      'S,42,-75,1',
      'S,42.5,-75,2',
      'S,43,-75,3',
      'S,43,-76,4',
    ),
  });
  await campus.import('shuttles', 'spring.zip', zipFeed(files));
  const { items } = await campus.guest(getRouteLines, {});
  expect(items[0]?.lines[0]?.map(String)).toEqual(['-75,42', '-75,43', '-76,43']);
});

test("the console's summary names the timetable's source and dates", async ({ campus }) => {
  await seedTimetable(campus);
  const editor = await campus.signIn(editorFor('shuttles'));
  expect((await editor(getTimetableSummary, {})).timetable).toMatchObject({
    status: 'current',
    fileName: 'spring.zip',
    firstDate: '2027-01-01',
    lastDate: '2027-12-31',
    routes: [{ id: 'blue', stops: 3, tripsToday: 3 }],
  });
});

test('editors are warned from 14 days before the timetable ends', async ({ campus }) => {
  await seedTimetable(campus);
  campus.clock.set('2027-12-16T12:00:00-05:00');
  expect(await timetableFindings(campus.context)).toEqual([]);
  campus.clock.advance(DAY);
  expect(await timetableFindings(campus.context)).toMatchObject([
    { title: 'The shuttle timetable runs out on Dec 31, 2027' },
  ]);
});

test('importing a timetable that has not started warns of the days without buses', async ({ campus }) => {
  const { problems } = await campus.import('shuttles', 'april.zip', APRIL_FEED, { dryRun: true });
  expect(problems).toMatchObject([{ advisory: true, cause: expect.stringContaining('Apr 1, 2027') }]);
});

test('a timetable that has not started is a finding', async ({ campus }) => {
  await campus.import('shuttles', 'april.zip', APRIL_FEED);
  expect(await timetableFindings(campus.context)).toMatchObject([
    { title: "The shuttle timetable doesn't start until Apr 1, 2027" },
  ]);
});
