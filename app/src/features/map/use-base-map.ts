import { type BaseMap, baseMap, getBaseMap } from '@campus/core/features/map/contract';
import { usePublic } from '../../data';
import type { MapKit } from '../../device/map-view';
import { useMapView } from '../../shell';

interface BaseMapState {
  map: BaseMap | undefined;
  /** The request failed, and there is neither a cached nor a bundled copy. */
  failed: boolean;
}

const bundledMapCache = new WeakMap<MapKit, BaseMap | undefined>();

function getBundledMap(mapKit: MapKit): BaseMap | undefined {
  if (!bundledMapCache.has(mapKit))
    bundledMapCache.set(mapKit, baseMap.safeParse(mapKit.bundledMap?.()).data);
  return bundledMapCache.get(mapKit);
}

/** Prefers the server's map, which may be newer than the bundled one. */
export function useBaseMap(enabled = true): BaseMapState {
  const mapKit = useMapView();
  const { data, error } = usePublic(getBaseMap, {}, { enabled });
  const map = enabled ? (data ?? getBundledMap(mapKit)) : undefined;
  return { map, failed: !map && !!error };
}
