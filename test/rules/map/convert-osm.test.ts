import { packLine, unpackLine } from '@campus/core/features/map/packed-line';
import { convertOsm } from '@campus/server/features/map/convert-osm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withFile } from '../../../dev/import-text';
import { createOsmXml, SQUARE_OUTLINE } from '../../support/map-fixtures';

const convertXml = (xml: string) => withFile('campus.osm', xml, convertOsm);
const footwayXml = createOsmXml({ nodeIds: [1, 2], tags: { highway: 'footway' } });

test.each([
  [{ building: 'university' }, 'building'],
  [{ leisure: 'park' }, 'grass'],
  [{ natural: 'water' }, 'water'],
])('an outline tagged %o becomes a %s area', async (tags, kind) => {
  const { areas } = await convertXml(createOsmXml({ nodeIds: SQUARE_OUTLINE, tags }));
  expect(areas).toMatchObject([{ kind }]);
});

test.each([
  [{ highway: 'footway' }, { kind: 'path', walkable: true }],
  [{ highway: 'steps' }, { kind: 'steps', walkable: true }],
  [{ highway: 'motorway' }, { kind: 'road', walkable: false }],
  [
    { highway: 'cycleway', foot: 'no' },
    { kind: 'path', walkable: false },
  ],
  [
    { highway: 'service', access: 'private' },
    { kind: 'lane', walkable: false },
  ],
  [
    { highway: 'service', access: 'private', foot: 'yes' },
    { kind: 'lane', walkable: true },
  ],
  [{ waterway: 'stream' }, { kind: 'stream', walkable: false }],
])('a line tagged %o becomes %o', async (tags, expected) => {
  const { ways } = await convertXml(createOsmXml({ nodeIds: [1, 2], tags }));
  expect(ways).toMatchObject([expected]);
});

test('a closed footway stays a path', async () => {
  const map = await convertXml(createOsmXml({ nodeIds: SQUARE_OUTLINE, tags: { highway: 'footway' } }));
  expect(map).toMatchObject({ areas: [], ways: [{ kind: 'path' }] });
});

test('a way keeps the nodes that are inside the extract', async () => {
  const { ways } = await convertXml(createOsmXml({ nodeIds: [1, 2, 999], tags: { highway: 'footway' } }));
  expect(unpackLine(ways[0]!.line)).toHaveLength(2);
});

test("the map carries OpenStreetMap's attribution", async () => {
  expect((await convertXml(footwayXml)).attribution?.text).toBe('© OpenStreetMap contributors');
});

test.each([
  ['a truncated download', footwayXml.slice(0, -20), 'is cut short'],
  ['an HTML page', '<html><body>Too many nodes</body></html>', 'is not an OpenStreetMap extract'],
  ['an empty area', createOsmXml(), 'has no buildings, paths or roads'],
])('%s is refused', async (_description, xml, expectedMessage) => {
  await expect(convertXml(xml)).rejects.toThrow(expectedMessage);
});

test('packing preserves coordinates with six decimals', () => {
  const degrees = fc.integer({ min: -90e6, max: 90e6 }).map((units) => units / 1e6);
  fc.assert(
    fc.property(fc.array(fc.tuple(degrees, degrees)), (points) => {
      expect(unpackLine(packLine(points))).toEqual(points);
    }),
  );
});
