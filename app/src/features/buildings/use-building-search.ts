import {
  type BuildingFilter,
  createBuildingPredicate,
} from '@campus/core/features/buildings/filter-buildings';
import { describeBuilding } from '@campus/core/features/buildings/kind-names';
import { type BuildingMatch, searchBuildings } from '@campus/core/features/buildings/search-buildings';
import { useMemo } from 'react';
import { useCampus, useNow } from '../../data';
import type { SearchHit } from '../../shell';
import { useBuildings } from './queries';

const MAX_HITS = 20;

/** Returns undefined until the buildings have loaded. */
export function useBuildingSearch(
  query: string,
  { kind, openNow }: BuildingFilter = {},
): BuildingMatch[] | undefined {
  const buildings = useBuildings().data?.items;
  const { zone } = useCampus();
  const now = useNow();
  const matches = useMemo(() => buildings && searchBuildings(buildings, query), [buildings, query]);
  return useMemo(() => {
    // Returning the same array saves the map from clustering again each minute.
    if (!kind && !openNow) return matches;
    const matchesFilter = createBuildingPredicate({ kind, openNow }, zone, now);
    return matches?.filter(({ building }) => matchesFilter(building));
  }, [matches, kind, openNow, zone, now]);
}

export function describeMatch({ building, matchedText }: BuildingMatch): string {
  return matchedText ? [building.code, matchedText].filter(Boolean).join(' · ') : describeBuilding(building);
}

/** The provider for the search on Home. */
export function useBuildingHits(query: string): SearchHit[] | undefined {
  const { error } = useBuildings();
  const matches = useBuildingSearch(query);
  if (!matches) return error ? [] : undefined;
  return matches.slice(0, MAX_HITS).map((match) => ({
    id: match.building.id,
    title: match.building.name,
    detail: describeMatch(match),
    path: `/buildings/${encodeURIComponent(match.building.id)}`,
  }));
}
