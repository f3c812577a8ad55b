import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Waitlists: NoParams;
  }
}

export const waitlists: AppFeature = {};
