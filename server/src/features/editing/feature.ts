import type { Feature } from '../../feature';

export const editing: Feature = {};
