import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Map: { building?: string; route?: string };
    Directions: { to: string; from?: string };
  }
}

export const map: AppFeature = {};
