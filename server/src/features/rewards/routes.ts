import { ApiError } from '@campus/core/api/errors';
import { pointsText } from '@campus/core/features/check-in/rules';
import { getMyRewards, type SeasonStanding } from '@campus/core/features/rewards/contract';
import { collectPrize, getStudentRewards } from '@campus/core/features/rewards/desk-contract';
import { prizeState } from '@campus/core/features/rewards/rules';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { type Route, route } from '../../http/route';
import { standingsReader, worthShowing } from './standings';

function refuseUnearned(seasons: SeasonStanding[], prizeId: string): void {
  for (const season of seasons) {
    const prize = season.prizes.find(({ id }) => id === prizeId);
    if (!prize) continue;
    if (prizeState(prize, season) !== 'ahead') return;
    throw new ApiError(
      'refused',
      `The student is ${pointsText(prize.points - season.points)} short of this prize.`,
    );
  }
  throw notFound();
}

export function rewardRoutes(context: Context): Route[] {
  const readStandings = standingsReader(context);
  const rewardsOf = async (userId: string): Promise<{ items: SeasonStanding[] }> => ({
    items: worthShowing(context, await readStandings(userId)),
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
