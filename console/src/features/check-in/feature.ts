import type { Feature } from '../../shell/feature';

export const checkIn: Feature = { pages: [] };
