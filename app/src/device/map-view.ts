import type { Camera } from '@campus/core/features/map/camera';
import type { MapSource } from '@campus/core/features/map/map-style';
import type { Position } from '@campus/core/geo';
import type { ComponentType, ReactElement } from 'react';

export interface MapMarker {
  id: string;
  position: Position;
  /** Centred on `position`. Its layout box is the touch target, so a label must overflow that box. */
  content: ReactElement;
  /** Without one, the marker is decoration. */
  action?: { label: string; onPress: () => void };
}

export interface MapViewProps {
  background: string;
  /** Always the same sources, in the same order. */
  sources: readonly MapSource[];
  /** Later ones are on top. */
  markers: readonly MapMarker[];
  /** The map moves whenever it is given another object. */
  camera: Camera;
  moveMilliseconds: number;
  /** The map has come to rest, after a gesture or a move. */
  onCameraChange: (camera: Camera) => void;
  onPress: (position: Position) => void;
  onFail: () => void;
}

/** MapLibre on one platform. The entry file hands it in beside the `Device`. */
export interface MapKit {
  View: ComponentType<MapViewProps>;
  /** Returns the `map.json` built into the app, which is shown until the server's copy is cached. */
  bundledMap?: () => unknown;
}
