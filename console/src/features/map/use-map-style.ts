import { emptyBaseMap, getBaseMap } from '@campus/core/features/map/contract';
import { mapColors } from '@campus/core/features/map/map-colors';
import { baseMapShapes, baseMapSource, type MapSource, mapStyle } from '@campus/core/features/map/map-style';
import { lngLatOf } from '@campus/core/features/map/packed-line';
import type { Position } from '@campus/core/geo';
import { useTheme } from '@mui/material';
import { circle } from '@turf/circle';
import type { StyleSpecification } from 'maplibre-gl';
import { useMemo } from 'react';
import { listBuildings, type Building } from '@campus/core/features/buildings/contract';
import { useApiQuery } from '../../data/use-api';

function createRadiusSource(center: Position | undefined, radiusMetres: number, color: string): MapSource {
  const features =
    center && radiusMetres > 0 ? [circle(lngLatOf(center), radiusMetres, { units: 'meters' })] : [];
  return {
    id: 'radius',
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        id: 'radius-fill',
        source: 'radius',
        type: 'fill',
        paint: { 'fill-color': color, 'fill-opacity': 0.15 },
      },
      { id: 'radius-line', source: 'radius', type: 'line', paint: { 'line-color': color, 'line-width': 2 } },
    ],
  };
}

/** Without a `glyphs` URL, MapLibre GL JS draws the labels in a local font. */
function addBuildingLabels(
  style: StyleSpecification,
  buildings: Building[],
  colors: { text: string; halo: string },
): void {
  const features = buildings.map((building) => ({
    type: 'Feature' as const,
    properties: { name: building.name },
    geometry: { type: 'Point' as const, coordinates: lngLatOf(building) },
  }));
  style.sources.labels = { type: 'geojson', data: { type: 'FeatureCollection', features } };
  style.layers.push({
    id: 'labels',
    source: 'labels',
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['sans-serif'],
      'text-size': 11,
      'text-max-width': 7,
      'text-anchor': 'top',
    },
    paint: { 'text-color': colors.text, 'text-halo-color': colors.halo, 'text-halo-width': 1.5 },
  });
}

/** The base map, building names and a circle of `radiusMetres` around `center`. */
export function useMapStyle(center: Position | undefined, radiusMetres: number): StyleSpecification {
  const { palette } = useTheme();
  const map = useApiQuery(getBaseMap, {}).data ?? emptyBaseMap;
  const buildings = useApiQuery(listBuildings, {}).data?.items;
  const shapes = useMemo(() => baseMapShapes(map), [map]);
  return useMemo(() => {
    const colors = mapColors(palette.mode === 'dark');
    const sources = [
      baseMapSource(shapes, colors),
      createRadiusSource(center, radiusMetres, palette.info.main),
    ];
    const style = mapStyle(colors.land, sources) as StyleSpecification;
    addBuildingLabels(style, buildings ?? [], { text: palette.text.secondary, halo: colors.land });
    return style;
  }, [palette, shapes, buildings, center, radiusMetres]);
}
