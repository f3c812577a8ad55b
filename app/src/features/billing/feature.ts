import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Billing: NoParams;
  }
}

export const billing: AppFeature = {};
