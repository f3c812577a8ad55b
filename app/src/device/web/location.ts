import type { DeviceLocation } from '../device';

const FIX_TIMEOUT_MS = 15_000;
// A browser doesn't say that precise location is off, but its fixes are then at least this rough.
const APPROXIMATE_FROM_M = 1000;

export const deviceLocation: DeviceLocation = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'unasked' : state;
  },
  locate: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude: lat, longitude: lng, accuracy } }) =>
          resolve({ status: 'found', lat, lng, accuracy, approximate: accuracy >= APPROXIMATE_FROM_M }),
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_TIMEOUT_MS },
      ),
    ),
};
