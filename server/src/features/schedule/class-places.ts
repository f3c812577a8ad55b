import type { Instant } from '@campus/core/campus-time';
import type { ClassPlace } from '@campus/core/features/schedule/contract';
import { liveRecords } from '../../content/content-table';
import type { Db } from '../../db/database';
import { placeMatcher } from '../buildings/match-place';

export const isOnline = (text: string): boolean => /^(fully )?(on-?line|remote|virtual|web|zoom|distance)\b/i.test(text);

export type PlaceOf = (location: string) => ClassPlace;

export async function loadClassPlaces(db: Db, now: Instant): Promise<PlaceOf> {
  const buildings = await liveRecords(db, 'buildings', now);
  const codes = new Map(buildings.map(({ id, code }) => [id, code]));
  const match = placeMatcher(buildings);
  return (location) => {
    const place = match(location);
    if (!place) return { buildingId: null, buildingCode: null, buildingName: null, room: location };
    const { buildingId, buildingName, room } = place;
    return { buildingId, buildingCode: codes.get(buildingId) ?? null, buildingName, room };
  };
}
