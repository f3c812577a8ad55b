import type { AppFeature } from '../../shell/feature';

export const calendarSubscription: AppFeature = {};
