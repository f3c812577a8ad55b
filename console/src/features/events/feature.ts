import { dateAt } from '@campus/core/campus-time';
import { eventContent } from '@campus/core/features/events/content';
import EventIcon from '@mui/icons-material/EventOutlined';
import { contentResource } from '../../content/content-resource';
import { timeFilter } from '../../content/filters';
import type { Feature } from '../../shell/feature';
import { EventForm } from './event-form';

export const events: Feature = {
  pages: [
    contentResource({
      type: eventContent,
      title: 'Events',
      singular: 'event',
      icon: EventIcon,
      description: 'Add events here, or add your campus calendar under Feeds and they arrive by themselves.',
      row: ({ title, startsAt, allDay, locationName, category, cancelled }, { zone, format, when }) => ({
        title,
        details: [
          allDay ? `${format.date(dateAt(zone, Date.parse(startsAt)), 'withYear')}, all day` : when(startsAt),
          locationName,
          category,
        ],
        badge: cancelled && { label: 'Cancelled', tone: 'error' },
      }),
      sort: { field: 'startsAt', order: 'ASC' },
      filters: [timeFilter('endsAt')],
      uploadKind: 'events',
      Form: EventForm,
    }),
  ],
};
