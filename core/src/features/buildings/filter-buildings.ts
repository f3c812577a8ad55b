import type { Instant, Zone } from '../../campus-time';
import type { Building, BuildingKind } from './contract';
import { openStateAt } from './open-now';

export interface BuildingFilter {
  kind?: BuildingKind;
  openNow?: boolean;
}

/** A building with unknown hours does not match `openNow`. */
export function createBuildingPredicate(
  { kind, openNow }: BuildingFilter,
  zone: Zone,
  now: Instant,
): (building: Building) => boolean {
  const getOpenState = openStateAt(zone, now);
  return (building) =>
    (!kind || building.kinds.includes(kind)) && (!openNow || getOpenState(building)?.open === true);
}
