import type { Building } from '@campus/core/features/buildings/contract';
import { type BaseMap, emptyBaseMap, type Way } from '@campus/core/features/map/contract';
import { lngLatOf, packLine } from '@campus/core/features/map/packed-line';

const METRES_PER_DEGREE = 111_195;

/** Metres east and north of a point on the equator. */
export type Offset = [east: number, north: number];

export function toPosition([east, north]: Offset) {
  return { lat: north / METRES_PER_DEGREE, lng: 10 + east / METRES_PER_DEGREE };
}

/** `points` lists offsets as in "0,0 100,0". */
export function createWay(points: string, overrides: Partial<Way> = {}): Way {
  const offsets = points.split(' ').map((point) => point.split(',').map(Number) as Offset);
  return {
    kind: 'path',
    walkable: true,
    line: packLine(offsets.map(toPosition).map(lngLatOf)),
    ...overrides,
  };
}

export const createMap = (...ways: Way[]): BaseMap => ({ ...emptyBaseMap, ways });

export function createBuilding(fields: Partial<Building>): Building {
  return {
    id: fields.name ?? 'building',
    name: 'Hale Hall',
    code: '',
    ...toPosition([0, 0]),
    aliases: [],
    kinds: [],
    address: '',
    hours: '',
    weeklyHours: [],
    closures: [],
    departments: [],
    accessibility: '',
    ...fields,
  };
}

interface OsmWay {
  /** Nodes 1 to 4 are the corners of a square. */
  nodeIds: number[];
  tags: Record<string, string>;
}

export const SQUARE_OUTLINE = [1, 2, 3, 4, 1];

export function createOsmXml(...ways: OsmWay[]) {
  const wayElements = ways.map(({ nodeIds, tags }, index) => {
    const nodes = nodeIds.map((id) => `<nd ref="${id}"/>`);
    const tagElements = Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`);
    return `<way id="${100 + index}">${[...nodes, ...tagElements].join('')}</way>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6">
  <node id="1" lat="42.730" lon="-75.304"/>
  <node id="2" lat="42.730" lon="-75.302"/>
  <node id="3" lat="42.732" lon="-75.302"/>
  <node id="4" lat="42.732" lon="-75.304"/>
  ${wayElements.join('\n')}
</osm>`;
}
