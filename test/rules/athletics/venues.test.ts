import { venuesImport } from '@campus/server/features/athletics/imports';
import { venueMatcher } from '@campus/server/features/athletics/match-venue';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { preview } from '../../support/preview';

const readVenues = (csv: string) => preview(venuesImport, 'venues.csv', csv);
const stadium = {
  id: 'stadium',
  name: 'Memorial Stadium',
  aliases: ['Lee Field'],
  lat: 40,
  lng: -88,
  radiusM: 150,
  points: 10,
};
const matchVenue = venueMatcher([stadium]);

test.each(['memorial stadium', 'Elmton, N.Y., Memorial Stadium', 'Elmton, N.Y., Lee Field at Alumni Park'])(
  'the location "%s" matches the venue',
  (locationName) => {
    expect(matchVenue({ venueId: null, site: 'home', locationName })).toBe(stadium);
  },
);

test.each(['Oakton, N.C., American Legion Memorial Stadium', 'Elmton, N.Y.', ''])(
  'the location "%s" matches no venue',
  (locationName) => {
    expect(matchVenue({ venueId: null, site: 'home', locationName })).toBeUndefined();
  },
);

test('an away game never matches a venue by name', () => {
  expect(matchVenue({ venueId: null, site: 'away', locationName: 'Memorial Stadium' })).toBeUndefined();
});

test("an editor's venueId overrides the location", () => {
  expect(matchVenue({ venueId: 'stadium', site: 'away', locationName: 'Elsewhere' })).toBe(stadium);
});

test('a venue row needs only a name and a position', async () => {
  const { records } = await readVenues('Venue,Latitude,Longitude\nField House,40.1,-88.2\n');
  expect(records).toMatchObject([
    { name: 'Field House', aliases: [], lat: 40.1, lng: -88.2, radiusM: 150, points: 10 },
  ]);
});

test('a venue table with semicolons and decimal commas reads like a plain one', async () => {
  const expected = await readVenues('name,lat,lng,radius\nField House,40.1021,-88.2362,90\n');
  expect(await readVenues('NAME;LAT;LNG;RADIUS\r\nField House;40,1021;-88,2362;90\r\n')).toEqual(expected);
});

test.each([
  ['a position of 0, 0', 'Pool,0,0,100'],
  ['a latitude out of range', 'Pool,-122.2,37.4,100'],
  ['a radius under 20 m', 'Pool,40,-88,5'],
])('a venue with %s is reported with its line', async (_name, row) => {
  expect(await readVenues(`name,lat,lng,radius\n${row}\n`)).toMatchObject({
    records: [],
    problems: [{ line: 2 }],
  });
});

test('any cells yield a venue or a reported problem', async () => {
  const cell = fc
    .oneof(fc.string(), fc.double().map(String), fc.nat(90).map(String))
    .map((text) => `"${text.replaceAll('"', '""')}"`);
  await fc.assert(
    fc.asyncProperty(fc.tuple(cell, cell, cell), async (cells) => {
      const { records, problems } = await readVenues(`name,lat,lng,radius\nPool,${cells.join(',')}\n`);
      expect(records.length + problems.length).toBeGreaterThan(0);
    }),
  );
});
