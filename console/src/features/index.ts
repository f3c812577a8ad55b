import type { Feature } from '../shell/feature';
import { aid } from './aid/feature';
import { announcements } from './announcements/feature';
import { athletics } from './athletics/feature';
import { buildings } from './buildings/feature';
import { checkIn } from './check-in/feature';
import { dataHealth } from './data-health/feature';
import { directory } from './directory/feature';
import { events } from './events/feature';
import { feeds } from './feeds/feature';
import { flags } from './flags/feature';
import { grants } from './grants/feature';
import { news } from './news/feature';
import { resources } from './resources/feature';
import { rewards } from './rewards/feature';
import { schedule } from './schedule/feature';
import { shuttles } from './shuttles/feature';
import { uploads } from './uploads/feature';

/** In the menu's order. */
export const features: readonly Feature[] = [
  dataHealth,
  uploads,
  feeds,
  news,
  events,
  announcements,
  buildings,
  shuttles,
  directory,
  resources,
  athletics,
  checkIn,
  rewards,
  schedule,
  aid,
  grants,
  flags,
];
