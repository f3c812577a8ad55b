import type { Feature } from '../../feature';

export const feeds: Feature = {};
