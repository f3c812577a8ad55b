import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Search: NoParams;
  }
}

export const search: AppFeature = {
  screens: {
    Search: {
      path: 'search',
      title: 'Search',
      load: async () => (await import('./search-screen')).SearchScreen,
    },
  },
};
