import type { Feature } from '../../feature';

export const grants: Feature = {};
