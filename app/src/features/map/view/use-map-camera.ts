import { type Camera, cameraAround, cameraOn, type Viewport } from '@campus/core/features/map/camera';
import type { Position } from '@campus/core/geo';
import { useMemo, useState } from 'react';
import { useCampus } from '../../../data';

const CAMPUS_ZOOM = 15.6;

interface MapCamera {
  /** The last requested camera. */
  target: Camera;
  /** The camera on screen, which differs from `target` after a gesture. */
  current: Camera;
  setCurrent: (camera: Camera) => void;
  moveTo: (position: Position, zoom: number) => void;
}

/** Fits `focus` into the viewport whenever either changes. With an empty `focus`, the camera stays. */
export function useMapCamera(focus: readonly Position[], viewport: Viewport): MapCamera {
  const { center } = useCampus().campus;
  const focusCamera = useMemo(
    () => (focus.length > 0 ? cameraAround(focus, viewport) : undefined),
    [focus, viewport],
  );
  const [target, setTarget] = useState(() => focusCamera ?? cameraOn(center, CAMPUS_ZOOM, viewport));
  const [current, setCurrent] = useState(target);

  const [previousFocusCamera, setPreviousFocusCamera] = useState(focusCamera);
  if (focusCamera !== previousFocusCamera) {
    setPreviousFocusCamera(focusCamera);
    if (focusCamera) setTarget(focusCamera);
  }

  return {
    target,
    current,
    setCurrent,
    moveTo: (position, zoom) => setTarget(cameraOn(position, zoom, viewport)),
  };
}
