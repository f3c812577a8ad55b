import type { Feature } from '../../feature';

export const aid: Feature = {};
