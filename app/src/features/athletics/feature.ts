import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Athletics: NoParams;
    Game: { id: string };
  }
}

export const athletics: AppFeature = {};
