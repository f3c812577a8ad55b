import type { Feature } from '../../feature';

export const uploads: Feature = {};
