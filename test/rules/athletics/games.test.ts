import { gameContent } from '@campus/core/features/athletics/content';
import {
  searchGames,
  selectNextGames,
  selectPlayedGames,
  selectUpcomingGames,
} from '@campus/core/features/athletics/game-lists';
import { getCheckInWindow, getGamePhase } from '@campus/core/features/athletics/game-time';
import { parseScore } from '@campus/core/features/athletics/wording';
import { buildAgenda } from '@campus/core/features/events/agenda';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGame, parseCampusTime, zone } from './fixtures';

const game = createGame();
const withoutWindow = { ...game, checkInOpensAt: null, checkInClosesAt: null };

test.each([
  ['18:59', 'to-come'],
  ['19:25', 'under-way'],
  ['21:01', 'played'],
])('at %s a game from 19:00 to 21:00 is %s', (time, expected) => {
  expect(getGamePhase(game, zone, parseCampusTime(`2027-03-08T${time}`))).toBe(expected);
});

test('the calendar lists a game with no end time for as long as it is under way', () => {
  const openEndedGame = createGame({ endsAt: game.startsAt });
  const countListed = (time: string) =>
    buildAgenda([openEndedGame], undefined, zone, parseCampusTime(time)).length;
  expect(countListed('2027-03-08T21:30')).toBe(1);
  expect(countListed('2027-03-08T22:01')).toBe(0);
});

test('a game with no start time stays upcoming for its whole campus day', () => {
  const midnight = '2027-03-08T05:00:00.000Z';
  const untimedGame = createGame({ allDay: true, startsAt: midnight, endsAt: midnight });
  expect(getGamePhase(untimedGame, zone, parseCampusTime('2027-03-08T23:59'))).toBe('to-come');
  expect(getGamePhase(untimedGame, zone, parseCampusTime('2027-03-09T00:00'))).toBe('played');
});

test('a game that is not cancelled is always in exactly one of the two lists', () => {
  const instants = fc.integer({
    min: parseCampusTime('2027-03-08T00:00'),
    max: parseCampusTime('2027-03-10T00:00'),
  });
  const variants = fc.record({ allDay: fc.boolean(), result: fc.constantFrom(null, 'W 3-1') });
  fc.assert(
    fc.property(instants, variants, (now, overrides) => {
      const games = [createGame(overrides)];
      expect([...selectUpcomingGames(games, zone, now), ...selectPlayedGames(games, zone, now)]).toEqual(
        games,
      );
    }),
  );
});

test("Home's list keeps a game with check-in today, however many away games come first", () => {
  const awayGames = Array.from({ length: 30 }, () => createGame({ site: 'away', venueLat: null }));
  const nextGames = selectNextGames([...awayGames, game], zone, parseCampusTime('2027-03-08T09:00'));
  expect(nextGames).toHaveLength(11);
  expect(nextGames.at(-1)).toBe(game);
});

test('the default window runs from an hour before the start to the end', () => {
  expect(getCheckInWindow(withoutWindow)).toEqual({
    checkInOpensAt: '2027-03-08T23:00:00.000Z',
    checkInClosesAt: game.endsAt,
  });
});

test('the window of a game with no end closes three hours after the start', () => {
  expect(getCheckInWindow({ ...withoutWindow, endsAt: game.startsAt }).checkInClosesAt).toBe(
    '2027-03-09T03:00:00.000Z',
  );
});

test('a window that closes before it opens fails validation', () => {
  const { error } = gameContent.fields.safeParse({
    ...withoutWindow,
    checkInClosesAt: '2027-03-08T20:00:00Z',
  });
  expect(error?.issues).toMatchObject([{ path: ['checkInClosesAt'] }]);
});

test.each([
  ['W 72-68 OT', { outcome: 'Won', figures: '72-68 OT' }],
  ['L, 1-3', { outcome: 'Lost', figures: '1-3' }],
  ['T', { outcome: 'Tied', figures: '' }],
  ['T-3rd', { figures: 'T-3rd' }],
  ['W: 2nd | M: 1st', { figures: 'W: 2nd | M: 1st' }],
])('parses the result "%s"', (result, expected) => {
  expect(parseScore(result)).toEqual(expected);
});

test('search matches the starts of words in any order', () => {
  const mensGame = createGame({ title: "Men's Basketball vs Harlow" });
  const womensGame = createGame({ title: "Women's Basketball vs Harlow" });
  expect(searchGames([mensGame, womensGame, game], 'BASKET mens')).toEqual([mensGame]);
});
