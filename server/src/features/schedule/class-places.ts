import type { ClassPlace } from '@campus/core/features/schedule/contract';
import type { PlaceIndex } from '../buildings/match-place';

export const isOnline = (text: string): boolean =>
  /^(fully )?(on-?line|remote|virtual|web|zoom|distance)\b/i.test(text);

export type PlaceOf = (location: string) => ClassPlace;

export function createPlaceLookup({ matchPlace, codesById }: PlaceIndex): PlaceOf {
  return (location) => {
    const place = matchPlace(location);
    if (!place) return { buildingId: null, buildingCode: null, buildingName: null, room: location };
    const { buildingId, buildingName, room } = place;
    return { buildingId, buildingCode: codesById.get(buildingId) ?? null, buildingName, room };
  };
}
