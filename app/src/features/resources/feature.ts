import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Resources: NoParams;
  }
}

export const resources: AppFeature = {};
