import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Points: NoParams;
  }
}

export const checkIn: AppFeature = {};
