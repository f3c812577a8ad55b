import type { Feature } from '../../feature';

export const webApp: Feature = {};
