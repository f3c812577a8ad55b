import { type Building, listBuildings } from '@campus/core/features/buildings/contract';
import { useMemo } from 'react';
import { type Query, usePublic } from '../../data';

export const useBuildings = (): Query<{ items: Building[] }> => usePublic(listBuildings, {});

/** Returns undefined while the list loads, and for a missing or unknown `id`. */
export function useBuilding(id: string | null | undefined): Building | undefined {
  const buildings = useBuildings().data?.items;
  return useMemo(() => buildings?.find((building) => building.id === id), [buildings, id]);
}
