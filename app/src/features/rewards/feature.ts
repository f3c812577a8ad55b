import Gift from 'lucide-react-native/icons/gift';
import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Rewards: NoParams;
  }
}

export const rewards: AppFeature = {
  screens: {
    Rewards: {
      path: 'rewards',
      title: 'Rewards',
      access: 'student',
      load: async () => (await import('./rewards-screen')).RewardsScreen,
    },
  },
  menu: [{ screen: 'Rewards', icon: Gift, group: 'mine' }],
};
