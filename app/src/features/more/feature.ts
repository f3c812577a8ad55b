import Bell from 'lucide-react-native/icons/bell';
import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    More: NoParams;
    NotificationSettings: NoParams;
  }
}

export const more: AppFeature = {
  screens: {
    More: { path: 'more', title: 'More', load: async () => (await import('./more-screen')).MoreScreen },
    NotificationSettings: {
      path: 'more/notifications',
      title: 'Notification settings',
      load: async () => (await import('./notification-settings-screen')).NotificationSettingsScreen,
    },
  },
  menu: [{ screen: 'NotificationSettings', icon: Bell, group: 'settings' }],
};
