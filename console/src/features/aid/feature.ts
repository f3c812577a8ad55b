import type { Feature } from '../../shell/feature';

export const aid: Feature = { pages: [] };
