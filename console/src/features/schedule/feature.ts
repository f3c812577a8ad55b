import type { Feature } from '../../shell/feature';

export const schedule: Feature = { pages: [] };
