import { getBaseMap } from '@campus/core/features/map/contract';
import { getRouteLines } from '@campus/core/features/shuttles/contract';
import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    /** The ids of a building, or of a shuttle route and one of its stops. */
    Map: { building?: string; route?: string; stop?: string };
    /** Building ids. Without `from`, the route starts at the device's location. */
    Directions: { to: string; from?: string };
  }
}

export const map: AppFeature = {
  screens: {
    Map: { path: 'map', title: 'Map', load: async () => (await import('./map-screen')).MapScreen },
    Directions: {
      path: 'directions/:to',
      title: 'Directions',
      load: async () => (await import('./directions/directions-screen')).DirectionsScreen,
    },
  },
  offline: [getBaseMap, getRouteLines],
};
