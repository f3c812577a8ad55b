import type { Position } from '../../geo';

export const METRES_PER_DEGREE = 111_195;

/** Metres east and north from one position to another. A campus is small enough to be flat. */
function offset(from: Position, to: Position): { east: number; north: number } {
  return {
    east: (to.lng - from.lng) * METRES_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180),
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

/** Degrees clockwise from north, from -180 to 180. */
export function bearing(from: Position, to: Position): number {
  const { east, north } = offset(from, to);
  return (Math.atan2(east, north) * 180) / Math.PI;
}

/** The point of a segment that is closest to a position. */
export function closestOnSegment(
  position: Position,
  a: Position,
  b: Position,
): { at: Position; metres: number } {
  const [start, end] = [offset(position, a), offset(position, b)];
  const [east, north] = [end.east - start.east, end.north - start.north];
  const unclamped = -(start.east * east + start.north * north) / (east ** 2 + north ** 2 || 1);
  const share = Math.max(0, Math.min(1, unclamped));
  return {
    at: { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share },
    metres: Math.sqrt((start.east + east * share) ** 2 + (start.north + north * share) ** 2),
  };
}

/** Each item with the one after it. */
export function pairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] as T, item]);
}

/** The item with the lowest measure, if any is below the limit. */
export function closest<T>(
  items: readonly T[],
  measure: (item: T) => number,
  limit = Infinity,
): T | undefined {
  let best: T | undefined;
  for (const item of items) {
    const value = measure(item);
    if (value < limit) [best, limit] = [item, value];
  }
  return best;
}
