import * as Location from 'expo-location';
import type { DeviceLocation, LocationResult } from '../device';
import { toPermission } from './permission';

const FIX_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 60_000;

/** Null if location services are off or the request times out. The library has no timeout of its own. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function locate(): Promise<LocationResult> {
  // On Android, repeating the request would prompt for precise location each time after a coarse grant.
  const current = await Location.getForegroundPermissionsAsync();
  const { granted, ios, android } = current.granted
    ? current
    : await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };

  const fix = await requestFix();
  if (!fix || Date.now() - fix.timestamp > MAX_FIX_AGE_MS) return { status: 'unavailable' };
  const { latitude: lat, longitude: lng, accuracy } = fix.coords;
  // iOS marks an invalid fix with a negative accuracy.
  if (accuracy === null || accuracy < 0) return { status: 'unavailable' };
  return {
    status: 'found',
    lat,
    lng,
    accuracy,
    approximate: ios?.accuracy === 'reduced' || android?.accuracy === 'coarse',
  };
}

export const location: DeviceLocation = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  locate,
};
