import * as z from 'zod/mini';
import { preference, usePreference } from '../../data';
import { useSession } from '../../session';

const stopIdList = z.array(z.string());
const guestFavorites = preference('favorite-stops', stopIdList, []);
const personalFavorites = preference('favorite-stops', z.nullable(stopIdList), null, 'personal');

/** A signed-in user's list starts from the guest's, and is erased at sign-out. */
export function useFavoriteStopIds(): [string[], (stopIds: string[]) => void] {
  const { profile } = useSession();
  const [guestIds, setGuestIds] = usePreference(guestFavorites);
  const [personalIds, setPersonalIds] = usePreference(personalFavorites);
  return profile ? [personalIds ?? guestIds, setPersonalIds] : [guestIds, setGuestIds];
}
