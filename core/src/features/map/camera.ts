import type { Position } from '../../geo';

/** What the map shows. North is always up. */
export interface Camera {
  center: Position;
  zoom: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** The map's size, and how much of each side is under controls or a sheet. */
export interface Viewport {
  width: number;
  height: number;
  covered: { top: number; bottom: number; left: number };
}

export const MIN_ZOOM = 10;
export const MAX_ZOOM = 19;
export const BUILDING_ZOOM = 17;

const WORLD_SIZE = 512;
const FIT_MARGIN = 56;

/** Web Mercator, as MapLibre draws it. */
export function project({ lat, lng }: Position, zoom: number): Pixel {
  const size = WORLD_SIZE * 2 ** zoom;
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: (0.5 + lng / 360) * size, y: (0.5 - northing) * size };
}

export function unproject({ x, y }: Pixel, zoom: number): Position {
  const size = WORLD_SIZE * 2 ** zoom;
  return {
    lat: (Math.atan(Math.sinh((0.5 - y / size) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x / size - 0.5) * 360,
  };
}

/** Puts a position in the middle of the uncovered part of the map. */
export function cameraOn(position: Position, zoom: number, { covered }: Viewport): Camera {
  const { x, y } = project(position, zoom);
  const center = { x: x - covered.left / 2, y: y + (covered.bottom - covered.top) / 2 };
  return { center: unproject(center, zoom), zoom };
}

function extent(values: number[]): { middle: number; span: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, span: most - least };
}

/** The closest camera that leaves all the positions, of which there is at least one, uncovered. */
export function cameraAround(positions: readonly Position[], viewport: Viewport): Camera {
  const { width, height, covered } = viewport;
  const pixels = positions.map((position) => project(position, 0));
  const [across, down] = [extent(pixels.map(({ x }) => x)), extent(pixels.map(({ y }) => y))];
  const room = (length: number): number => Math.max(length - 2 * FIT_MARGIN, FIT_MARGIN);
  const scale = Math.min(
    room(width - covered.left) / across.span,
    room(height - covered.top - covered.bottom) / down.span,
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(BUILDING_ZOOM, Math.log2(scale)));
  return cameraOn(unproject({ x: across.middle, y: down.middle }, 0), zoom, viewport);
}

/** Returns the visible area plus `margin` points on each side, as west, south, east and north. */
export function getVisibleBounds(
  { center, zoom }: Camera,
  { width, height }: Pick<Viewport, 'width' | 'height'>,
  margin: number,
): [number, number, number, number] {
  const { x, y } = project(center, zoom);
  const southWest = unproject({ x: x - width / 2 - margin, y: y + height / 2 + margin }, zoom);
  const northEast = unproject({ x: x + width / 2 + margin, y: y - height / 2 - margin }, zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}
