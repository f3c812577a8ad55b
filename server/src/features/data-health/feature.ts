import type { Feature } from '../../feature';

export const dataHealth: Feature = {};
