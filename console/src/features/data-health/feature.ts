import type { Feature } from '../../shell/feature';

export const dataHealth: Feature = { pages: [] };
