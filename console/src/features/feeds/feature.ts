import type { Feature } from '../../shell/feature';

export const feeds: Feature = { pages: [] };
