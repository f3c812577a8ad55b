import { dateAt } from '@campus/core/campus-time';
import type { SeasonStanding } from '@campus/core/features/rewards/contract';
import { hasEnded, listEarnedPrizes, sumSeasonPoints } from '@campus/core/features/rewards/rules';
import { sql } from 'kysely';
import { liveRecords } from '../../content/content-table';
import type { Context } from '../../context';

interface RewardHistory {
  checkIns: { checkedInAt: string; points: number }[] | null;
  collectedAtByPrizeId: Record<string, string> | null;
}

// Every check-in is followed by this read, so it is one prepared statement.
const selectRewardHistory = {
  name: 'select-reward-history',
  text: `select
    (select json_agg(json_build_object('checkedInAt', checked_in_at, 'points', points))
      from check_ins where user_id = $1) as "checkIns",
    (select json_object_agg(prize_id, collected_at)
      from prize_collections where user_id = $1) as "collectedAtByPrizeId"`,
};

/** A student's standing in each season that has begun, the one that ends last coming first. */
export type ReadStandings = (userId: string) => Promise<SeasonStanding[]>;

export function standingsReader({ db, pool, hold, campus: { zone } }: Context): ReadStandings {
  const programme = hold({
    tables: ['seasons', 'prizes'],
    load: async (now) => ({
      seasons: await liveRecords(db, 'seasons', now, {
        where: sql`fields ->> 'firstDay' <= ${dateAt(zone, now)}`,
        orderBy: sql`fields ->> 'lastDay' desc`,
      }),
      prizes: await liveRecords(db, 'prizes', now, { orderBy: sql`fields -> 'points'` }),
    }),
  });

  return async (userId) => {
    const { seasons, prizes } = await programme();
    if (seasons.length === 0) return [];
    const [history] = (await pool.query<RewardHistory>({ ...selectRewardHistory, values: [userId] })).rows;
    return seasons.map((season) => ({
      ...season,
      points: sumSeasonPoints(season, history?.checkIns ?? [], zone),
      prizes: prizes
        .filter(({ seasonId }) => seasonId === season.id)
        .map((prize) => ({ ...prize, collectedAt: history?.collectedAtByPrizeId?.[prize.id] ?? null })),
    }));
  };
}

/** A season is shown while it runs, and afterwards for as long as a prize waits to be collected. */
export function selectVisibleSeasons(
  { campus, clock }: Context,
  seasons: SeasonStanding[],
): SeasonStanding[] {
  return seasons.filter((season) =>
    hasEnded(season, campus.zone, clock.now())
      ? listEarnedPrizes(season).length > 0
      : season.prizes.length > 0,
  );
}
