import type { Feature } from '../../shell/feature';

export const grants: Feature = { pages: [] };
