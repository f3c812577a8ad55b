import { shuttlesImport } from '@campus/server/features/shuttles/import-kind';
import { ImportRefused } from '@campus/server/imports/reading';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildFeed, type FeedFiles, joinLines, STOP_TIMES_HEADER, zipFeed } from '../../support/gtfs';
import { preview } from '../../support/preview';

const previewZip = (zip: Uint8Array) =>
  preview(shuttlesImport, 'feed.zip', zip, { from: '2027-03-08', to: '2027-03-08' });
const previewFeed = (overrides: FeedFiles) => previewZip(zipFeed(buildFeed(['14:30'], overrides)));

async function expectReadOrRefused(zip: Uint8Array) {
  const outcome = await previewZip(zip).catch((error: unknown) => error);
  if (outcome instanceof Error) expect(outcome).toBeInstanceOf(ImportRefused);
  else expect(outcome).toHaveProperty('records');
}

test('a missing file is named', async () => {
  await expect(previewFeed({ 'stops.txt': undefined })).rejects.toThrow('It lacks stops.txt.');
});

test('a missing column is named', async () => {
  const trips = joinLines('route_id,trip_id', 'blue,T0');
  await expect(previewFeed({ 'trips.txt': trips })).rejects.toThrow('trips.txt has no column service_id.');
});

test('an unknown time zone is refused', async () => {
  const agency = joinLines('agency_name,agency_timezone', 'Shuttles,Eastern');
  await expect(previewFeed({ 'agency.txt': agency })).rejects.toThrow('"Eastern" is not a time zone');
});

test('a bad time is reported with its file, line and column, and drops only its trip', async () => {
  const files = buildFeed(['08:00', '09:00']);
  files['stop_times.txt'] = files['stop_times.txt']!.replace('8:05:00', 'soon');
  const { records, problems } = await previewZip(zipFeed(files));
  expect(problems).toMatchObject([
    {
      line: 3,
      column: 'arrival_time',
      cause: expect.stringContaining('stop_times.txt: "soon" is not a time'),
    },
  ]);
  expect(records).toMatchObject([{ tripId: 'T1' }, { tripId: 'T1' }]);
});

test.for([
  ['needs a time at its first and last stop', 'T0,,,union,1', 'T0,14:35:00,14:35:00,library,2'],
  ['has stop_sequence 1 twice', 'T0,14:30:00,14:30:00,union,1', 'T0,14:35:00,14:35:00,library,1'],
  ['goes back in time at stop_sequence 2', 'T0,12:55:00,12:55:00,union,1', 'T0,1:05:00,1:05:00,library,2'],
])('a trip that %s is reported', async ([cause, ...rows]) => {
  const { problems } = await previewFeed({ 'stop_times.txt': joinLines(STOP_TIMES_HEADER, ...rows) });
  expect(problems).toMatchObject([{ cause: expect.stringContaining(cause!) }]);
});

test('a truncated zip is refused', async () => {
  await expect(previewZip(zipFeed(buildFeed()).subarray(0, 300))).rejects.toThrow(
    'is not a zip file, or is damaged',
  );
});

test('a zip with two timetables is refused', async () => {
  await expect(previewFeed({ 'old/routes.txt': 'route_id\nred\n' })).rejects.toThrow(
    'more than one routes.txt',
  );
});

test('a zip with over 1,000 entries is refused', async () => {
  const padding = Object.fromEntries(Array.from({ length: 1000 }, (_, index) => [`${index}.txt`, '']));
  await expect(previewFeed(padding)).rejects.toThrow('over the limit of 1000 files');
});

/** Overwrites the first entry's uncompressed size in the zip's central directory. */
function setDeclaredSize(zip: Buffer, byteCount: number) {
  const uncompressedSizeOffset = 24;
  zip.writeUInt32LE(byteCount, zip.indexOf('PK\x01\x02') + uncompressedSizeOffset);
  return zip;
}

test('a zip that declares over 500 MB is refused before it is inflated', async () => {
  const zip = setDeclaredSize(zipFeed(buildFeed()), 501 * 1024 * 1024);
  await expect(previewZip(zip)).rejects.toThrow('over the limit of 500 MB once unzipped');
});

test('an entry that inflates past its declared size is refused', async () => {
  const zip = setDeclaredSize(zipFeed(buildFeed(['14:30'], { 'routes.txt': 'a'.repeat(1_000_000) })), 100);
  await expect(previewZip(zip)).rejects.toThrow('is damaged');
});

test('frequencies that expand to over a million trips are refused', async () => {
  const frequencies = joinLines(
    'trip_id,start_time,end_time,headway_secs',
    ...Array(7).fill('T0,00:00:00,47:00:00,1'),
  );
  await expect(previewFeed({ 'frequencies.txt': frequencies })).rejects.toThrow(
    'over the limit of 1,000,000 trips',
  );
});

test('arbitrary text inserted into any file is read or refused, and never crashes the reader', async () => {
  const files = buildFeed();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(files)),
      fc.nat(200),
      fc.string(),
      (name, offset, garbage) =>
        expectReadOrRefused(
          zipFeed({ ...files, [name]: files[name]!.slice(0, offset) + garbage + files[name]!.slice(offset) }),
        ),
    ),
  );
});

test('a zip with any one byte changed is read or refused, and never crashes the reader', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(255), (offset, byte) => {
      const zip = zipFeed(buildFeed());
      zip[offset % zip.length] = byte;
      return expectReadOrRefused(zip);
    }),
  );
});
