import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Buildings: NoParams;
    Building: { id: string };
  }
}

export const buildings: AppFeature = {};
