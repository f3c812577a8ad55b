import { listNextGames } from '@campus/core/features/athletics/contract';
import { getCheckInOffer, getWindowRefusal } from '@campus/core/features/check-in/rules';
import { getConfig } from '@campus/core/features/config/contract';
import type { Position } from '@campus/core/geo';
import type { Runtime } from '../../app/src/data';
import type { Device, DeviceLocation } from '../../app/src/device/device';
import { runtimeOn } from '../../app/src/runtime';

export type LocationMode = 'venue' | 'away' | 'device';

const TWO_KM_IN_DEGREES_OF_LATITUDE = 0.018;
const SIMULATED_ACCURACY_M = 10;

/** The venue of the latest game that is open for check-in, else of the next game, else the campus's center. */
async function findVenuePosition(runtime: Runtime): Promise<Position> {
  const { items } = await runtime.read(listNextGames, {});
  const offers = items.flatMap((game) => getCheckInOffer(game) ?? []);
  const offer =
    offers.findLast((candidate) => !getWindowRefusal(candidate, runtime.device.now())) ?? offers[0];
  return offer?.venue ?? (await runtime.read(getConfig, {})).campus.center;
}

/** A copy of `device` whose location follows `getMode`. */
export function simulateLocation(device: Device, getMode: () => LocationMode): Device {
  const location: DeviceLocation = {
    ...device.location,
    permission: () => (getMode() === 'device' ? device.location.permission() : Promise.resolve('granted')),
    async locate(options) {
      const mode = getMode();
      if (mode === 'device') return device.location.locate(options);
      const venue = await findVenuePosition(await runtimeOn(simulatedDevice)).catch(() => undefined);
      if (!venue) return { status: 'unavailable' };
      const lat = venue.lat + (mode === 'away' ? TWO_KM_IN_DEGREES_OF_LATITUDE : 0);
      return { status: 'found', lat, lng: venue.lng, accuracy: SIMULATED_ACCURACY_M, approximate: false };
    },
  };
  const simulatedDevice = { ...device, location };
  return simulatedDevice;
}
