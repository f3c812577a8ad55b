import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Shuttles: NoParams;
    Route: { id: string; stop?: string };
  }
}

export const shuttles: AppFeature = {};
