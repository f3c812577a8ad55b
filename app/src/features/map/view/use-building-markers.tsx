import type { Building } from '@campus/core/features/buildings/contract';
import { type Camera, project, type Viewport } from '@campus/core/features/map/camera';
import { selectVisibleLabels } from '@campus/core/features/map/label-layout';
import type { Position } from '@campus/core/geo';
import { useMemo } from 'react';
import type { MapMarker } from '../../../device/map-view';
import {
  createBuildingPoint,
  createClusterIndex,
  listVisiblePoints,
  type MapPoint,
} from './cluster-buildings';
import { BuildingPin, ClusterPin } from './pins';

interface BuildingMarkerOptions {
  buildings: readonly Building[];
  /** Drawn larger, and never clustered. */
  selected: Building | undefined;
  camera: Camera;
  viewport: Viewport;
  onSelectBuilding: ((building: Building) => void) | undefined;
  onExpandCluster: (position: Position, zoom: number) => void;
}

export function useBuildingMarkers(options: BuildingMarkerOptions): MapMarker[] {
  const { buildings, selected, camera, viewport, onSelectBuilding, onExpandCluster } = options;
  const index = useMemo(
    () => createClusterIndex(buildings.filter((building) => building !== selected)),
    [buildings, selected],
  );

  const { points, labelledIds } = useMemo(() => {
    const selectedPoints = selected ? [createBuildingPoint(selected)] : [];
    const otherPoints = listVisiblePoints(index, camera, viewport);
    // The selected building has priority for a label, and is drawn last to be on top.
    const candidates = [...selectedPoints, ...otherPoints].map((point) => ({
      id: point.id,
      text: point.type === 'building' ? point.building.name : '',
      ...project(point.position, camera.zoom),
    }));
    return { points: [...otherPoints, ...selectedPoints], labelledIds: selectVisibleLabels(candidates) };
  }, [index, selected, camera, viewport]);

  function createMarker(point: MapPoint): MapMarker {
    const { id, position } = point;
    if (point.type === 'cluster') {
      return {
        id,
        position,
        content: <ClusterPin count={point.shortCount} />,
        action: {
          label: `${point.count} buildings. Zoom in`,
          onPress: () => onExpandCluster(position, point.expansionZoom),
        },
      };
    }
    const { building } = point;
    const isSelected = building === selected;
    return {
      id,
      position,
      content: (
        <BuildingPin
          building={building}
          selected={isSelected}
          showLabel={isSelected || labelledIds.has(id)}
        />
      ),
      action: onSelectBuilding && { label: building.name, onPress: () => onSelectBuilding(building) },
    };
  }

  return points.map(createMarker);
}
