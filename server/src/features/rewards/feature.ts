import { prizeContent, seasonContent } from '@campus/core/features/rewards/content';
import { sql } from 'kysely';
import type { Feature } from '../../feature';
import { rewardRoutes } from './routes';
import { createRewards } from './tables';

export const rewards: Feature = {
  migrations: { '0430-rewards': { up: createRewards } },
  content: [{ type: seasonContent }, { type: prizeContent }],
  routes: rewardRoutes,
  personalData: async ({ db }, { userId }) => ({
    prizesCollected: await db
      .selectFrom('prizeCollections')
      .innerJoin('prizes', 'prizes.id', 'prizeId')
      .select([sql<string>`fields ->> 'name'`.as('prize'), 'collectedAt'])
      .where('userId', '=', userId)
      .execute(),
  }),
};
