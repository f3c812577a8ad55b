import type { Feature } from '../../feature';

export const checkIn: Feature = {};
