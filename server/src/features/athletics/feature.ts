import type { Feature } from '../../feature';

export const athletics: Feature = {};
