import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Account: NoParams;
  }
}

export const accounts: AppFeature = {};
