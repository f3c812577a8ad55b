import type { BuildingKind } from './contract';

export const kindNames: Record<BuildingKind, string> = {
  dining: 'Dining',
  library: 'Library',
  study: 'Study',
  parking: 'Parking',
  health: 'Health',
  athletics: 'Athletics',
  housing: 'Housing',
};
