import type { Feature } from '../../feature';

export const phoneApp: Feature = {};
