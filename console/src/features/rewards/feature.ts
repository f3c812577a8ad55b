import type { Feature } from '../../shell/feature';

export const rewards: Feature = { pages: [] };
