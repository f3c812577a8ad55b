import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Calendars: NoParams;
    Event: { id: string };
  }
}

export const events: AppFeature = {};
