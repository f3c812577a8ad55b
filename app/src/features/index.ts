import type { AppFeature } from '../shell/feature';
import { accounts } from './accounts/feature';
import { aid } from './aid/feature';
import { announcements } from './announcements/feature';
import { athletics } from './athletics/feature';
import { billing } from './billing/feature';
import { buildings } from './buildings/feature';
import { calendarSubscription } from './calendar-subscription/feature';
import { checkIn } from './check-in/feature';
import { courses } from './courses/feature';
import { directory } from './directory/feature';
import { events } from './events/feature';
import { home } from './home/feature';
import { map } from './map/feature';
import { more } from './more/feature';
import { news } from './news/feature';
import { reminders } from './reminders/feature';
import { resources } from './resources/feature';
import { rewards } from './rewards/feature';
import { schedule } from './schedule/feature';
import { search } from './search/feature';
import { shuttles } from './shuttles/feature';
import { waitlists } from './waitlists/feature';
import { welcome } from './welcome/feature';

/** In the order of their rows in More, and of their results in a search. */
export const features: readonly AppFeature[] = [
  home,
  welcome,
  more,
  search,
  schedule,
  courses,
  billing,
  checkIn,
  rewards,
  waitlists,
  calendarSubscription,
  buildings,
  directory,
  news,
  events,
  athletics,
  map,
  shuttles,
  reminders,
  resources,
  aid,
  announcements,
  accounts,
];
