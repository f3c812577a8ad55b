import { emptyBaseMap, getBaseMap } from '@campus/core/features/map/contract';
import type { Walk } from '@campus/core/features/map/walking-route';
import type { Position } from '@campus/core/geo';
import { useMemo } from 'react';
import * as z from 'zod/mini';
import { preference, type Runtime, usePreference } from '../../data';
import { useLazy } from '../../shell';
import { useBaseMap } from './use-base-map';

/** Returns undefined if the positions have no route and are too far apart for an estimate. */
export type Walker = (from: Position, to: Position) => Walk | undefined;

export const avoidStepsPreference = preference('avoid-steps', z.boolean(), false);

// Home imports this module, so the graph library is imported dynamically.
const routingModule = { load: () => import('@campus/core/features/map/walking-route') };

/** Returns undefined while the routing code and the base map load. */
export function useWalker(): Walker | undefined {
  const routing = useLazy('walking-route', routingModule).data?.loaded;
  const { map, failed } = useBaseMap(!!routing);
  const [avoidSteps] = usePreference(avoidStepsPreference);
  return useMemo(() => {
    if (!routing || !(map || failed)) return undefined;
    return (from, to) => routing.estimateWalk(map ?? emptyBaseMap, from, to, { avoidSteps });
  }, [routing, map, failed, avoidSteps]);
}

export function useWalk(from: Position | undefined, to: Position | undefined): Walk | undefined {
  const walker = useWalker();
  return useMemo(() => from && to && walker?.(from, to), [walker, from, to]);
}

/** The equivalent of `useWalker` for the background task. */
export async function loadWalker({ read, preferences }: Runtime): Promise<Walker> {
  const [routing, map] = await Promise.all([
    routingModule.load(),
    read(getBaseMap, {}).catch(() => emptyBaseMap),
  ]);
  const avoidSteps = preferences.get(avoidStepsPreference);
  return (from, to) => routing.estimateWalk(map, from, to, { avoidSteps });
}
