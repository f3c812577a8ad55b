import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { AreaKind, BaseMap, WayKind } from './contract';
import type { MapColors } from './map-colors';
import { unpackLine } from './packed-line';

/** No symbol layers: they need font files, so labels are markers in the device's own font. */
export type MapLayer = FillLayerSpecification | LineLayerSpecification | CircleLayerSpecification;

/** Shapes, and the layers that draw them from the bottom up. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  layers: MapLayer[];
}

export function shape(kind: string, geometry: Geometry, color?: string): Feature {
  return { type: 'Feature', properties: { kind, color }, geometry };
}

export function baseMapShapes({ areas, ways, trees }: BaseMap): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...areas.map(({ kind, rings }) => shape(kind, { type: 'Polygon', coordinates: rings.map(unpackLine) })),
      ...ways.map(({ kind, line }) => shape(kind, { type: 'LineString', coordinates: unpackLine(line) })),
      ...unpackLine(trees).map((coordinates) => shape('tree', { type: 'Point', coordinates })),
    ],
  };
}

/** A width that is so many points at zoom 16, and grows almost as the ground does. */
function scaled(points: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.8], ['zoom'], 13, points / 6, 16, points, 19, points * 6];
}

/** The part of a layer that picks one kind of shape. */
export function layerOf(
  source: string,
  kind: string,
  part = 'body',
): Pick<MapLayer, 'id' | 'source' | 'filter'> {
  return { id: `${source}-${kind}-${part}`, source, filter: ['==', ['get', 'kind'], kind] };
}

export const roundLine = { type: 'line', layout: { 'line-join': 'round', 'line-cap': 'round' } } as const;

export function baseMapSource(data: FeatureCollection, colors: MapColors): MapSource {
  const source = 'base';
  const fill = (kind: AreaKind): MapLayer => ({
    ...layerOf(source, kind),
    type: 'fill',
    paint: { 'fill-color': colors[kind] },
  });
  const line = (kind: WayKind | AreaKind, color: keyof MapColors, width: number): MapLayer => ({
    ...layerOf(source, kind, color),
    ...roundLine,
    paint: { 'line-color': colors[color], 'line-width': scaled(width) },
  });
  const layers: MapLayer[] = [
    ...(['grass', 'wood', 'parking', 'track', 'pitch', 'water'] as const).map(fill),
    line('pitch', 'path', 0.8),
    line('stream', 'water', 7),
    line('path', 'pathEdge', 4),
    line('lane', 'roadEdge', 6),
    line('road', 'roadEdge', 12),
    fill('plaza'),
    line('path', 'path', 2.6),
    line('lane', 'road', 4.5),
    line('road', 'road', 10),
    {
      ...layerOf(source, 'steps'),
      type: 'line',
      paint: { 'line-color': colors.steps, 'line-width': scaled(4), 'line-dasharray': [0.25, 0.3] },
    },
    {
      ...layerOf(source, 'tree'),
      type: 'circle',
      minzoom: 14.5,
      paint: { 'circle-color': colors.tree, 'circle-radius': scaled(4), 'circle-opacity': 0.7 },
    },
    fill('building'),
    line('building', 'buildingEdge', 0.7),
  ];
  return { id: source, data, layers };
}

/** A whole MapLibre style, which names no server. */
export function mapStyle(background: string, sources: readonly MapSource[]): StyleSpecification {
  return {
    version: 8,
    sources: Object.fromEntries(sources.map(({ id, data }) => [id, { type: 'geojson', data }])),
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': background } },
      ...sources.flatMap(({ layers }) => layers),
    ],
  };
}
