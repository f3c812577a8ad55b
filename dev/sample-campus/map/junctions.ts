import { pairs } from '@campus/core/features/map/plane';
import { between, distance } from './curves';
import type { Point } from './ground';
import type { Drawn } from './osm-file';

/** A path that stops this close to another is meant to meet it. */
const NEAR_MISS_M = 2.5;

type Segment = [Point, Point];

function crossing([a, b]: Segment, [c, d]: Segment): Point | undefined {
  const cross = (p: Point, q: Point, r: Point, s: Point): number =>
    (q[0] - p[0]) * (s[1] - r[1]) - (q[1] - p[1]) * (s[0] - r[0]);
  const [first, second] = [cross(a, c, c, d) / cross(a, b, c, d), cross(a, c, a, b) / cross(a, b, c, d)];
  const within = (share: number, length: number): boolean =>
    Math.abs(share - 0.5) <= 0.5 + NEAR_MISS_M / length;
  return within(first, distance(a, b)) && within(second, distance(c, d)) ? between(a, b, first) : undefined;
}

/** Gives ways a shared point wherever they cross, as a mapper would. */
export function withJunctions(ways: Drawn[]): Drawn[] {
  const lines = ways.flatMap(({ tags, lines }) =>
    lines.map((points) => ({ tags, segments: pairs(points).map((ends) => ({ ends, points: [...ends] })) })),
  );
  for (const [index, { segments }] of lines.entries()) {
    for (const other of lines.slice(index + 1).flatMap((later) => later.segments)) {
      for (const segment of segments) {
        const point = crossing(segment.ends, other.ends);
        if (point) for (const { points } of [segment, other]) points.push(point);
      }
    }
  }
  return lines.map(({ tags, segments }) => ({
    tags,
    lines: [
      segments.flatMap(({ ends: [start], points }) =>
        points.sort((a, b) => distance(start, a) - distance(start, b)),
      ),
    ],
  }));
}
