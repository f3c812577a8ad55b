import * as Location from 'expo-location';
import type { DeviceLocation, LocateOptions, LocationResult } from '../device';
import { toPermission } from './permission';
import { resolveWithin } from './resolve-within';

const FIX_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 60_000;

async function locate({ mayOfferSettings = true }: LocateOptions = {}): Promise<LocationResult> {
  // On Android, repeating the request would prompt for precise location each time after a coarse grant.
  const current = await Location.getForegroundPermissionsAsync();
  const { granted, ios, android } = current.granted
    ? current
    : await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };

  // The library has no timeout of its own, and rejects while location services are off.
  const fix = await resolveWithin(
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: mayOfferSettings,
    }),
    FIX_TIMEOUT_MS,
  );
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
