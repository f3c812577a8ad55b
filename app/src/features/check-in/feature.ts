import Medal from 'lucide-react-native/icons/medal';
import type { AppFeature } from '../../shell/feature';
import { OpenCheckInCard } from './open-check-in-card';
import { PointsCard } from './points-card';

declare module '../../shell/feature' {
  interface Screens {
    Points: NoParams;
  }
}

export const checkIn: AppFeature = {
  screens: {
    Points: {
      path: 'points',
      title: 'Points',
      access: 'student',
      load: async () => (await import('./points-screen')).PointsScreen,
    },
  },
  cards: [
    { id: 'check-in', title: 'Game check-in', access: 'student', Card: OpenCheckInCard },
    { id: 'points', title: 'Points', access: 'student', Card: PointsCard },
  ],
  menu: [{ screen: 'Points', icon: Medal, group: 'mine' }],
};
