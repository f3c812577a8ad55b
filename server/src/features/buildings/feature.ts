import type { Feature } from '../../feature';

export const buildings: Feature = {};
