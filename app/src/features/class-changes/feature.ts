import type { AppFeature } from '../../shell/feature';

export const classChanges: AppFeature = {};
