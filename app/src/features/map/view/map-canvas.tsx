import type { Building } from '@campus/core/features/buildings/contract';
import type { Viewport } from '@campus/core/features/map/camera';
import type { BaseMap } from '@campus/core/features/map/contract';
import { layOutLabels } from '@campus/core/features/map/label-layout';
import { mapColors } from '@campus/core/features/map/map-colors';
import { baseMapShapes, baseMapSource } from '@campus/core/features/map/map-style';
import { createOverlaySource, type OverlayLine } from '@campus/core/features/map/overlay-style';
import { listStreetAnchors } from '@campus/core/features/map/street-labels';
import type { Position } from '@campus/core/geo';
import { memo, type ReactNode, useMemo } from 'react';
import { useMapView } from '../../../shell';
import { useTheme } from '../../../ui';
import { createMarkers } from './create-markers';
import type { MapPin } from './pins';
import { useBuildingPins } from './use-building-pins';
import { useMapCamera } from './use-map-camera';

const CAMERA_ANIMATION_MS = 450;

/** Memoize `buildings`, `lines` and `focus`: a new array clusters, redraws or moves the map again. */
export interface MapContent {
  buildings: readonly Building[];
  selected: Building | undefined;
  /** Omits buildings that are too close together, instead of drawing their count. */
  hideClusters?: boolean;
  lines: readonly OverlayLine[];
  /** Drawn above the buildings. */
  pins: readonly MapPin[];
  /** The positions to keep in view. */
  focus: readonly Position[];
  onSelectBuilding?: (building: Building) => void;
  onPress?: () => void;
  onFail: () => void;
}

/** Memoized, because a render lays out every label and renders every pin. */
export const MapCanvas = memo(function MapCanvas(
  props: MapContent & { map: BaseMap; viewport: Viewport },
): ReactNode {
  const { map, viewport, buildings, selected, lines, pins, focus, onSelectBuilding, onPress, onFail } = props;
  const { View: MapView } = useMapView();
  const { dark, colors, reducedMotion } = useTheme();
  const camera = useMapCamera(focus, viewport);

  const baseSource = useMemo(() => baseMapSource(baseMapShapes(map), mapColors(dark)), [map, dark]);
  const sources = useMemo(
    () => [baseSource, createOverlaySource(lines, colors.card)],
    [baseSource, lines, colors],
  );
  const streetAnchors = useMemo(() => listStreetAnchors(map), [map]);
  const buildingPins = useBuildingPins({
    buildings,
    selected,
    viewport,
    hideClusters: props.hideClusters,
    camera: camera.current,
    onSelectBuilding,
    onExpandCluster: camera.moveTo,
  });
  const allPins = [...buildingPins, ...pins];
  const labelLayout = layOutLabels(allPins, streetAnchors, camera.current, viewport);

  return (
    <MapView
      background={mapColors(dark).land}
      sources={sources}
      markers={createMarkers(allPins, labelLayout)}
      camera={camera.target}
      moveMilliseconds={reducedMotion ? 0 : CAMERA_ANIMATION_MS}
      onCameraChange={camera.setCurrent}
      onPress={() => onPress?.()}
      onFail={onFail}
    />
  );
});
