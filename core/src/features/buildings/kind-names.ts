import type { Building, BuildingKind } from './contract';

export const kindNames: Record<BuildingKind, string> = {
  dining: 'Dining',
  library: 'Library',
  study: 'Study',
  parking: 'Parking',
  health: 'Health',
  athletics: 'Athletics',
  housing: 'Housing',
};

/** Returns the subtitle of a building, such as "LIB · Library · Study". */
export function describeBuilding({ code, kinds }: Pick<Building, 'code' | 'kinds'>): string {
  return [code, ...kinds.map((kind) => kindNames[kind])].filter(Boolean).join(' · ');
}
