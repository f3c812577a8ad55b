import type { AppFeature } from '../../shell/feature';

export const reminders: AppFeature = {};
