import { eventContent } from '@campus/core/features/events/content';
import type { Feature } from '../../feature';
import { findEndedCalendar, unmatchedPlaces } from './findings';
import { eventsImport } from './import-events';
import { eventRoutes } from './routes';
import { createEvents } from './tables';

export const events: Feature = {
  migrations: { '0302-events': { up: createEvents } },
  routes: eventRoutes,
  content: [{ type: eventContent }],
  importKinds: [eventsImport],
  findings: async (context) => [...(await findEndedCalendar(context)), ...(await unmatchedPlaces(context))],
};
