import { listGames, listNextGames } from '@campus/core/features/athletics/contract';
import Trophy from 'lucide-react-native/icons/trophy';
import type { AppFeature } from '../../shell/feature';
import { AthleticsCard } from './athletics-card';

declare module '../../shell/feature' {
  interface Screens {
    Athletics: { tab?: string };
    Game: { id: string };
  }
}

export const athletics: AppFeature = {
  screens: {
    Athletics: {
      path: 'athletics',
      title: 'Athletics',
      load: async () => (await import('./athletics-screen')).AthleticsScreen,
    },
    Game: {
      path: 'athletics/:id',
      title: 'Game',
      load: async () => (await import('./game-screen')).GameScreen,
    },
  },
  cards: [{ id: 'athletics', title: 'Athletics', Card: AthleticsCard }],
  menu: [{ screen: 'Athletics', icon: Trophy, group: 'campus' }],
  search: [
    { title: 'Games', icon: Trophy, load: async () => (await import('./use-game-search')).useGameSearch },
  ],
  prefetch: [listNextGames],
  offline: [listGames],
};
