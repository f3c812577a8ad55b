import { type Instant, MINUTE } from '@campus/core/campus-time';
import { findPreviousSession, planWalk, type WalkPlan } from '@campus/core/features/schedule/leave-by';
import type { NextClass } from '@campus/core/features/schedule/next-class';
import type { Position } from '@campus/core/geo';
import { useEffect, useMemo, useState } from 'react';
import { useDevice, useNow } from '../../data';
import type { DeviceLocation } from '../../device/device';
import { useBuilding } from '../buildings/queries';
import { useWalk } from '../map/use-walk';

const POLL_INTERVAL_MS = 3 * MINUTE;
const MAX_ACCURACY_METRES = 150;

interface PollOptions {
  enabled: boolean;
  /** After this instant the last position is kept and not refreshed. */
  pollUntil?: Instant;
}

/** Never prompts, because the user did not ask for the position. */
async function getPositionIfAllowed(location: DeviceLocation): Promise<Position | undefined> {
  if ((await location.permission()) !== 'granted') return undefined;
  const result = await location.locate({ mayOfferSettings: false });
  return result.status === 'found' && result.accuracy <= MAX_ACCURACY_METRES ? result : undefined;
}

function useAllowedPosition({ enabled, pollUntil = Infinity }: PollOptions): Position | undefined {
  const { location } = useDevice();
  const pollIndex = Math.floor(Math.min(useNow(), pollUntil) / POLL_INTERVAL_MS);
  const [position, setPosition] = useState<Position>();
  useEffect(() => {
    if (enabled) getPositionIfAllowed(location).then(setPosition, console.warn);
  }, [location, enabled, pollIndex]);
  return position;
}

/** Plans the walk to `next` from the device's last position. The position is neither stored nor sent. */
export function useWalkFromDevice(next: NextClass | undefined, options: PollOptions): WalkPlan | undefined {
  const walk = useWalk(useAllowedPosition(options), useBuilding(next?.session.buildingId));
  return useMemo(
    () => next && walk && planWalk(next.session, walk.minutes, findPreviousSession(next.day, next.session)),
    [next, walk],
  );
}
