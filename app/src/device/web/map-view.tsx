import { lazy } from 'react';
import type { MapKit } from '../map-view';

/** MapLibre is larger than the rest of the app, so it loads when a map is first shown. */
export const webMap: MapKit = {
  View: lazy(async () => ({ default: (await import('./maplibre-view')).MapLibreView })),
};
