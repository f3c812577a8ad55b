import type { Feature } from '../../feature';

export const classChanges: Feature = {};
