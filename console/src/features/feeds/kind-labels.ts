import type { FeedKind } from '@campus/core/features/feeds/kinds';

export const kindLabels: Record<FeedKind, string> = {
  news: 'News (RSS or Atom)',
  events: 'Events (iCalendar)',
  athletics: 'Games (iCalendar)',
  shuttles: 'Shuttle timetable (GTFS)',
};
