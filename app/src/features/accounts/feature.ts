import UserRound from 'lucide-react-native/icons/user-round';
import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Account: NoParams;
  }
}

export const accounts: AppFeature = {
  screens: {
    Account: {
      path: 'account',
      title: 'Account',
      access: 'signed-in',
      load: async () => (await import('./account-screen')).AccountScreen,
    },
  },
  menu: [{ screen: 'Account', icon: UserRound, group: 'settings' }],
};
