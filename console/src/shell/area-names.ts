import type { Area } from '@campus/core/access';

export const areaNames: Record<Area, string> = {
  news: 'News',
  events: 'Events',
  places: 'Places',
  athletics: 'Athletics',
  shuttles: 'Shuttles',
  registrar: 'Registrar',
  directory: 'Directory',
  resources: 'Resources',
  aid: 'Financial aid',
};
