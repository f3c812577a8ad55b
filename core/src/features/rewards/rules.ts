import { dateAt, type Instant, type Zone } from '../../campus-time';
import type { PastCheckIn } from '../check-in/contract';
import { sumPoints } from '../check-in/rules';
import type { SeasonFields } from './content';
import type { PrizeStanding, SeasonStanding } from './contract';

export type PrizeState = 'unearned' | 'earned' | 'collected';

export function sumSeasonPoints(
  { firstDay, lastDay }: Pick<SeasonFields, 'firstDay' | 'lastDay'>,
  checkIns: readonly Pick<PastCheckIn, 'checkedInAt' | 'points'>[],
  zone: Zone,
): number {
  return sumPoints(
    checkIns.filter(({ checkedInAt }) => {
      const day = dateAt(zone, Date.parse(checkedInAt));
      return firstDay <= day && day <= lastDay;
    }),
  );
}

export function getPrizeState(prize: PrizeStanding, season: SeasonStanding): PrizeState {
  if (prize.collectedAt) return 'collected';
  return season.points >= prize.points ? 'earned' : 'unearned';
}

/** Prizes that are earned and not yet collected. */
export function listEarnedPrizes(season: SeasonStanding): PrizeStanding[] {
  return season.prizes.filter((prize) => getPrizeState(prize, season) === 'earned');
}

export const hasEnded = (season: SeasonStanding, zone: Zone, now: Instant): boolean =>
  season.lastDay < dateAt(zone, now);

export interface Progress {
  prize: PrizeStanding;
  pointsToGo: number;
}

/** The lowest unearned prize. Undefined when there is none, or the season has ended. */
export function getProgress(season: SeasonStanding, zone: Zone, now: Instant): Progress | undefined {
  if (hasEnded(season, zone, now)) return undefined;
  const prize = season.prizes.find((candidate) => getPrizeState(candidate, season) === 'unearned');
  return prize && { prize, pointsToGo: prize.points - season.points };
}
