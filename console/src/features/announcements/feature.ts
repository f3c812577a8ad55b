import type { Feature } from '../../shell/feature';

export const announcements: Feature = { pages: [] };
