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

export interface Cluster {
  id: string;
  position: Position;
  count: number;
  /** Such as "1.2k". */
  shortCount: string | number;
  expansionZoom: number;
}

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

export function listVisiblePoints(
  index: ClusterIndex,
  camera: Camera,
  viewport: Viewport,
): { buildings: Building[]; clusters: Cluster[] } {
  const buildings: Building[] = [];
  const clusters: Cluster[] = [];
  const bounds = getVisibleBounds(camera, viewport, OVERSCAN);
  // A camera animation can end a rounding error below its target zoom, which `getClusters` would floor.
  const zoom = Number(camera.zoom.toFixed(2));
  for (const { geometry, properties } of index.getClusters(bounds, zoom)) {
    if ('cluster' in properties) {
      clusters.push({
        id: `cluster-${properties.cluster_id}`,
        position: positionAt(geometry.coordinates),
        count: properties.point_count,
        shortCount: properties.point_count_abbreviated,
        expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
      });
    } else {
      buildings.push(properties.building);
    }
  }
  return { buildings, clusters };
}
