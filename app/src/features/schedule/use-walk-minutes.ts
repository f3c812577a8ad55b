import type { Building } from '@campus/core/features/buildings/contract';
import type { GetWalkMinutes } from '@campus/core/features/schedule/leave-by';
import { useMemo } from 'react';
import { useBuildings } from '../buildings/queries';
import { useWalker, type Walker } from '../map/use-walk';

/** Caches the result for each pair of buildings, because a schedule repeats the same few walks. */
export function createWalkLookup(
  buildings: readonly Building[] | undefined,
  walker: Walker | undefined,
): GetWalkMinutes {
  const cache = new Map<string, number | undefined>();
  return (fromId, toId) => {
    const key = `${fromId} ${toId}`;
    if (!cache.has(key)) {
      const from = buildings?.find(({ id }) => id === fromId);
      const to = buildings?.find(({ id }) => id === toId);
      cache.set(key, from && to && walker?.(from, to)?.minutes);
    }
    return cache.get(key);
  };
}

export function useWalkMinutes(): GetWalkMinutes {
  const buildings = useBuildings().data?.items;
  const walker = useWalker();
  return useMemo(() => createWalkLookup(buildings, walker), [buildings, walker]);
}
