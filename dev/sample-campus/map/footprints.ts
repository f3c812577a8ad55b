import type { Footprint, SampleBuilding } from '../buildings/list';
import { line } from './curves';
import { type Point, turned } from './ground';

export type Site = SampleBuilding['site'];

function arc([x, y]: Point, radii: Point, from = 0, to = 360, squareness = 1): Point[] {
  const bulge = (value: number): number => Math.sign(value) * Math.abs(value) ** squareness;
  return Array.from({ length: Math.min(36, (to - from) / 10 + 1) }, (_, step) => {
    const [cos, sin] = turned([1, 0], from + step * 10);
    return [x + radii[0] * bulge(cos), y + radii[1] * bulge(sin)];
  });
}

// Each is drawn in a box from -5 to 5, with its door at the bottom. Later rings are holes.
const outlines: Record<Footprint, Point[][]> = {
  bar: [line('-5,-5 5,-5 5,5 -5,5')],
  L: [line('-5,-5 -1,-5 -1,-1 5,-1 5,5 -5,5')],
  T: [line('-5,-4 -1.5,-4 -1.5,-5 1.5,-5 1.5,-4 5,-4 5,1 2.5,1 2.5,5 -2.5,5 -2.5,1 -5,1')],
  U: [line('-5,-5 -2.5,-5 -2.5,0 2.5,0 2.5,-5 5,-5 5,5 -5,5')],
  H: [line('-5,-5 -2.5,-5 -2.5,-2 2.5,-2 2.5,-5 5,-5 5,5 2.5,5 2.5,2.5 -2.5,2.5 -2.5,5 -5,5')],
  E: [line('-5,-5 -3,-5 -3,-1 -1,-1 -1,-3.5 1,-3.5 1,-1 3,-1 3,-5 5,-5 5,5 -5,5')],
  cross: [line('-2.5,-5 2.5,-5 2.5,-1 5,-1 5,3 2.5,3 2.5,5 -2.5,5 -2.5,3 -5,3 -5,-1 -2.5,-1')],
  court: [line('-5,-5 5,-5 5,5 -5,5'), line('-2.4,-2 2.4,-2 2.4,2 -2.4,2')],
  apse: [[...arc([0, -1.5], [2.6, 3.5], 180, 360), ...line('5,-1.5 5,3 2,3 2,5 -5,5 -5,-1.5')]],
  wedge: [line('-5,-2 1,-5 5,-4 4.2,5 -5,4')],
  oval: [arc([0, 0], [5, 5], 0, 360, 0.8)],
  bowl: [arc([0, 0], [5, 5], 0, 360, 0.7), arc([0, 0], [4.2, 3.5], 0, 360, 0.7)],
};

export function pointOn({ center, turn }: Pick<Site, 'center' | 'turn'>, offset: Point): Point {
  const [x, y] = turned(offset, turn);
  return [center[0] + x, center[1] + y];
}

export function ringsOf(site: Site): Point[][] {
  return outlines[site.footprint].map((ring) =>
    [...ring, ...ring.slice(0, 1)].map(([x, y]) =>
      pointOn(site, [(x * site.width) / 10, (y * site.depth) / 10]),
    ),
  );
}

export function plot(
  footprint: Footprint,
  x: number,
  y: number,
  width: number,
  depth: number,
  turn = 0,
): Point[] {
  return ringsOf({ footprint, center: [x, y], width, depth, turn })[0] ?? [];
}
