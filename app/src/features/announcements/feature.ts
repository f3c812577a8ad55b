import type { AppFeature } from '../../shell/feature';

export const announcements: AppFeature = {};
