import { getMyWaitlists } from '@campus/core/features/waitlists/contract';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { readWaitlists } from './read-waitlists';

export const waitlists: Feature = {
  routes: (context) => [
    route(getMyWaitlists, async ({ viewer }) => ({
      items: await readWaitlists(context, viewer.universityId),
    })),
  ],
};
