import { listGames } from '@campus/core/features/athletics/contract';
import { getMyPoints, postCheckIn } from '@campus/core/features/check-in/contract';
import {
  type CheckInOffer,
  findCheckIn,
  getPositionRefusal,
  refusalMessages,
} from '@campus/core/features/check-in/rules';
import { getMyRewards } from '@campus/core/features/rewards/contract';
import { metresBetween } from '@campus/core/geo';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type Runtime, useRuntime } from '../../data';

export type CheckInOutcome =
  | { status: 'confirmed'; points: number }
  | { status: 'too-far'; distanceM: number }
  | { status: 'rejected'; message: string }
  | { status: 'duplicate' | 'location-denied' | 'location-approximate' | 'location-unavailable' };

async function submitCheckIn(
  { api, device }: Runtime,
  gameId: string,
  offer: CheckInOffer,
): Promise<CheckInOutcome> {
  const fix = await device.location.locate();
  if (fix.status === 'denied') return { status: 'location-denied' };
  if (fix.status === 'unavailable') return { status: 'location-unavailable' };
  if (fix.approximate) return { status: 'location-approximate' };

  // The position is checked here first, so that one outside the venue never leaves the device.
  // The window is left to the server, whose clock decides.
  const refusal = getPositionRefusal(offer, fix);
  if (refusal === 'too_far') return { status: 'too-far', distanceM: metresBetween(offer.venue, fix) };
  if (refusal) return { status: 'rejected', message: refusalMessages[refusal] };

  const reply = await api(postCheckIn, {
    eventId: gameId,
    lat: fix.lat,
    lng: fix.lng,
    accuracy: fix.accuracy,
  });
  if (reply.status === 'confirmed') return { status: 'confirmed', points: reply.points };
  return reply.reason === 'duplicate'
    ? { status: 'duplicate' }
    : { status: 'rejected', message: reply.message };
}

/** `isCheckedIn` is what the cache says. It is verified with the server, since staff may have reversed it. */
export function useCheckIn(
  gameId: string,
  offer: CheckInOffer,
  isCheckedIn: boolean,
): UseMutationResult<CheckInOutcome, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    // A check-in is never queued: with no network it fails at once.
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(): Promise<CheckInOutcome> {
      if (isCheckedIn && findCheckIn(await runtime.renew(getMyPoints, {}), gameId))
        return { status: 'duplicate' };
      return submitCheckIn(runtime, gameId, offer);
    },
    onSuccess({ status }) {
      const isStored = status === 'confirmed' || status === 'duplicate';
      // A refusal may come from a stale venue or window, so the next attempt uses a fresh copy.
      void runtime.invalidate(isStored ? [getMyPoints, getMyRewards] : [listGames]);
    },
  });
}
