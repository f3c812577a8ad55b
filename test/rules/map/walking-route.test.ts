import { type BaseMap, emptyBaseMap } from '@campus/core/features/map/contract';
import { formatDistance } from '@campus/core/features/map/format-distance';
import { createInstructions } from '@campus/core/features/map/route-instructions';
import { estimateWalk, findRoute } from '@campus/core/features/map/walking-route';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createMap, createWay, type Offset, toPosition } from '../../support/map-fixtures';

function tryRoute(map: BaseMap, from: Offset, to: Offset, avoidSteps = false) {
  return findRoute(map, toPosition(from), toPosition(to), { avoidSteps });
}

function getRoute(...parameters: Parameters<typeof tryRoute>) {
  const route = tryRoute(...parameters);
  if (typeof route === 'string') throw new Error(`Expected a route, but findRoute returned "${route}".`);
  return route;
}

const corner = createMap(createWay('0,0 400,0 400,300'));
const hill = createMap(
  createWay('0,0 200,0'),
  createWay('200,0 300,0', { kind: 'steps' }),
  createWay('200,0 200,100 300,100 300,0'),
  createWay('300,0 500,0'),
);

describe('findRoute', () => {
  test('follows the path, at 80 metres a minute', () => {
    expect(getRoute(corner, [0, 0], [400, 300])).toMatchObject({ metres: 700, minutes: 9 });
  });

  test('joins a segment between its ends', () => {
    expect(getRoute(corner, [100, 10], [200, 10]).metres).toBe(120);
  });

  test('takes steps by default', () => {
    expect(getRoute(hill, [0, 0], [500, 0])).toMatchObject({ metres: 500, hasSteps: true });
  });

  test('takes the detour with avoidSteps', () => {
    expect(getRoute(hill, [0, 0], [500, 0], true)).toMatchObject({ metres: 700, hasSteps: false });
  });

  test('returns no-path with avoidSteps if steps are the only way', () => {
    const map = createMap(
      createWay('0,0 200,0'),
      createWay('200,0 300,0', { kind: 'steps' }),
      createWay('300,0 500,0'),
    );
    expect(tryRoute(map, [0, 0], [500, 0], true)).toBe('no-path');
  });

  test('ignores ways that are not walkable', () => {
    const map = createMap(...corner.ways, createWay('0,0 400,300', { walkable: false }));
    expect(getRoute(map, [0, 0], [400, 300]).metres).toBe(700);
  });

  test('does not join a bridge to the path that it crosses', () => {
    const map = createMap(createWay('-400,0 400,0'), createWay('0,-400 0,400'));
    expect(tryRoute(map, [-400, 0], [0, 400])).toBe('no-path');
  });

  test('does not start on a short disconnected path', () => {
    const map = createMap(...corner.ways, createWay('0,50 10,50'));
    expect(getRoute(map, [0, 50], [400, 0]).metres).toBe(450);
  });

  test('returns off-map for a start 2 km from every path', () => {
    expect(tryRoute(corner, [-2000, 0], [400, 0])).toBe('off-map');
  });

  test('has no length if the start is the destination', () => {
    expect(getRoute(corner, [100, 30], [100, 30]).minutes).toBe(0);
  });
});

describe('on a grid of paths', () => {
  const coordinates = [0, 100, 200, 300];
  const grid = createMap(
    ...coordinates.map((north) => createWay(coordinates.map((east) => `${east},${north}`).join(' '))),
    ...coordinates.map((east) => createWay(coordinates.map((north) => `${east},${north}`).join(' '))),
  );
  const junction = fc.tuple(fc.constantFrom(...coordinates), fc.constantFrom(...coordinates));
  const anyOffset = fc.tuple(fc.nat(300), fc.nat(300));

  test('a route between junctions has the Manhattan distance', () => {
    fc.assert(
      fc.property(junction, junction, (from, to) => {
        expect(getRoute(grid, from, to).metres).toBe(Math.abs(from[0] - to[0]) + Math.abs(from[1] - to[1]));
      }),
    );
  });

  test('a route is independent of earlier searches on the cached graph', () => {
    fc.assert(
      fc.property(anyOffset, anyOffset, (from, to) => {
        const uncachedGrid = { ...grid };
        expect(getRoute(grid, from, to).metres).toBe(getRoute(uncachedGrid, from, to).metres);
      }),
    );
  });
});

describe('estimateWalk without a route', () => {
  test('adds 30% to a short straight line', () => {
    expect(estimateWalk(emptyBaseMap, toPosition([0, 0]), toPosition([500, 0]))).toEqual({
      metres: 650,
      minutes: 9,
    });
  });

  test('returns undefined for 2 km', () => {
    expect(estimateWalk(emptyBaseMap, toPosition([0, 0]), toPosition([2000, 0]))).toBeUndefined();
  });
});

describe('createInstructions', () => {
  test('names the street and the building at a turn', () => {
    const map = createMap(createWay('0,0 400,0'), createWay('400,0 400,300', { name: 'Elm Walk' }));
    const landmarks = [{ name: 'Hale Hall', ...toPosition([420, 0]) }];
    const texts = createInstructions(getRoute(map, [0, 0], [400, 300]), landmarks).map(({ text }) => text);
    expect(texts).toEqual(['Head east', 'Turn left at Hale Hall onto Elm Walk']);
  });

  test('mentions steps', () => {
    const texts = createInstructions(getRoute(hill, [0, 0], [500, 0]), []).map(({ text }) => text);
    expect(texts).toEqual(['Head east', 'Continue and take the steps', 'Continue straight']);
  });
});

test.each([
  [100, 'en-US', '330 ft'],
  [800, 'en-US', '0.5 mi'],
  [104, 'en-CA', '100 m'],
  [1250, 'de-DE', '1,3 km'],
])('%d metres are formatted in %s as %s', (metres, locale, expected) => {
  expect(formatDistance(metres, locale)).toBe(expected);
});
