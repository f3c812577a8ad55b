import type { Building } from '@campus/core/features/buildings/contract';
import {
  BUILDING_ZOOM,
  type Camera,
  getVisibleBounds,
  type Viewport,
} from '@campus/core/features/map/camera';
import { lngLatOf, positionAt } from '@campus/core/features/map/packed-line';
import type { Position } from '@campus/core/geo';
import Supercluster from 'supercluster';

const CLUSTER_RADIUS = 36;
/** Pins this many points outside the screen are mounted too, so that a short pan reveals no gap. */
const OVERSCAN = 120;

export type ClusterIndex = Supercluster<{ building: Building }>;

export type MapPoint = { id: string; position: Position } & (
  | { type: 'building'; building: Building }
  | { type: 'cluster'; count: number; shortCount: string | number; expansionZoom: number }
);

export function createClusterIndex(buildings: readonly Building[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({ radius: CLUSTER_RADIUS, maxZoom: BUILDING_ZOOM });
  return index.load(
    buildings.map((building) => ({
      type: 'Feature',
      properties: { building },
      geometry: { type: 'Point', coordinates: lngLatOf(building) },
    })),
  );
}

export function createBuildingPoint(building: Building): MapPoint {
  return { type: 'building', id: building.id, position: building, building };
}

export function listVisiblePoints(
  index: ClusterIndex,
  camera: Camera,
  size: Pick<Viewport, 'width' | 'height'>,
): MapPoint[] {
  const features = index.getClusters(getVisibleBounds(camera, size, OVERSCAN), camera.zoom);
  return features.map(({ geometry, properties }) => {
    if (!('cluster' in properties)) return createBuildingPoint(properties.building);
    return {
      type: 'cluster',
      id: `cluster-${properties.cluster_id}`,
      position: positionAt(geometry.coordinates),
      count: properties.point_count,
      shortCount: properties.point_count_abbreviated,
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    };
  });
}
