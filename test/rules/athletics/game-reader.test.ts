import { gamesImport } from '@campus/server/features/athletics/imports';
import fc from 'fast-check';
import ical, { type ICalEventData } from 'ical-generator';
import { expect, test } from 'vitest';
import { writeSidearmFeed } from '../../../dev/sample-campus/athletics/sidearm-feed';
import { preview } from '../../support/preview';

const START = Date.parse('2027-03-10T00:00:00Z');

function readGames(events: Partial<ICalEventData>[], calendarName?: string) {
  const calendar = ical({
    name: calendarName,
    events: events.map((event, index) => ({ id: `game-${index}`, start: new Date(START), ...event })),
  });
  return preview(gamesImport, 'games.ics', calendar.toString());
}

test.each([
  ['Elm University Football vs Oak State', { sport: 'Football', site: 'home', opponent: 'Oak State' }],
  ['Elm University Football vs. Oak State', { site: 'home', opponent: 'Oak State' }],
  [
    "Elm University Women's Soccer at Gardner-Webb",
    { site: 'away', opponent: 'Gardner-Webb', promotion: '' },
  ],
  ['Elm University Softball vs Oak- Senior Day', { opponent: 'Oak', promotion: 'Senior Day' }],
  ['[L] Elm University Softball vs Oak', { title: 'Softball vs Oak', result: 'L' }],
  ['Elm University Field Hockey vs Oak', { sport: 'Field Hockey' }],
  ['Hall of Fame Dinner', { title: 'Hall of Fame Dinner', site: 'meet' }],
])('reads the summary "%s"', async (summary, expected) => {
  const { records } = await readGames([{ summary }], 'Elm University Athletics');
  expect(records).toMatchObject([expected]);
});

test("with no calendar name, the school's name is the titles' common prefix", async () => {
  const { records } = await readGames([
    { summary: "Elm State Men's Basketball vs Oak" },
    { summary: "Elm State Men's Basketball at Pine" },
  ]);
  expect(records).toMatchObject([
    { title: "Men's Basketball vs Oak" },
    { title: "Men's Basketball at Pine" },
  ]);
});

test('the score and the links are taken out of the description', async () => {
  const summary = '[W] Elm Football vs Oak';
  const description = [summary, 'W 31-28', 'TV: Channel 4', 'Tickets: https://elm.example/tickets'].join(
    '\n',
  );
  const { records } = await readGames([{ summary, description }], 'Elm');
  expect(records).toMatchObject([
    { result: 'W 31-28', description: 'TV: Channel 4', ticketsUrl: 'https://elm.example/tickets' },
  ]);
});

test('a link that is not http or https is dropped', async () => {
  const { records } = await readGames([
    { summary: 'Football vs Oak', description: 'Tickets: javascript:alert(1)' },
  ]);
  expect(records).toMatchObject([{ ticketsUrl: null }]);
});

test('a Sidearm feed round-trips its sport, site, opponent and result', async () => {
  const games = fc.record({
    sport: fc.constantFrom('Football', "Women's Basketball", 'Swimming & Diving', 'Field Hockey', 'Squash'),
    site: fc.constantFrom('home', 'away', 'meet'),
    opponent: fc.constantFrom(
      'Texas A&M',
      "Saint Mary's",
      'Wilkes-Barre',
      'University at Albany',
      'Montréal',
    ),
    result: fc.constantFrom(undefined, 'W 3-1', 'L 66-70 OT', 'T 1-1', '9th of 17'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(games, { minLength: 1, maxLength: 5 }), async (season) => {
      const feed = writeSidearmFeed(
        season.map(({ sport, site, opponent, result }, index) => ({
          uid: `game-${index}`,
          start: START + index * 60_000,
          matchup: [sport, { home: 'vs', away: 'at', meet: '' }[site], opponent].join(' '),
          location: 'Elmton, N.Y.',
          result,
        })),
      );
      const { records } = await preview(gamesImport, 'games.ics', feed);
      expect(records).toMatchObject(season.map((game) => ({ ...game, result: game.result ?? null })));
    }),
  );
});

test('any summary and description yield a game or a reported problem', async () => {
  const text = fc
    .array(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(' vs ', ' at ', '  ', '- ', '[W] ', '\n')),
    )
    .map((parts) => parts.join(''));
  await fc.assert(
    fc.asyncProperty(text, text, async (summary, description) => {
      const { records, problems } = await readGames([{ summary, description }]);
      expect(records.length + problems.length).toBeGreaterThan(0);
    }),
  );
});
