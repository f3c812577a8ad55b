import { getConfig } from '@campus/core/features/config/contract';
import { createContentHistory } from '../../content/content-table';
import { createFlags } from '../../content/flags';
import { createSearchTextFunction } from '../../db/search-text';
import type { Feature } from '../../feature';
import { heldRoute } from '../../http/held-route';

export const config: Feature = {
  migrations: {
    '0001-content-history': { up: createContentHistory },
    '0002-flags': { up: createFlags },
    '0003-search-text': { up: createSearchTextFunction },
  },
  routes(context) {
    const { campus, flags, identity, courses, billing, mailer } = context;
    return [
      heldRoute(context, getConfig, ['flags'], async () => ({
        campus: campus.profile,
        zone: campus.zone,
        flags: await flags(),
        offers: { signIn: !!identity, courses: !!courses, billing: !!billing, mail: !!mailer },
      })),
    ];
  },
};
