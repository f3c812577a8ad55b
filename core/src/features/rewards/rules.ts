import { dateAt, type Instant, type Zone } from '../../campus-time';
import type { PastCheckIn } from '../check-in/contract';
import { totalPoints } from '../check-in/rules';
import type { SeasonFields } from './content';
import type { PrizeStanding, SeasonStanding } from './contract';

export type PrizeState = 'ahead' | 'earned' | 'collected';

export function seasonPoints(
  { firstDay, lastDay }: Pick<SeasonFields, 'firstDay' | 'lastDay'>,
  checkIns: readonly Pick<PastCheckIn, 'checkedInAt' | 'points'>[],
  zone: Zone,
): number {
  return totalPoints(
    checkIns.filter(({ checkedInAt }) => {
      const day = dateAt(zone, Date.parse(checkedInAt));
      return firstDay <= day && day <= lastDay;
    }),
  );
}

export function prizeState(prize: PrizeStanding, season: SeasonStanding): PrizeState {
  if (prize.collectedAt) return 'collected';
  return season.points >= prize.points ? 'earned' : 'ahead';
}

/** The lowest prize in that state. */
export function firstPrize(season: SeasonStanding, state: PrizeState): PrizeStanding | undefined {
  return season.prizes.find((prize) => prizeState(prize, season) === state);
}

export const hasEnded = (season: SeasonStanding, zone: Zone, now: Instant): boolean =>
  season.lastDay < dateAt(zone, now);

export interface Progress {
  prize: PrizeStanding;
  pointsToGo: number;
}

/** The way to the next prize, while there is one and time to earn it. */
export function progressOf(season: SeasonStanding, zone: Zone, now: Instant): Progress | undefined {
  const prize = hasEnded(season, zone, now) ? undefined : firstPrize(season, 'ahead');
  return prize && { prize, pointsToGo: prize.points - season.points };
}
