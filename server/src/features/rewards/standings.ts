import { dateAt } from '@campus/core/campus-time';
import type { SeasonStanding } from '@campus/core/features/rewards/contract';
import { hasEnded, listEarnedPrizes, sumSeasonPoints } from '@campus/core/features/rewards/rules';
import { sql } from 'kysely';
import { liveRecords } from '../../content/content-table';
import type { Context } from '../../context';
import { readPoints } from '../check-in/read-points';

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
    const [{ checkIns }, collections] = await Promise.all([
      readPoints(pool, userId),
      db
        .selectFrom('prizeCollections')
        .select(['prizeId', 'collectedAt'])
        .where('userId', '=', userId)
        .execute(),
    ]);
    const collected = new Map(
      collections.map(({ prizeId, collectedAt }) => [prizeId, collectedAt.toISOString()]),
    );
    return seasons.map((season) => ({
      ...season,
      points: sumSeasonPoints(season, checkIns, zone),
      prizes: prizes
        .filter(({ seasonId }) => seasonId === season.id)
        .map((prize) => ({ ...prize, collectedAt: collected.get(prize.id) ?? null })),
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
