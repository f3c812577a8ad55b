import { eventContent } from '@campus/core/features/events/content';
import type { Feature } from '../../feature';
import { eventsImport } from './import-events';
import { createEvents } from './tables';

export const events: Feature = {
  migrations: { '0302-events': { up: createEvents } },
  content: [{ type: eventContent }],
  importKinds: [eventsImport],
};
