import type { Position } from '@campus/core/geo';

/** Metres east and north of the Main Quad, along the campus's own axes. */
export type Point = readonly [x: number, y: number];

const CENTER = { lat: 42.7312, lng: -75.305 };
const METRES_PER_DEGREE = { lat: 111_195, lng: 81_678 };
const TURN_FROM_NORTH = 14;

export function turned([x, y]: Point, degrees: number): Point {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return [x * cos - y * sin, x * sin + y * cos];
}

export function positionOf(point: Point): Position {
  const [east, north] = turned(point, TURN_FROM_NORTH);
  return {
    lat: Number((CENTER.lat + north / METRES_PER_DEGREE.lat).toFixed(6)),
    lng: Number((CENTER.lng + east / METRES_PER_DEGREE.lng).toFixed(6)),
  };
}
