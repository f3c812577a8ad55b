import { pairs } from '@campus/core/features/map/plane';
import type { Point } from './ground';

const STEPS_PER_BEND = 6;

/** Reads "0,0 10,5". */
export function line(points: string): Point[] {
  return points.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return [x, y];
  });
}

/** A Catmull-Rom curve through the points. It is a loop if it ends where it starts. */
export function curve(points: string): Point[] {
  const knots = line(points);
  const last = knots.length - 1;
  const closed = String(knots[0]) === String(knots[last]);
  const knot = (index: number): Point =>
    knots[closed ? (index + last) % last : Math.min(last, Math.max(0, index))] ?? [0, 0];

  return Array.from({ length: last * STEPS_PER_BEND + 1 }, (_, step) => {
    const [bend, t] = [Math.floor(step / STEPS_PER_BEND), (step % STEPS_PER_BEND) / STEPS_PER_BEND];
    const along = (axis: 0 | 1): number => {
      const [a = 0, b = 0, c = 0, d = 0] = [-1, 0, 1, 2].map((offset) => knot(bend + offset)[axis]);
      return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
    };
    return [along(0), along(1)];
  });
}

export const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

export const between = (a: Point, b: Point, share: number): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** Evenly spaced spots on a line, each with the line's direction there. */
export function along(points: Point[], spacing: number): { center: Point; turn: number }[] {
  const spots = [];
  let next = spacing / 2;
  for (const [a, b] of pairs(points)) {
    const turn = (Math.atan2(b[1] - a[1], b[0] - a[0]) * 180) / Math.PI;
    for (; next < distance(a, b); next += spacing)
      spots.push({ center: between(a, b, next / distance(a, b)), turn });
    next -= distance(a, b);
  }
  return spots;
}
