import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Directory: NoParams;
    Contact: { id: string };
  }
}

export const directory: AppFeature = {};
