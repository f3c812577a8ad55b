import { listEvents, listNextEvents } from '@campus/core/features/events/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { AppFeature } from '../../shell/feature';
import { EventsCard } from './events-card';

declare module '../../shell/feature' {
  interface Screens {
    /** `dates` is a named range such as "weekend", or "2027-03-10_2027-03-12". */
    Calendars: { calendar?: string; dates?: string; category?: string };
    Event: { id: string };
  }
}

export const events: AppFeature = {
  screens: {
    Calendars: {
      path: 'events',
      title: 'Calendars',
      load: async () => (await import('./calendars-screen')).CalendarsScreen,
    },
    Event: {
      path: 'events/:id',
      title: 'Event',
      load: async () => (await import('./event-screen')).EventScreen,
    },
  },
  cards: [{ id: 'events', title: 'Events', Card: EventsCard }],
  menu: [{ screen: 'Calendars', icon: CalendarDays, group: 'campus' }],
  search: [
    {
      title: 'Events',
      icon: CalendarDays,
      load: async () => (await import('./use-event-search')).useEventSearch,
    },
  ],
  prefetch: [listNextEvents],
  offline: [listEvents],
};
