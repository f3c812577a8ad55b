import { buildingImport } from '@campus/server/features/buildings/import-buildings';
import { ImportRefused } from '@campus/server/imports/reading';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createOsmXml, SQUARE_OUTLINE } from '../../support/map-fixtures';
import { preview } from '../../support/preview';

const readCsv = (...lines: string[]) => preview(buildingImport, 'buildings.csv', lines.join('\n'));
const readOsm = (xml: string) => preview(buildingImport, 'campus.osm', xml);
const readCell = (header: string, cell: string) =>
  readCsv(`Name,Lat,Lng,${header}`, `Hale Hall,42.73,-75.3,"${cell}"`);

describe('a table', () => {
  test("is read under a facilities system's headers", async () => {
    const { records } = await readCsv(
      'BLDG_USAGE,NAME,BLDG_CODE,LAT,LONG',
      'Housing,Elm House,ELM,42.73,-75.3',
    );
    expect(records).toMatchObject([
      { name: 'Elm House', code: 'ELM', kinds: ['housing'], lat: 42.73, lng: -75.3 },
    ]);
  });

  test('is read with semicolons and decimal commas', async () => {
    const { records } = await readCsv('Name;Latitude;Longitude', 'Hale Hall;42,731;-75,305');
    expect(records).toMatchObject([{ lat: 42.731, lng: -75.305 }]);
  });

  test('keeps hours that are free text', async () => {
    const { records } = await readCell('Hours', 'By appointment');
    expect(records).toMatchObject([{ hours: 'By appointment', weeklyHours: [] }]);
  });

  test('derives weekly hours from an unambiguous Hours cell', async () => {
    const { records } = await readCell('Hours', 'Fri 10pm-3am');
    expect(records).toMatchObject([{ weeklyHours: [{ weekday: 5, opens: '22:00', closes: '03:00' }] }]);
  });

  test('reports an invalid Weekly hours cell with its line and an example', async () => {
    const { problems } = await readCell('Weekly hours', 'Mon 9-5');
    expect(problems).toMatchObject([{ line: 2, cause: expect.stringContaining('Mon-Fri 08:00-22:00') }]);
  });

  test('has closures of one day and of several days', async () => {
    const { records } = await readCell('Closures', '2027-07-04; 2027-12-24 to 2027-12-31 Winter break');
    expect(records[0]).toHaveProperty('closures', [
      { from: '2027-07-04', to: '2027-07-04', reason: '' },
      { from: '2027-12-24', to: '2027-12-31', reason: 'Winter break' },
    ]);
  });

  test('has closures with month names', async () => {
    const { records } = await readCell('Closures', 'Dec 24, 2027 - 2 January 2028: Winter break');
    expect(records).toMatchObject([
      { closures: [{ from: '2027-12-24', to: '2028-01-02', reason: 'Winter break' }] },
    ]);
  });

  test('reports a position of 0, 0', async () => {
    const { problems } = await readCsv('Name,Lat,Lng', 'Hale Hall,0,0');
    expect(problems).toMatchObject([{ line: 2, cause: expect.stringContaining('0, 0') }]);
  });

  test('is refused if latitude and longitude are swapped', async () => {
    await expect(readCsv('Name,Lat,Lng', 'Hale Hall,-123.2,49.2')).rejects.toThrow('look swapped');
  });

  test('reports a single swapped row', async () => {
    const { problems } = await readCsv('Name,Lat,Lng', 'A,49.2,-123.2', 'B,49.3,-123.2', 'C,-123.2,49.2');
    expect(problems).toMatchObject([{ line: 4, cause: 'Latitude and longitude look swapped.' }]);
  });

  test('is refused above 20,000 buildings', async () => {
    const rows = Array.from({ length: 20_001 }, (_, index) => `Hall ${index},42.73,-75.3`);
    await expect(readCsv('Name,Lat,Lng', ...rows)).rejects.toThrow('limit of 20,000 buildings');
  });
});

describe('an OpenStreetMap extract', () => {
  test('yields a named building at the centre of its outline', async () => {
    const tags = { building: 'yes', name: 'Arts &amp; Letters' };
    const { records } = await readOsm(createOsmXml({ nodeIds: SQUARE_OUTLINE, tags }));
    expect(records).toMatchObject([{ name: 'Arts & Letters', lat: 42.731, lng: -75.303 }]);
  });

  test.each([
    [{ ref: 'LIB' }, { code: 'LIB' }],
    [{ alt_name: 'Stacks;Main' }, { aliases: ['Stacks', 'Main'] }],
    [{ amenity: 'library' }, { kinds: ['library'] }],
    [{ wheelchair: 'yes' }, { accessibility: 'Wheelchair accessible.' }],
    [{ opening_hours: 'Mo 08:00-17:00' }, { weeklyHours: [{ weekday: 1, opens: '08:00', closes: '17:00' }] }],
  ])('converts the tag %o', async (tag, expected) => {
    const tags = { building: 'yes', name: 'Library', ...tag };
    const { records } = await readOsm(createOsmXml({ nodeIds: SQUARE_OUTLINE, tags }));
    expect(records).toMatchObject([expected]);
  });

  test("yields a building whose outline is cut by the extract's edge", async () => {
    const { records } = await readOsm(
      createOsmXml({ nodeIds: [1, 2], tags: { building: 'yes', name: 'Edge Hall' } }),
    );
    expect(records).toMatchObject([{ name: 'Edge Hall', lat: 42.73, lng: -75.303 }]);
  });

  test('yields a building part only if it has a name of its own', async () => {
    const xml = createOsmXml(
      { nodeIds: SQUARE_OUTLINE, tags: { building: 'yes', name: 'Main Quad' } },
      { nodeIds: [1, 2, 3, 1], tags: { 'building:part': 'yes', name: 'Main Quad' } },
      { nodeIds: [1, 3, 4, 1], tags: { 'building:part': 'church', name: 'Chapel' } },
    );
    expect((await readOsm(xml)).records).toMatchObject([{ name: 'Main Quad' }, { name: 'Chapel' }]);
  });

  test('omits buildings without a name', async () => {
    const { records } = await readOsm(createOsmXml({ nodeIds: SQUARE_OUTLINE, tags: { building: 'yes' } }));
    expect(records).toEqual([]);
  });

  test('is either read or refused after arbitrary corruption', async () => {
    const xml = createOsmXml({ nodeIds: SQUARE_OUTLINE, tags: { building: 'yes', name: 'Library' } });
    await fc.assert(
      fc.asyncProperty(fc.nat(xml.length), fc.nat(20), fc.string(), async (start, length, replacement) => {
        const corrupted = xml.slice(0, start) + replacement + xml.slice(start + length);
        await readOsm(corrupted).catch((error) => expect(error).toBeInstanceOf(ImportRefused));
      }),
    );
  });
});
