import type { Feature } from '../../shell/feature';

export const shuttles: Feature = { pages: [] };
