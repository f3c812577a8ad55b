import Siren from 'lucide-react-native/icons/siren';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { NotHere } from '../../shell';
import { type AppFeature, createPreloaded } from '../../shell/feature';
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
    Home: { path: '', title: 'Home', ...createPreloaded(HomeScreen) },
    // It comes with Home, so that no lost connection can keep it from opening.
    Emergency: {
      path: 'emergency',
      title: 'Emergency numbers',
      ...createPreloaded(EmergencyScreen),
    },
    EditHome: {
      path: 'edit-home',
      title: 'Edit Home',
      load: async () => (await import('./edit-home-screen')).EditHomeScreen,
    },
    NotFound: { path: 'not-found', title: 'Not found', ...createPreloaded(NotHere) },
  },
  menu: [
    { screen: 'Emergency', icon: Siren, group: 'help' },
    { screen: 'EditHome', icon: SlidersHorizontal, group: 'settings' },
  ],
};
