import type { Position } from '../../geo';

/** A position in GeoJSON's order. */
export type LngLat = [lng: number, lat: number];

/** A millionth of a degree is at most 11 cm. */
const UNITS_PER_DEGREE = 1e6;

export const lngLatOf = ({ lat, lng }: Position): LngLat => [lng, lat];
export const positionAt = ([lng = 0, lat = 0]: readonly number[]): Position => ({ lat, lng });

/** Writes each point as whole-number steps from the one before, in a third of GeoJSON's size. */
export function packLine(points: readonly (readonly number[])[]): number[] {
  const units = points
    .flatMap(([lng = 0, lat = 0]) => [lng, lat])
    .map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
  return units.map((value, index) => value - (units[index - 2] ?? 0));
}

export function unpackLine(packed: readonly number[]): LngLat[] {
  const points: LngLat[] = [];
  for (let index = 0, lng = 0, lat = 0; index + 1 < packed.length; index += 2) {
    lng += packed[index] ?? 0;
    lat += packed[index + 1] ?? 0;
    points.push([lng / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE]);
  }
  return points;
}
