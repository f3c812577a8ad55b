import type { AreaKind, WayKind } from '@campus/core/features/map/contract';
import type { Tags } from './read-osm';

/** The first rule with a tag whose value is listed decides. */
export type TagRules<Kind> = [Kind, Record<string, string>][];

const areaRules: TagRules<AreaKind> = [
  [
    'water',
    {
      natural: 'water',
      waterway: 'riverbank',
      landuse: 'reservoir basin',
      leisure: 'swimming_pool',
      amenity: 'fountain',
    },
  ],
  ['pitch', { leisure: 'pitch' }],
  ['track', { leisure: 'track' }],
  ['parking', { amenity: 'parking' }],
  ['plaza', { highway: 'pedestrian footway', place: 'square' }],
  ['wood', { natural: 'wood scrub', landuse: 'forest orchard' }],
  [
    'grass',
    {
      landuse: 'grass meadow recreation_ground village_green cemetery landscaping',
      leisure: 'park garden common golf_course playground',
      natural: 'grassland heath wetland',
    },
  ],
];

const wayRules: TagRules<WayKind> = [
  ['stream', { waterway: 'river stream canal' }],
  ['steps', { highway: 'steps' }],
  ['passage', { highway: 'corridor' }],
  ['path', { highway: 'footway path pedestrian cycleway bridleway track' }],
  ['lane', { highway: 'service living_street busway' }],
  ['road', { highway: 'motorway trunk primary secondary tertiary residential unclassified' }],
  ['road', { highway: 'motorway_link trunk_link primary_link secondary_link tertiary_link' }],
];

const isOneOf = (value: string | undefined, values: string): boolean =>
  values.split(' ').includes(value ?? '');

export function kindByTags<Kind>(rules: TagRules<Kind>, tags: Tags): Kind | undefined {
  return rules.find(([, rule]) =>
    Object.entries(rule).some(([key, values]) => isOneOf(tags[key], values)),
  )?.[0];
}

export const isBuilding = ({ building }: Tags): boolean => !!building && building !== 'no';

export function areaKind(tags: Tags): AreaKind | undefined {
  if (tags.location === 'underground' || tags.parking === 'underground') return undefined;
  return isBuilding(tags) ? 'building' : kindByTags(areaRules, tags);
}

export function wayKind(tags: Tags): WayKind | undefined {
  return tags.waterway && tags.tunnel ? undefined : kindByTags(wayRules, tags);
}

export function isWalkable({ highway, foot, access }: Tags): boolean {
  if (!highway) return false;
  if (foot) return !isOneOf(foot, 'no private use_sidepath');
  return !isOneOf(access, 'no private') && !/^(motorway|trunk)/.test(highway);
}
