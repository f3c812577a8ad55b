import type { Feature } from '../../shell/feature';

export const buildings: Feature = { pages: [] };
