import type { Feature } from '../../feature';

export const crashes: Feature = {};
