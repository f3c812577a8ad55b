import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Courses: NoParams;
  }
}

export const courses: AppFeature = {};
