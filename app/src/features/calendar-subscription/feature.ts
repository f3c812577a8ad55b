import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    CalendarSubscription: NoParams;
  }
}

export const calendarSubscription: AppFeature = {
  screens: {
    CalendarSubscription: {
      path: 'schedule/subscription',
      title: 'Calendar subscription',
      access: 'member',
      load: async () => (await import('./subscription-screen')).SubscriptionScreen,
    },
  },
  menu: [{ screen: 'CalendarSubscription', icon: CalendarSync, group: 'mine' }],
};
