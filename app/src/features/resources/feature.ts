import { getResources } from '@campus/core/features/resources/contract';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { AppFeature } from '../../shell/feature';
import { ResourcesCard } from './resources-card';

declare module '../../shell/feature' {
  interface Screens {
    Resources: NoParams;
  }
}

export const resources: AppFeature = {
  screens: {
    Resources: {
      path: 'resources',
      title: 'Resources',
      load: async () => (await import('./resources-screen')).ResourcesScreen,
    },
  },
  cards: [{ id: 'resources', title: 'Resources', Card: ResourcesCard }],
  menu: [{ screen: 'Resources', icon: LibraryBig, group: 'campus' }],
  search: [
    {
      title: 'Resources',
      icon: LibraryBig,
      load: async () => (await import('./use-resource-search')).useResourceSearch,
    },
  ],
  offline: [getResources],
};
