import type { Feature } from '../../feature';

export const map: Feature = {};
