import type { Feature } from '../../feature';

export const courses: Feature = {};
