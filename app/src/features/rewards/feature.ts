import type { AppFeature } from '../../shell/feature';

export const rewards: AppFeature = {};
