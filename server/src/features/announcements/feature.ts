import { announcementContent } from '@campus/core/features/announcements/content';
import { getAnnouncements, getMyAnnouncements } from '@campus/core/features/announcements/contract';
import type { Feature } from '../../feature';
import { heldRoute } from '../../http/held-route';
import { route } from '../../http/route';
import { oldestListed, readPersonalAnnouncements, readPublicAnnouncements } from './read-announcements';
import { createAnnouncements } from './tables';

export const announcements: Feature = {
  migrations: { '0400-announcements': { up: createAnnouncements } },
  content: [{ type: announcementContent }],
  routes: (context) => [
    heldRoute(context, getAnnouncements, ['announcements', 'flags'], async (_input, now) => ({
      items: await readPublicAnnouncements(context, now),
    })),
    route(getMyAnnouncements, async ({ viewer }) => ({
      items: await readPersonalAnnouncements(context, viewer),
    })),
  ],
  jobs: [
    {
      name: 'erase_old_announcements',
      repeats: 'nightly',
      async run({ db, clock }) {
        await db
          .deleteFrom('personalAnnouncements')
          .where('publishedAt', '<=', oldestListed(clock.now()))
          .execute();
      },
    },
  ],
  personalData: async ({ db }, { universityId }) => ({
    announcements: await db
      .selectFrom('personalAnnouncements')
      .select(['title', 'body', 'publishedAt'])
      .where('universityId', '=', universityId)
      .execute(),
  }),
  erasePersonalData: (transaction, { universityId }) =>
    transaction.deleteFrom('personalAnnouncements').where('universityId', '=', universityId).execute(),
};
