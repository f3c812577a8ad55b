import type { Feature } from '../../shell/feature';

export const uploads: Feature = { pages: [] };
