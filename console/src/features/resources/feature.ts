import type { Feature } from '../../shell/feature';

export const resources: Feature = { pages: [] };
