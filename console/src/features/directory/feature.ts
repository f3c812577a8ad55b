import type { Feature } from '../../shell/feature';

export const directory: Feature = { pages: [] };
