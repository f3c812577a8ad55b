import type { BuildingFields } from '@campus/core/features/buildings/content';
import type { BuildingKind } from '@campus/core/features/buildings/contract';
import { parseHours } from '@campus/core/features/buildings/parse-hours';
import { positionAt } from '@campus/core/features/map/packed-line';
import { centerOfMass } from '@turf/center-of-mass';
import type { SourceRecord } from '../../imports/content-import';
import type { Reading } from '../../imports/reading';
import { list } from '../../imports/table/cells';
import { isBuilding, kindByTags, type TagRules } from '../map/osm-kinds';
import { type OsmFeature, readOsm, type Tags } from '../map/read-osm';

const kindRules: TagRules<BuildingKind> = [
  ['dining', { amenity: 'restaurant cafe fast_food food_court canteen' }],
  ['library', { amenity: 'library', building: 'library' }],
  ['parking', { amenity: 'parking', building: 'parking' }],
  ['health', { amenity: 'clinic hospital doctors pharmacy', building: 'hospital' }],
  ['athletics', { leisure: 'stadium sports_centre fitness_centre', building: 'stadium sports_hall' }],
  ['housing', { building: 'dormitory apartments residential' }],
];

const wheelchairNotes = new Map([
  ['yes', 'Wheelchair accessible.'],
  ['limited', 'Partly wheelchair accessible.'],
  ['no', 'Not wheelchair accessible.'],
]);

/** A building can also be a single node, or an open line where the extract's edge cuts its outline. */
function findCenter({ polygons, lines, point }: OsmFeature): number[] | undefined {
  if (polygons.length > 0)
    return centerOfMass({ type: 'MultiPolygon', coordinates: polygons }).geometry.coordinates;
  if (lines.length > 0)
    return centerOfMass({ type: 'MultiLineString', coordinates: lines }).geometry.coordinates;
  return point;
}

function createFields(tags: Tags, name: string, center: number[]): BuildingFields {
  const code = [tags.ref, tags.short_name].find((text) => /^[\p{Lu}\d-]{1,10}$/u.test(text ?? '')) ?? '';
  const otherNames = [tags.short_name, tags.alt_name, tags.loc_name, tags.official_name, tags.old_name];
  const kind = kindByTags(kindRules, tags);
  return {
    name,
    code,
    ...positionAt(center.map((degrees) => Number(degrees.toFixed(6)))),
    aliases: [...new Set(list(otherNames.join(';')))].filter((alias) => alias !== name && alias !== code),
    kinds: kind ? [kind] : [],
    address: tags['addr:street'] ? `${tags['addr:housenumber'] ?? ''} ${tags['addr:street']}`.trim() : '',
    hours: tags.opening_hours ?? '',
    weeklyHours: parseHours(tags.opening_hours ?? '') ?? [],
    closures: [],
    departments: [],
    accessibility: tags['wheelchair:description'] ?? wheelchairNotes.get(tags.wheelchair ?? '') ?? '',
  };
}

/** The named buildings of an OpenStreetMap extract. */
export async function* readOsmBuildings({ file }: Reading): AsyncIterable<SourceRecord<BuildingFields>> {
  const features = await readOsm(file);
  const buildings = features.filter(({ tags }) => isBuilding(tags) || tags.leisure === 'stadium');
  const buildingNames = new Set(buildings.map(({ tags }) => tags.name));
  // The halls of a quadrangle are often mapped as named parts of one building.
  const parts = features.filter(({ tags }) => tags['building:part'] && !buildingNames.has(tags.name));

  for (const feature of [...buildings, ...parts]) {
    const { id, tags } = feature;
    if (!tags.name) continue;
    const center = findCenter(feature);
    if (center) yield { key: id, fields: createFields(tags, tags.name, center) };
  }
}
