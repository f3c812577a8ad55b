import type { Feature } from '../../shell/feature';

export const athletics: Feature = { pages: [] };
