import type { Feature } from '../../feature';

export const waitlists: Feature = {};
