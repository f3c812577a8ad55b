import { listHeadlines, listNews } from '@campus/core/features/news/contract';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { AppFeature } from '../../shell/feature';
import { NewsCard } from './news-card';

declare module '../../shell/feature' {
  interface Screens {
    News: { tag?: string };
    Article: { id: string };
  }
}

export const news: AppFeature = {
  screens: {
    News: { path: 'news', title: 'News', load: async () => (await import('./news-screen')).NewsScreen },
    Article: {
      path: 'news/:id',
      title: 'Article',
      load: async () => (await import('./article-screen')).ArticleScreen,
    },
  },
  cards: [{ id: 'news', title: 'News', Card: NewsCard }],
  menu: [{ screen: 'News', icon: Newspaper, group: 'campus' }],
  search: [
    { title: 'News', icon: Newspaper, load: async () => (await import('./use-news-search')).useNewsSearch },
  ],
  prefetch: [listHeadlines],
  offline: [listNews],
};
