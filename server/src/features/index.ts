import type { Feature } from '../feature';
import { accounts } from './accounts/feature';
import { aid } from './aid/feature';
import { announcements } from './announcements/feature';
import { athletics } from './athletics/feature';
import { billing } from './billing/feature';
import { buildings } from './buildings/feature';
import { calendarSubscription } from './calendar-subscription/feature';
import { checkIn } from './check-in/feature';
import { classChanges } from './class-changes/feature';
import { config } from './config/feature';
import { courses } from './courses/feature';
import { crashes } from './crashes/feature';
import { dataHealth } from './data-health/feature';
import { directory } from './directory/feature';
import { editing } from './editing/feature';
import { events } from './events/feature';
import { feeds } from './feeds/feature';
import { grants } from './grants/feature';
import { map } from './map/feature';
import { media } from './media/feature';
import { news } from './news/feature';
import { phoneApp } from './phone-app/feature';
import { reminders } from './reminders/feature';
import { resources } from './resources/feature';
import { rewards } from './rewards/feature';
import { schedule } from './schedule/feature';
import { setup } from './setup/feature';
import { shuttles } from './shuttles/feature';
import { uploads } from './uploads/feature';
import { waitlists } from './waitlists/feature';
import { webApp } from './web-app/feature';

export const features: readonly Feature[] = [
  config,
  accounts,
  grants,
  editing,
  media,
  feeds,
  uploads,
  dataHealth,
  buildings,
  map,
  news,
  events,
  athletics,
  checkIn,
  rewards,
  shuttles,
  reminders,
  announcements,
  schedule,
  waitlists,
  classChanges,
  calendarSubscription,
  courses,
  billing,
  directory,
  resources,
  aid,
  crashes,
  webApp,
  phoneApp,
  setup,
];
