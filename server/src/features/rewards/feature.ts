import type { Feature } from '../../feature';

export const rewards: Feature = {};
