import { closest } from '@campus/core/features/map/plane';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sampleBuildings } from '../buildings/list';
import { along, distance } from './curves';
import { plot, pointOn, ringsOf } from './footprints';
import type { Point } from './ground';
import { grounds } from './grounds';
import { withJunctions } from './junctions';
import { type Drawn, osmFile } from './osm-file';
import { paths } from './paths';
import { roads } from './roads';
import { scatter, town } from './town';

const spotsOn = (ways: Drawn[]): Point[] =>
  ways.flatMap(({ lines }) => lines.flatMap((points) => along(points, 3))).map(({ center }) => center);

/** A path from each building's door to the nearest way. */
function doorPaths(ways: Drawn[]): Drawn {
  const spots = spotsOn(ways.filter(({ tags }) => tags.highway !== 'steps'));
  const lines = sampleBuildings.map(({ site }) => {
    const hollow = ringsOf(site).length > 1;
    const porch = pointOn(site, [0, -site.depth / 2 - 2]);
    const door = pointOn(site, [0, hollow ? -site.depth / 2 : 0]);
    return [
      door,
      porch,
      closest(spots, (spot) => distance(spot, pointOn(site, [0, -site.depth / 2 - 10]))) ?? porch,
    ];
  });
  return { tags: { highway: 'footway' }, lines };
}

function plantTrees(ways: Drawn[]): Point[] {
  const spots = spotsOn([...ways, ...grounds.filter(({ tags }) => tags.waterway)]);
  const keptClear = [
    ...sampleBuildings.map(({ site }) =>
      plot('bar', ...site.center, site.width + 10, site.depth + 10, site.turn),
    ),
    ...grounds.filter(({ tags }) => !tags.landuse && !tags.waterway).flatMap(({ lines }) => lines),
  ].map((ring) => ({ type: 'Polygon' as const, coordinates: [ring.map((point) => [...point])] }));
  return ways
    .flatMap(({ lines }) => lines.flatMap((points) => along(points, 19)))
    .flatMap((spot, index) =>
      [-1, 1].map((side) => pointOn(spot, [0, side * (10 + scatter(index + side / 3) * 7)])),
    )
    .filter((tree, index) => scatter(index) > 0.55 && distance(tree, [0, 0]) < 660)
    .filter((tree) => spots.every((spot) => distance(spot, tree) > 9))
    .filter((tree) => !keptClear.some((area) => booleanPointInPolygon([...tree], area)));
}

/** The made-up campus, as an OpenStreetMap extract of it would be. */
export function campusOsm(): string {
  const network = [
    ...Object.entries(roads).map(([name, points]) => ({
      tags: { highway: 'tertiary', name },
      lines: [points],
    })),
    ...paths,
  ];
  const ways = [...network, doorPaths(network)];
  const buildings = sampleBuildings.map(({ name, code, site }): Drawn => {
    const [outline = [], ...holes] = ringsOf(site);
    return { tags: { building: 'university', name, ref: code }, lines: [outline], holes };
  });
  const all = [...grounds, ...town, ...ways, ...buildings];
  const isWay = ({ tags }: Drawn): boolean => !!tags.highway && !tags.area;
  return osmFile(
    [...all.filter((drawn) => !isWay(drawn)), ...withJunctions(all.filter(isWay))],
    plantTrees(ways),
  );
}
