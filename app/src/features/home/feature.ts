import Siren from 'lucide-react-native/icons/siren';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { NotHere } from '../../shell';
import type { AppFeature } from '../../shell/feature';
import { EmergencyScreen } from './emergency-screen';
import { HomeScreen } from './home-screen';

declare module '../../shell/feature' {
  interface Screens {
    EditHome: NoParams;
    Emergency: NoParams;
    NotFound: NoParams;
  }
}

export const home: AppFeature = {
  screens: {
    Home: { path: '', title: 'Home', load: () => Promise.resolve(HomeScreen) },
    // It comes with Home, so that no lost connection can keep it from opening.
    Emergency: {
      path: 'emergency',
      title: 'Emergency numbers',
      load: () => Promise.resolve(EmergencyScreen),
    },
    EditHome: {
      path: 'edit-home',
      title: 'Edit Home',
      load: async () => (await import('./edit-home-screen')).EditHomeScreen,
    },
    NotFound: { path: 'not-found', title: 'Not found', load: () => Promise.resolve(NotHere) },
  },
  menu: [
    { screen: 'Emergency', icon: Siren, group: 'help' },
    { screen: 'EditHome', icon: SlidersHorizontal, group: 'settings' },
  ],
};
