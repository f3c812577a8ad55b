import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Schedule: NoParams;
  }
}

export const schedule: AppFeature = {};
