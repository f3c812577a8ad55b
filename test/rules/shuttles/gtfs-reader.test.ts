import { shuttlesImport } from '@campus/server/features/shuttles/import-kind';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildFeed, type FeedFiles, joinLines, STOP_TIMES_HEADER, zipFeed } from '../../support/gtfs';
import { preview } from '../../support/preview';

async function readDepartures(files: FeedFiles, from = '2027-03-08', to = from) {
  const { records } = await preview(shuttlesImport, 'feed.zip', zipFeed(files), { from, to });
  return records as { stopId: string; departsAt: string; serviceDate: string; approximate: boolean }[];
}

const readUnionDepartures = async (...args: Parameters<typeof readDepartures>) =>
  (await readDepartures(...args)).filter(({ stopId }) => stopId === 'union');

const buildOneTrip = (overrides: FeedFiles) => buildFeed(['14:30'], overrides);

const mapFiles = (transform: (name: string, text: string) => [string, string]) =>
  Object.fromEntries(Object.entries(buildFeed()).map(([name, text]) => transform(name, text!)));

test("the five basic files give a departure at every stop but a trip's last", async () => {
  const common = { tripId: 'T0', routeId: 'blue', serviceDate: '2027-03-08', approximate: false };
  expect(await readDepartures(buildFeed())).toEqual([
    { ...common, stopId: 'union', departsAt: '2027-03-08T19:30:00.000Z' },
    { ...common, stopId: 'library', departsAt: '2027-03-08T19:35:00.000Z' },
  ]);
});

test("the agency's time zone overrides the campus's", async () => {
  const files = buildOneTrip({
    'agency.txt': joinLines('agency_name,agency_timezone', 'Shuttles,America/Chicago'),
  });
  expect(await readUnionDepartures(files)).toMatchObject([{ departsAt: '2027-03-08T20:30:00.000Z' }]);
});

test('08:00 stays 08:00 on the day that daylight saving time starts', async () => {
  expect(await readUnionDepartures(buildFeed(['08:00']), '2027-03-13', '2027-03-14')).toMatchObject([
    { departsAt: '2027-03-13T13:00:00.000Z' },
    { departsAt: '2027-03-14T12:00:00.000Z' },
  ]);
});

test('service given only in calendar_dates.txt runs on added dates and not on removed ones', async () => {
  const files = buildOneTrip({
    'calendar.txt': undefined,
    'calendar_dates.txt': joinLines('service_id,date,exception_type', 'daily,20270309,1', 'daily,20270310,2'),
  });
  expect(await readUnionDepartures(files, '2027-03-08', '2027-03-11')).toMatchObject([
    { serviceDate: '2027-03-09' },
  ]);
});

test('calendar_dates.txt removes a date from weekly service', async () => {
  const files = buildOneTrip({
    'calendar_dates.txt': joinLines('service_id,date,exception_type', 'daily,20270308,2'),
  });
  expect(await readUnionDepartures(files, '2027-03-08', '2027-03-09')).toMatchObject([
    { serviceDate: '2027-03-09' },
  ]);
});

test.for([
  { basis: 'straight-line distance', distances: ['', '', ''], expected: '2027-03-08T19:02:00.000Z' },
  { basis: 'shape_dist_traveled', distances: [0, 1.5, 2], expected: '2027-03-08T19:07:00.000Z' },
])('a blank time is interpolated by $basis and marked approximate', async ({ distances, expected }) => {
  const stopTimes = joinLines(
    `${STOP_TIMES_HEADER},shape_dist_traveled`,
    `T0,14:00:00,14:00:00,union,1,${distances[0]}`,
    `T0,,,library,2,${distances[1]}`,
    `T0,14:10:00,14:10:00,stadium,3,${distances[2]}`,
  );
  const [, library] = await readDepartures(buildOneTrip({ 'stop_times.txt': stopTimes }));
  expect(library).toMatchObject({ departsAt: expected, approximate: true });
});

test.for([
  { exactTimes: 0, approximate: true },
  { exactTimes: 1, approximate: false },
])(
  'frequencies with exact_times=$exactTimes repeat a trip until before end_time',
  async ({ exactTimes, approximate }) => {
    const frequencies = joinLines(
      'trip_id,start_time,end_time,headway_secs,exact_times',
      `T0,08:00:00,08:30:00,900,${exactTimes}`,
    );
    expect(await readUnionDepartures(buildOneTrip({ 'frequencies.txt': frequencies }))).toMatchObject([
      { departsAt: '2027-03-08T13:00:00.000Z', approximate },
      { departsAt: '2027-03-08T13:15:00.000Z', approximate },
    ]);
  },
);

test('a stop with pickup_type 1 has no departure', async () => {
  const stopTimes = joinLines(
    `${STOP_TIMES_HEADER},pickup_type`,
    'T0,14:00:00,14:00:00,union,1,0',
    'T0,14:05:00,14:05:00,library,2,1',
    'T0,14:10:00,14:10:00,stadium,3,0',
  );
  expect(await readDepartures(buildOneTrip({ 'stop_times.txt': stopTimes }))).toMatchObject([
    { stopId: 'union' },
  ]);
});

test.for<[string, Parameters<typeof mapFiles>[0]]>([
  ['a directory inside the zip', (name, text) => [`export/${name}`, text]],
  ['upper-case file names', (name, text) => [name.toUpperCase(), text]],
  ['a byte order mark and CRLF', (name, text) => [name, `\ufeff${text.replaceAll('\n', '\r\n')}`]],
  ['semicolons', (name, text) => [name, text.replaceAll(',', ';')]],
  ['spaces after commas', (name, text) => [name, text.replaceAll(',', ', ')]],
  ['quoted values', (name, text) => [name, text.replace(/[^,\n]+/g, '"$&"')]],
  ['empty rows', (name, text) => [name, text.replaceAll('\n', '\n\n')]],
])('a feed with %s reads like a clean one', async ([, transform]) => {
  expect(await readDepartures(mapFiles(transform))).toEqual(await readDepartures(buildFeed()));
});

test('the order of rows in stop_times.txt does not matter', async () => {
  const files = buildFeed(['08:00', '09:00', '25:10']);
  const rows = files['stop_times.txt']!.trim().split('\n').slice(1);
  const expected = await readDepartures(files);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(rows, { minLength: rows.length }), async (shuffled) => {
      const stopTimes = joinLines(STOP_TIMES_HEADER, ...shuffled);
      expect(await readDepartures({ ...files, 'stop_times.txt': stopTimes })).toEqual(expected);
    }),
    { numRuns: 15 },
  );
});
