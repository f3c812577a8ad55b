import type { AppFeature } from '../../shell/feature';
import { RemindersBackground } from './reminders-background';

export const reminders: AppFeature = {
  Background: RemindersBackground,
  backgroundWork: async (runtime) => (await import('./sync-in-background')).syncInBackground(runtime),
};
