import { ApiError } from '@campus/core/api/errors';
import { formatPoints } from '@campus/core/features/check-in/rules';
import { getMyRewards, type SeasonStanding } from '@campus/core/features/rewards/contract';
import { collectPrize, getStudentRewards } from '@campus/core/features/rewards/desk-contract';
import { getPrizeState } from '@campus/core/features/rewards/rules';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { type Route, route } from '../../http/route';
import { standingsReader, selectVisibleSeasons } from './standings';

function refuseUnearned(seasons: SeasonStanding[], prizeId: string): void {
  for (const season of seasons) {
    const prize = season.prizes.find(({ id }) => id === prizeId);
    if (!prize) continue;
    if (getPrizeState(prize, season) !== 'unearned') return;
    throw new ApiError(
      'refused',
      `The student is ${formatPoints(prize.points - season.points)} short of this prize.`,
    );
  }
  throw notFound();
}

export function rewardRoutes(context: Context): Route[] {
  const readStandings = standingsReader(context);
  const rewardsOf = async (userId: string): Promise<{ items: SeasonStanding[] }> => ({
    items: selectVisibleSeasons(context, await readStandings(userId)),
  });

  return [
    route(getMyRewards, ({ viewer }) => rewardsOf(viewer.userId)),
    route(getStudentRewards, ({ input }) => rewardsOf(input.userId)),
    route(collectPrize, async ({ input, editor }) => {
      refuseUnearned(await readStandings(input.userId), input.prizeId);
      await context.db
        .insertInto('prizeCollections')
        .values({ ...input, collectedAt: new Date(context.clock.now()), handedOutBy: editor.name })
        .onConflict((conflict) => conflict.doNothing())
        .returning('prizeId')
        .executeTakeFirstOrThrow(() => new ApiError('conflict', 'This prize has already been collected.'));
      return {};
    }),
  ];
}
