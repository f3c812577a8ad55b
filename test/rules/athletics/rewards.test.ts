import { isoInstant } from '@campus/core/campus-time';
import type { SeasonStanding } from '@campus/core/features/rewards/contract';
import {
  getPrizeState,
  getProgress,
  listEarnedPrizes,
  sumSeasonPoints,
} from '@campus/core/features/rewards/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCampusTime, zone } from './fixtures';

const MID_SEASON = parseCampusTime('2027-03-08T12:00');

function createSeason(points: number, levels: number[]): SeasonStanding {
  const prizes = levels.map((level) => ({
    id: String(level),
    name: `Prize ${level}`,
    points: level,
    collectedAt: null,
  }));
  return { id: 'spring', name: 'Spring', lastDay: '2027-03-31', howToCollect: '', points, prizes };
}

test('a season counts check-ins from its first campus day through its last', () => {
  const checkIns = ['2027-02-28T23:59', '2027-03-01T00:00', '2027-03-31T23:59', '2027-04-01T00:00'].map(
    (time, index) => ({
      checkedInAt: isoInstant(parseCampusTime(time)),
      points: 10 ** index,
    }),
  );
  expect(sumSeasonPoints({ firstDay: '2027-03-01', lastDay: '2027-03-31' }, checkIns, zone)).toBe(110);
});

test('a prize is earned at exactly its level', () => {
  expect(listEarnedPrizes(createSeason(50, [50, 51]))).toMatchObject([{ points: 50 }]);
});

test('a collected prize stays collected after a reversal lowers the points', () => {
  const prize = { id: 'towel', name: 'Towel', points: 50, collectedAt: isoInstant(MID_SEASON) };
  expect(getPrizeState(prize, createSeason(0, []))).toBe('collected');
});

test('progress counts the points to the lowest level above the total', () => {
  fc.assert(
    fc.property(fc.nat(500), fc.uniqueArray(fc.integer({ min: 1, max: 500 })), (points, levels) => {
      const season = createSeason(
        points,
        levels.toSorted((a, b) => a - b),
      );
      const higherLevels = levels.filter((level) => level > points);
      const expected = higherLevels.length > 0 ? Math.min(...higherLevels) - points : undefined;
      expect(getProgress(season, zone, MID_SEASON)?.pointsToGo).toBe(expected);
    }),
  );
});

test('an ended season shows no progress', () => {
  expect(getProgress(createSeason(10, [50]), zone, parseCampusTime('2027-04-01T00:00'))).toBeUndefined();
});
