import type { Building } from '@campus/core/features/buildings/contract';
import type { Camera, Viewport } from '@campus/core/features/map/camera';
import type { Position } from '@campus/core/geo';
import { useMemo } from 'react';
import { type Cluster, createClusterIndex, listVisiblePoints } from './cluster-buildings';
import { BuildingPin, ClusterPin, type MapPin } from './pins';

type SelectBuilding = (building: Building) => void;

export function createBuildingPin(building: Building, selected: boolean, onSelect?: SelectBuilding): MapPin {
  return {
    id: building.id,
    position: building,
    label: building.name,
    selected,
    render: (label) => <BuildingPin building={building} selected={selected} label={label} />,
    action: onSelect && { label: building.name, onPress: () => onSelect(building) },
  };
}

function createClusterPin({ id, position, count, shortCount }: Cluster, onPress: () => void): MapPin {
  return {
    id,
    position,
    label: '',
    render: () => <ClusterPin count={shortCount} />,
    action: { label: `${count} buildings. Zoom in`, onPress },
  };
}

interface BuildingPinOptions {
  buildings: readonly Building[];
  /** Drawn larger and on top, even if it is clustered or not among `buildings`. */
  selected: Building | undefined;
  hideClusters: boolean | undefined;
  camera: Camera;
  viewport: Viewport;
  onSelectBuilding: SelectBuilding | undefined;
  onExpandCluster: (position: Position, zoom: number) => void;
}

export function useBuildingPins(options: BuildingPinOptions): MapPin[] {
  const { buildings, selected, hideClusters, camera, viewport, onSelectBuilding, onExpandCluster } = options;
  const index = useMemo(() => createClusterIndex(buildings), [buildings]);
  const visible = useMemo(() => listVisiblePoints(index, camera, viewport), [index, camera, viewport]);
  const clusters = hideClusters ? [] : visible.clusters;
  return [
    ...clusters.map((cluster) =>
      createClusterPin(cluster, () => onExpandCluster(cluster.position, cluster.expansionZoom)),
    ),
    ...visible.buildings
      .filter(({ id }) => id !== selected?.id)
      // Earlier pins win labels, so libraries and dining halls are labelled before offices.
      .sort((a, b) => b.kinds.length - a.kinds.length)
      .map((building) => createBuildingPin(building, false, onSelectBuilding)),
    ...(selected ? [createBuildingPin(selected, true, onSelectBuilding)] : []),
  ];
}
