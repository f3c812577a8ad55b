import { DAY, isoInstant, MINUTE } from '@campus/core/campus-time';
import { getGame, listGames } from '@campus/core/features/athletics/contract';
import { getMyPoints, postCheckIn } from '@campus/core/features/check-in/contract';
import { contentId } from '@campus/server/content/content-table';
import { athleticsFindings } from '@campus/server/features/athletics/findings';
import { expect } from 'vitest';
import { type SampleGame, writeSidearmFeed } from '../../../dev/sample-campus/athletics/sidearm-feed';
import { AT_VENUE, seedGame, seedVenue } from '../../scenarios/check-in';
import { test } from '../../support/api-test';
import { MONDAY_MORNING, type TestCampus } from '../../support/campus';

const START = Date.parse(MONDAY_MORNING) + 30 * MINUTE;
const homeGame: SampleGame = {
  uid: 'home',
  start: START,
  matchup: 'Volleyball vs Harlow',
  location: 'Wrenfield, N.Y., The Nest',
};
const awayGame: SampleGame = {
  uid: 'away',
  start: START + DAY,
  matchup: 'Volleyball at Tamarack',
  location: 'Tamarack, N.H.',
};

const importFeed = (campus: TestCampus, feed: string) =>
  campus.import('athletics', 'games.ics', feed, { confirmRemoval: true });

test('a game gains check-in as soon as a venue with a matching alias is added', async ({ campus }) => {
  await importFeed(campus, writeSidearmFeed([homeGame]));
  expect((await campus.guest(listGames, {})).items).toMatchObject([{ venueLat: null, pointsAwarded: null }]);

  await seedVenue(campus);
  expect((await campus.guest(listGames, {})).items).toMatchObject([
    { locationName: 'Kessler Arena', venueLat: AT_VENUE.lat, venueRadiusM: 150, pointsAwarded: 20 },
  ]);
});

test('untimed and cancelled games offer no check-in', async ({ campus }) => {
  await seedVenue(campus);
  await seedGame(campus, { allDay: true });
  await seedGame(campus, { cancelled: true });
  expect((await campus.guest(listGames, {})).items).toMatchObject([
    { checkInOpensAt: null },
    { checkInOpensAt: null },
  ]);
});

test("an editor's window replaces the default one", async ({ campus }) => {
  await seedVenue(campus);
  const window = { checkInOpensAt: isoInstant(START), checkInClosesAt: isoInstant(START + 20 * MINUTE) };
  const id = await seedGame(campus, window);
  expect(await campus.guest(getGame, { id })).toMatchObject(window);
});

test.for([
  { change: 'drops', feed: writeSidearmFeed([awayGame]) },
  { change: 'postpones', feed: writeSidearmFeed([{ ...homeGame, start: '2027-04-01' }]) },
  { change: 'relocates', feed: writeSidearmFeed([{ ...homeGame, location: 'Harlow, Mass.' }]) },
  {
    change: 'cancels',
    feed: writeSidearmFeed([homeGame]).replace('END:VEVENT', 'STATUS:CANCELLED\r\nEND:VEVENT'),
  },
])('a check-in survives an import that $change its game', async ({ feed }, { campus }) => {
  await seedVenue(campus);
  await importFeed(campus, writeSidearmFeed([homeGame, awayGame]));
  const student = await campus.signIn('student');
  const id = contentId(homeGame.uid);
  await student(postCheckIn, { eventId: id, ...AT_VENUE });

  await importFeed(campus, feed);

  expect(await student(getMyPoints, {})).toMatchObject({
    total: 20,
    checkIns: [{ title: 'Volleyball vs Harlow' }],
  });
  expect(await campus.guest(getGame, { id })).toMatchObject({ id });
});

test('an import removes a future game that left the feed, and keeps a past one', async ({ campus }) => {
  const pastGame = { ...homeGame, uid: 'past', start: START - 3 * DAY, result: 'W 3-0' };
  await importFeed(campus, writeSidearmFeed([pastGame, homeGame, awayGame]));
  await importFeed(campus, writeSidearmFeed([awayGame]));
  expect((await campus.guest(listGames, {})).items).toMatchObject([
    { result: 'W 3-0' },
    { opponent: 'Tamarack' },
  ]);
});

test('data health reports home games with no venue, once for each location', async ({ campus }) => {
  await seedVenue(campus);
  await seedGame(campus);
  await seedGame(campus, { site: 'away', locationName: 'Quill Pavilion' });
  await seedGame(campus, { locationName: 'West Courts' });
  await seedGame(campus, { locationName: 'West Courts' });
  expect(await athleticsFindings(campus.context)).toMatchObject([
    { alias: { type: 'venues', text: 'West Courts' } },
  ]);
});

test('an alumni-only game is served only while alumniPersona is on', async ({ campus }) => {
  const id = await seedGame(campus, { audiences: ['alumni'] });
  expect((await campus.guest(listGames, {})).items).toEqual([]);
  await expect(campus.guest(getGame, { id })).rejects.toMatchObject({ code: 'not_found' });

  await campus.setFlag('alumniPersona', true);
  expect((await campus.guest(listGames, {})).items).toMatchObject([{ id }]);
});
