import { type BaseMap, baseMap, getBaseMap } from '@campus/core/features/map/contract';
import { useMemo } from 'react';
import { usePublic } from '../../data';
import { useMapView } from '../../shell';

interface BaseMapState {
  map: BaseMap | undefined;
  /** The request failed, and there is neither a cached nor a bundled copy. */
  failed: boolean;
}

/** Prefers the server's map, which may be newer than the bundled one. */
export function useBaseMap(enabled = true): BaseMapState {
  const { bundledMap } = useMapView();
  const { data, error } = usePublic(getBaseMap, {}, { enabled });
  const needsBundledMap = enabled && !data;
  const bundled = useMemo(
    () => (needsBundledMap ? baseMap.safeParse(bundledMap?.()).data : undefined),
    [needsBundledMap, bundledMap],
  );
  const map = data ?? bundled;
  return { map, failed: !map && !!error };
}
