import { listBuildings } from '@campus/core/features/buildings/contract';
import Landmark from 'lucide-react-native/icons/landmark';
import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Buildings: NoParams;
    Building: { id: string };
  }
}

export const buildings: AppFeature = {
  screens: {
    Buildings: {
      path: 'buildings',
      title: 'Buildings',
      load: async () => (await import('./buildings-screen')).BuildingsScreen,
    },
    Building: {
      path: 'buildings/:id',
      title: 'Building',
      load: async () => (await import('./building-screen')).BuildingScreen,
    },
  },
  menu: [{ screen: 'Buildings', icon: Landmark, group: 'campus' }],
  search: [
    {
      title: 'Buildings',
      icon: Landmark,
      load: async () => (await import('./use-building-search')).useBuildingHits,
    },
  ],
  offline: [listBuildings],
};
