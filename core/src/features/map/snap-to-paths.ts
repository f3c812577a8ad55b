import type { Position } from '../../geo';
import type { Segment } from './footpaths';
import { closestOnSegment, METRES_PER_DEGREE } from './plane';

const MAX_SNAP_DISTANCE_M = 200;
/** A building has doors on several sides, so segments this much farther than the nearest are candidates too. */
const SNAP_TOLERANCE_M = 20;

export interface SnapPoint {
  segment: Segment;
  at: Position;
  metres: number;
}

/** A bounding-box test, which is much cheaper than projecting onto every segment. */
function listNearbySegments(segments: readonly Segment[], { lat, lng }: Position): Segment[] {
  const latRange = MAX_SNAP_DISTANCE_M / METRES_PER_DEGREE;
  const lngRange = latRange / Math.cos((lat * Math.PI) / 180);
  const [south, north, west, east] = [lat - latRange, lat + latRange, lng - lngRange, lng + lngRange];
  return segments.filter(
    ({ start, end }) =>
      (start.lat >= south || end.lat >= south) &&
      (start.lat <= north || end.lat <= north) &&
      (start.lng >= west || end.lng >= west) &&
      (start.lng <= east || end.lng <= east),
  );
}

/** Returns the points at which a walk from `position` can join a path. Empty if no path is within 200 m. */
export function snapToPaths(segments: readonly Segment[], position: Position): SnapPoint[] {
  const snapPoints = listNearbySegments(segments, position).map((segment) => {
    const { at, metres } = closestOnSegment(position, segment.start, segment.end);
    return { segment, at, metres };
  });
  const minDistance = snapPoints.reduce((min, { metres }) => Math.min(min, metres), Infinity);
  const maxDistance = Math.min(minDistance + SNAP_TOLERANCE_M, MAX_SNAP_DISTANCE_M);
  return snapPoints.filter(({ metres }) => metres <= maxDistance);
}
