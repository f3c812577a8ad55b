import type { Building } from '@campus/core/features/buildings/contract';
import { findRoute, type NoRoute, type WalkingRoute } from '@campus/core/features/map/walking-route';
import type { Position } from '@campus/core/geo';
import { useEffect, useMemo } from 'react';
import { usePreference } from '../../../data';
import type { LocationResult } from '../../../device/device';
import { useBaseMap } from '../use-base-map';
import { useMyLocation } from '../use-my-location';
import { avoidStepsPreference } from '../use-walk';

export type DirectionsError = NoRoute | 'no-map' | 'denied' | 'unavailable' | 'approximate';

/** While the location or the map loads, both `route` and `error` are undefined. */
export interface Directions {
  start: Position | undefined;
  route: WalkingRoute | undefined;
  error: DirectionsError | undefined;
  updateLocation: () => unknown;
}

function getLocationError(result: LocationResult | undefined): DirectionsError | undefined {
  if (result?.status !== 'found') return result?.status;
  return result.approximate ? 'approximate' : undefined;
}

/** Without an `origin`, requests the device's location and starts there. */
export function useDirections(origin: Building | undefined, destination: Building): Directions {
  const { map, failed } = useBaseMap();
  const [avoidSteps] = usePreference(avoidStepsPreference);
  const { result: location, locate } = useMyLocation();
  const needsLocation = !origin;
  useEffect(() => {
    if (needsLocation) void locate();
  }, [needsLocation, locate]);

  const locationError = needsLocation ? getLocationError(location) : undefined;
  const start = origin ?? (location?.status === 'found' && !locationError ? location : undefined);
  const result = useMemo(
    () => map && start && findRoute(map, start, destination, { avoidSteps }),
    [map, start, destination, avoidSteps],
  );
  const routeError = typeof result === 'string' ? result : undefined;

  return {
    start,
    route: typeof result === 'object' ? result : undefined,
    error: failed ? 'no-map' : (locationError ?? routeError),
    updateLocation: () => locate(),
  };
}
