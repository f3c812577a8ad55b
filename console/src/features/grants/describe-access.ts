import { areas as allAreas, type Grants } from '@campus/core/access';
import { areaNames } from '../../shell/area-names';

export function describeAccess({ admin, areas }: Grants): string {
  if (admin) return 'Admin';
  if (areas.length === 0) return 'Access removed';
  if (areas.length === allAreas.length) return 'All areas';
  return areas.map((area) => areaNames[area]).join(', ');
}
