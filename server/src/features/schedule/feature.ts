import type { Feature } from '../../feature';

export const schedule: Feature = {};
