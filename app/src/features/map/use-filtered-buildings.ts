import type { Building } from '@campus/core/features/buildings/contract';
import {
  type BuildingFilter,
  createBuildingPredicate,
} from '@campus/core/features/buildings/filter-buildings';
import { useMemo, useState } from 'react';
import { useCampus, useNow } from '../../data';
import { useBuildings } from '../buildings/queries';
import { useBuildingSearch } from '../buildings/use-building-search';

interface FilteredBuildings {
  filter: BuildingFilter;
  buildings: Building[];
  /** Sets the filter, and returns the buildings that match it. */
  applyFilter: (filter: BuildingFilter) => Building[];
}

export function useFilteredBuildings(): FilteredBuildings {
  const { zone } = useCampus();
  const now = useNow();
  const allBuildings = useBuildings().data?.items ?? [];
  const [filter, setFilter] = useState<BuildingFilter>({});
  const matches = useBuildingSearch('', filter);
  const buildings = useMemo(() => matches?.map(({ building }) => building) ?? [], [matches]);

  function applyFilter(next: BuildingFilter): Building[] {
    setFilter(next);
    return allBuildings.filter(createBuildingPredicate(next, zone, now));
  }

  return { filter, buildings, applyFilter };
}
