import { listBuildings } from '@campus/core/features/buildings/contract';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { createOsmXml, SQUARE_OUTLINE } from '../../support/map-fixtures';

const ELM_HALL_ROW = 'ELM,Elm Hall,42.7311,-75.3031';
const OAK_HALL_ROW = 'OAK,Oak Hall,42.74,-75.3';

const importTable = (campus: TestCampus, ...rows: string[]) =>
  campus.import('buildings', 'buildings.csv', ['Code,Name,Lat,Lng', ...rows].join('\n'));

/** Every building is centred on 42.731, -75.303. */
function importOsm(campus: TestCampus, ...buildings: Record<string, string>[]) {
  const ways = buildings.map((tags) => ({ nodeIds: SQUARE_OUTLINE, tags: { building: 'yes', ...tags } }));
  return campus.import('buildings', 'campus.osm', createOsmXml(...ways));
}

const fetchBuildings = async (campus: TestCampus) => (await campus.guest(listBuildings, {})).items;

test("a table updates an extract's building of the same name, which keeps its id", async ({ campus }) => {
  await importOsm(campus, { name: 'Elm hall' });
  const [original] = await fetchBuildings(campus);
  await importTable(campus, ELM_HALL_ROW);
  expect(await fetchBuildings(campus)).toMatchObject([{ id: original!.id, code: 'ELM' }]);
});

test("an extract neither duplicates nor overwrites a table's building of the same code", async ({
  campus,
}) => {
  await importTable(campus, ELM_HALL_ROW);
  await importOsm(campus, { name: 'Elm Building', ref: 'ELM' });
  expect(await fetchBuildings(campus)).toMatchObject([{ name: 'Elm Hall' }]);
});

test("a table does not remove an extract's other buildings", async ({ campus }) => {
  await importOsm(campus, { name: 'Boathouse' });
  await importTable(campus, ELM_HALL_ROW);
  expect(await fetchBuildings(campus)).toMatchObject([{ name: 'Boathouse' }, { name: 'Elm Hall' }]);
});

test('buildings of the same name a kilometre apart stay separate', async ({ campus }) => {
  await importOsm(campus, { name: 'Oak Hall' });
  await importTable(campus, OAK_HALL_ROW);
  expect(await fetchBuildings(campus)).toHaveLength(2);
});

test('a merged building stays merged when the table renames it', async ({ campus }) => {
  await importOsm(campus, { name: 'Elm Hall' });
  await importTable(campus, ELM_HALL_ROW);
  await importTable(campus, ELM_HALL_ROW.replace('Elm Hall', 'Donor Hall'));
  await importOsm(campus, { name: 'Elm Hall' });
  expect(await fetchBuildings(campus)).toMatchObject([{ name: 'Donor Hall' }]);
});

test("an invalid row leaves a merged building with the table's values", async ({ campus }) => {
  await importOsm(campus, { name: 'Elm Hall' });
  await importTable(campus, ELM_HALL_ROW, OAK_HALL_ROW);
  await importTable(campus, 'ELM,Elm Hall,north,-75.3031', OAK_HALL_ROW);
  await importOsm(campus, { name: 'Elm Hall' });
  expect(await fetchBuildings(campus)).toMatchObject([{ code: 'ELM' }, { code: 'OAK' }]);
});
