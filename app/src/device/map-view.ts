import type { Camera } from '@campus/core/features/map/camera';
import type { MapSource } from '@campus/core/features/map/map-style';
import type { Position } from '@campus/core/geo';
import type { ComponentType, ReactElement } from 'react';

export interface MapMarker {
  id: string;
  position: Position;
  content: ReactElement;
  /** How far below the content's top edge the position is. Without it, the content is centred. */
  anchorY?: number;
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
  /** The campus's `map.json` where it is part of the app. Without one, the server's is fetched and kept. */
  bundledMap?: () => unknown;
}
