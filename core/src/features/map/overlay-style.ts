import { layerOf, type MapSource, roundLine, shape } from './map-style';
import { type LngLat, lngLatOf } from './packed-line';
import type { WalkingRoute } from './walking-route';

export interface OverlayLine {
  /** A `connector` is the dotted line between a path and the start or end of a walk. */
  kind: 'route' | 'connector';
  color: string;
  coordinates: LngLat[];
}

const SOURCE_ID = 'overlay';

/** Draws walking and shuttle routes above the base map. */
export function createOverlaySource(lines: readonly OverlayLine[], casingColor: string): MapSource {
  const features = lines.map(({ kind, color, coordinates }) =>
    shape(kind, { type: 'LineString', coordinates }, color),
  );
  return {
    id: SOURCE_ID,
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        ...layerOf(SOURCE_ID, 'route', 'casing'),
        ...roundLine,
        paint: { 'line-color': casingColor, 'line-width': 8 },
      },
      {
        ...layerOf(SOURCE_ID, 'route'),
        ...roundLine,
        paint: { 'line-color': ['to-color', ['get', 'color']], 'line-width': 5 },
      },
      {
        ...layerOf(SOURCE_ID, 'connector'),
        ...roundLine,
        paint: {
          'line-color': ['to-color', ['get', 'color']],
          'line-width': 4,
          'line-dasharray': [0.01, 1.8],
        },
      },
    ],
  };
}

/** Joins consecutive stretches of the same kind into one line. */
export function createRouteLines({ stretches }: WalkingRoute, color: string): OverlayLine[] {
  const lines: OverlayLine[] = [];
  for (const { from, to, way } of stretches) {
    const kind = way ? 'route' : 'connector';
    const lastLine = lines.at(-1);
    if (lastLine?.kind === kind) lastLine.coordinates.push(lngLatOf(to));
    else lines.push({ kind, color, coordinates: [lngLatOf(from), lngLatOf(to)] });
  }
  return lines;
}
