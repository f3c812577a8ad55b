import type { Feature } from '../../feature';

export const directory: Feature = {};
