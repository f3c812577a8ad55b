import { getTimetable } from '@campus/core/features/shuttles/contract';
import BusFront from 'lucide-react-native/icons/bus-front';
import type { AppFeature } from '../../shell/feature';
import { ShuttlesCard } from './shuttles-card';

declare module '../../shell/feature' {
  interface Screens {
    Shuttles: NoParams;
    Route: { id: string; stop?: string };
    Stop: { id: string };
  }
}

export const shuttles: AppFeature = {
  screens: {
    Shuttles: {
      path: 'shuttles',
      title: 'Shuttles',
      load: async () => (await import('./shuttles-screen')).ShuttlesScreen,
    },
    Route: {
      path: 'shuttles/routes/:id',
      title: 'Route',
      load: async () => (await import('./route-screen')).RouteScreen,
    },
    Stop: {
      path: 'shuttles/stops/:id',
      title: 'Stop',
      load: async () => (await import('./stop-screen')).StopScreen,
    },
  },
  cards: [{ id: 'shuttles', title: 'Shuttles', Card: ShuttlesCard }],
  search: [
    {
      title: 'Shuttle stops',
      icon: BusFront,
      load: async () => (await import('./use-stop-search')).useStopSearch,
    },
  ],
  prefetch: [getTimetable],
  offline: [getTimetable],
};
