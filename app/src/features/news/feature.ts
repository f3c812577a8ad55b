import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    News: NoParams;
    Article: { id: string };
  }
}

export const news: AppFeature = {};
