import type { Feature } from '../../feature';

export const shuttles: Feature = {};
