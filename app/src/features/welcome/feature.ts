import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { AppFeature } from '../../shell/feature';
import { RegisterPersona } from './register-persona';

declare module '../../shell/feature' {
  interface Screens {
    Welcome: NoParams;
  }
}

export const welcome: AppFeature = {
  screens: {
    Welcome: {
      path: 'welcome',
      title: 'Switch persona',
      load: async () => (await import('./switch-persona-screen')).SwitchPersonaScreen,
    },
  },
  menu: [{ screen: 'Welcome', icon: ArrowLeftRight, group: 'settings' }],
  Background: RegisterPersona,
};
