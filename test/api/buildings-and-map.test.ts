import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MINUTE } from '@campus/core/campus-time';
import { buildingContent } from '@campus/core/features/buildings/content';
import { listBuildings } from '@campus/core/features/buildings/contract';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import { emptyBaseMap, getBaseMap } from '@campus/core/features/map/contract';
import { expect, onTestFinished } from 'vitest';
import { withFile } from '../../dev/import-text';
import { campusWith, test } from '../support/api-test';
import type { TestCampus } from '../support/campus';
import { createOsmXml } from '../support/map-fixtures';

const importCsv = (campus: TestCampus, ...lines: string[]) =>
  campus.import('buildings', 'buildings.csv', lines.join('\n'));
const fetchBuildings = async (campus: TestCampus) => (await campus.guest(listBuildings, {})).items;

async function createDirectoryWithoutMap() {
  const directory = await mkdtemp(join(tmpdir(), 'campus-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp('dev/sample-campus/campus-directory', directory, {
    recursive: true,
    filter: (path) => !path.endsWith('map.json'),
  });
  return directory;
}

test('guests get buildings sorted by name', async ({ campus }) => {
  await importCsv(campus, 'Name,Lat,Lng', 'Elm Hall,42.73,-75.3', 'de Vries Hall,42.73,-75.3');
  expect(await fetchBuildings(campus)).toMatchObject([{ name: 'de Vries Hall' }, { name: 'Elm Hall' }]);
});

test('a renamed building keeps its id if its code is unchanged', async ({ campus }) => {
  await importCsv(campus, 'Code,Name,Lat,Lng', 'ELM,Elm Hall,42.73,-75.3');
  const [original] = await fetchBuildings(campus);
  await importCsv(campus, 'Code,Name,Lat,Lng', 'ELM,Donor Hall,42.73,-75.3');
  expect(await fetchBuildings(campus)).toMatchObject([{ id: original!.id, name: 'Donor Hall' }]);
});

test('an invalid row does not delete its building', async ({ campus }) => {
  await importCsv(campus, 'Code,Name,Lat,Lng', 'ELM,Elm Hall,42.73,-75.3', 'OAK,Oak Hall,42.73,-75.3');
  await importCsv(campus, 'Code,Name,Lat,Lng', 'ELM,Elm Hall,north,-75.3', 'OAK,Oak Hall,42.73,-75.3');
  expect(await fetchBuildings(campus)).toMatchObject([{ code: 'ELM', lat: 42.73 }, { code: 'OAK' }]);
});

test("swapped coordinates within ±90 are detected from the campus's position", async ({ campus }) => {
  await expect(importCsv(campus, 'Name,Lat,Lng', 'Elm Hall,-75.3,42.73')).rejects.toThrow('look swapped');
});

test('closures that ended before yesterday are not served', async ({ campus }) => {
  await importCsv(campus, 'Name,Lat,Lng,Closures', 'Elm Hall,42.73,-75.3,2027-03-06; 2027-03-07');
  expect(await fetchBuildings(campus)).toMatchObject([{ closures: [{ from: '2027-03-07' }] }]);
});

test("the console's export imports again without changes", async ({ campus }) => {
  await importCsv(
    campus,
    'Name,Lat,Lng,Kinds,Weekly hours,Closures,Photo',
    'Elm Hall,42.73,-75.3,study; dining,Mon-Fri 8am-2am; Sat 10am-2pm,2027-07-04 Holiday,https://photos.example/elm.jpg',
  );
  const admin = await campus.signIn('admin');
  const csv = await admin(editingEndpoints(buildingContent).export, {});
  expect(await campus.import('buildings', 'buildings.csv', csv)).toMatchObject({
    unchanged: 1,
    problems: [],
  });
});

test('a campus without map.json serves an empty map', async () => {
  const campus = await campusWith({ env: { CAMPUS_DIR: await createDirectoryWithoutMap() } });
  expect(await campus.guest(getBaseMap, {})).toEqual(emptyBaseMap);
});

test("a running server serves the map command's output after a minute", async () => {
  const env = { CAMPUS_DIR: await createDirectoryWithoutMap() };
  const campus = await campusWith({ env });
  await campus.guest(getBaseMap, {});

  const xml = createOsmXml({ nodeIds: [1, 2], tags: { highway: 'footway', name: 'Elm Walk' } });
  await withFile('campus.osm', xml, ({ path }) =>
    promisify(execFile)(process.execPath, ['server/run-cli.js', 'map', path], {
      env,
    }),
  );
  campus.clock.advance(MINUTE);

  expect((await campus.guest(getBaseMap, {})).ways).toMatchObject([{ name: 'Elm Walk' }]);
});
