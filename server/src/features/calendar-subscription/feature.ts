import type { Feature } from '../../feature';

export const calendarSubscription: Feature = {};
