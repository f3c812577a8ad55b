import { HOUR } from '@campus/core/campus-time';
import { getReminders, saveReminders } from '@campus/core/features/reminders/contract';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { mirrorReminders, readReminders } from './stored-reminders';
import { createReminders } from './table';

export const reminders: Feature = {
  migrations: { '0510-reminders': { up: createReminders } },
  routes: ({ db, clock }) => [
    route(getReminders, async ({ viewer }) => ({
      items: await readReminders(db, viewer.userId, clock.now()),
    })),
    route(saveReminders, ({ viewer, input }) => mirrorReminders(db, viewer.userId, input.items, clock.now())),
  ],
  jobs: [
    {
      name: 'erase_past_reminders',
      repeats: 'hourly',
      async run({ db, clock }) {
        await db
          .deleteFrom('reminders')
          .where('departsAt', '<', new Date(clock.now() - HOUR))
          .execute();
      },
    },
  ],
  personalData: async ({ db, clock }, { userId }) => ({
    'Shuttle reminders': await readReminders(db, userId, clock.now()),
  }),
};
