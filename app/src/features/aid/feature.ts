import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    AidEstimator: NoParams;
  }
}

export const aid: AppFeature = {};
