import { createContext } from 'react';
import { useProvided } from '../data/use-runtime';
import type { MapKit } from '../device/map-view';
import type { AppFeature } from './feature';

/** What the root hands to the shell. */
export interface Host {
  features: readonly AppFeature[];
  map: MapKit;
  onCrash: (error: unknown, component: string) => void;
  /** Loads the app afresh. A browser needs this to try again for code that it failed to fetch. */
  reload?: () => void;
}

export const HostContext = createContext<Host | undefined>(undefined);
export const useHost = (): Host => useProvided(HostContext);
export const useFeatures = (): Host['features'] => useHost().features;
export const useMapView = (): MapKit => useHost().map;
