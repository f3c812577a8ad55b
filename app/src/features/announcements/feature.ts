import { getAnnouncements, getMyAnnouncements } from '@campus/core/features/announcements/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { AppFeature } from '../../shell/feature';
import { AnnouncementNotifier } from './announcement-notifier';
import { AnnouncementsCard } from './announcements-card';
import { raiseCachedAnnouncements } from './raise-announcements';

declare module '../../shell/feature' {
  interface Screens {
    Announcements: NoParams;
  }
}

export const announcements: AppFeature = {
  screens: {
    Announcements: {
      path: 'announcements',
      title: 'Announcements',
      load: async () => (await import('./announcements-screen')).AnnouncementsScreen,
    },
  },
  cards: [{ id: 'announcements', title: 'Announcements', Card: AnnouncementsCard }],
  menu: [{ screen: 'Announcements', icon: Megaphone, group: 'campus' }],
  notificationSettings: { load: async () => (await import('./topic-settings')).TopicSettings },
  offline: [getAnnouncements, getMyAnnouncements],
  Background: AnnouncementNotifier,
  backgroundWork: raiseCachedAnnouncements,
};
