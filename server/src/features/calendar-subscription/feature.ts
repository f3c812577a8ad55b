import type { Feature } from '../../feature';
import { calendarRoutes } from './routes';
import { createCalendarLinks } from './tables';

export const calendarSubscription: Feature = {
  migrations: { '0610-calendar-links': { up: createCalendarLinks } },
  routes: calendarRoutes,
  personalData: async ({ db }, { userId }) => ({
    calendarLinks: await db
      .selectFrom('calendarLinks')
      .select('createdAt')
      .where('userId', '=', userId)
      .execute(),
  }),
};
