import { BUILDING_ZOOM, type Camera, cameraAround, project } from '@campus/core/features/map/camera';
import { layOutLabels } from '@campus/core/features/map/label-layout';
import { mapColors } from '@campus/core/features/map/map-colors';
import { baseMapShapes, baseMapSource, mapStyle } from '@campus/core/features/map/map-style';
import { createOverlaySource } from '@campus/core/features/map/overlay-style';
import { listStreetAnchors } from '@campus/core/features/map/street-labels';
import type { Position } from '@campus/core/geo';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createClusterIndex, listVisiblePoints } from '../../../app/src/features/map/view/cluster-buildings';
import { createBuilding, createMap, createWay, type Offset, toPosition } from '../../support/map-fixtures';

const viewport = { width: 400, height: 800, covered: { top: 100, bottom: 300, left: 0 } };
const createCamera = (zoom: number) => ({ center: toPosition([0, 0]), zoom });

function toScreenPoint(position: Position, { center, zoom }: Camera) {
  const [point, origin] = [project(position, zoom), project(center, zoom)];
  return { x: point.x - origin.x + viewport.width / 2, y: point.y - origin.y + viewport.height / 2 };
}

describe('cameraAround', () => {
  test('centres one position between the header and the sheet', () => {
    const position = { lat: 42.73, lng: -75.3 };
    const point = toScreenPoint(position, cameraAround([position], viewport));
    expect(point).toEqual({ x: expect.closeTo(200), y: expect.closeTo(300) });
  });

  test('leaves every position uncovered', () => {
    const anyPosition = fc.tuple(fc.nat(3000), fc.nat(3000)).map(toPosition);
    fc.assert(
      fc.property(fc.array(anyPosition, { minLength: 1 }), (positions) => {
        const camera = cameraAround(positions, viewport);
        const points = positions.map((position) => toScreenPoint(position, camera));
        expect(points.filter(({ x, y }) => x < 0 || x > 400 || y < 100 || y > 500)).toEqual([]);
      }),
    );
  });
});

describe('two buildings 50 metres apart', () => {
  const index = createClusterIndex([
    createBuilding({ name: 'East Hall', ...toPosition([50, 0]) }),
    createBuilding({ name: 'West Hall', ...toPosition([0, 0]) }),
  ]);

  test('form one cluster when zoomed out', () => {
    expect(listVisiblePoints(index, createCamera(13), viewport)).toMatchObject({
      buildings: [],
      clusters: [{ count: 2 }],
    });
  });

  test('are separate when zoomed in', () => {
    expect(listVisiblePoints(index, createCamera(BUILDING_ZOOM), viewport).buildings).toHaveLength(2);
  });
});

describe('layOutLabels', () => {
  const createPin = (label: string, offset: Offset, selected = false) => ({
    id: label,
    label,
    selected,
    position: toPosition(offset),
  });
  const streetAnchors = listStreetAnchors(createMap(createWay('200,0 -200,0', { name: 'Elm Walk' })));

  test('hides the later of two overlapping labels', () => {
    const pins = [createPin('West Hall', [0, 0]), createPin('East Hall', [40, 0])];
    expect([...layOutLabels(pins, [], createCamera(16), viewport).labelledPinIds]).toEqual(['West Hall']);
  });

  test('gives priority to the selected pin', () => {
    const pins = [createPin('West Hall', [0, 0]), createPin('East Hall', [40, 0], true)];
    expect([...layOutLabels(pins, [], createCamera(16), viewport).labelledPinIds]).toEqual(['East Hall']);
  });

  test('labels a westbound street once, upright', () => {
    const { streets } = layOutLabels([], streetAnchors, createCamera(16), viewport);
    expect(streets).toMatchObject([{ name: 'Elm Walk', rotation: 0 }]);
  });

  test('labels no street when zoomed out', () => {
    expect(layOutLabels([], streetAnchors, createCamera(13), viewport).streets).toEqual([]);
  });
});

describe('the map style', () => {
  const baseSource = baseMapSource(baseMapShapes(createMap(createWay('0,0 100,0'))), mapColors(false));
  const style = mapStyle('white', [baseSource, createOverlaySource([], 'white')]);

  test("is valid under MapLibre's specification", () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  test('references no tiles, glyphs or sprites', () => {
    expect(JSON.stringify(style)).not.toMatch(/https?:|"(url|tiles|glyphs|sprite|symbol)"/);
  });
});
