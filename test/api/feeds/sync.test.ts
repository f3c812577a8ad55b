import { DAY, HOUR } from '@campus/core/campus-time';
import { listGames } from '@campus/core/features/athletics/contract';
import { getMyPoints, postCheckIn } from '@campus/core/features/check-in/contract';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import { eventContent } from '@campus/core/features/events/content';
import { listEvents } from '@campus/core/features/events/contract';
import { syncFeedNow, updateFeed } from '@campus/core/features/feeds/contract';
import { expect, test } from 'vitest';
import { sampleGtfs } from '../../../dev/sample-campus/shuttles/gtfs';
import { buildCalendar, buildEvent } from '../../support/feed-documents';
import { CONCERT_CALENDAR, type Reply, subscribeToFeed } from './feed-site';

const validators = { etag: '"v1"', 'last-modified': 'Mon, 01 Mar 2027 00:00:00 GMT' };
const replyConditionally: Reply = ({ headers }, response) =>
  headers['if-none-match']
    ? response.writeHead(304).end()
    : response.writeHead(200, validators).end(CONCERT_CALENDAR);

const buildTalks = (count: number) =>
  buildCalendar(...Array.from({ length: count }, (_, index) => buildEvent(`Talk ${index}`)));

test('a scheduled sync follows a cancellation', async () => {
  const { campus, site, runNextSync } = await subscribeToFeed();
  site.reply = buildCalendar(buildEvent('Concert', { STATUS: 'CANCELLED' }));
  await runNextSync();
  expect((await campus.guest(listEvents, {})).items).toMatchObject([{ title: 'Concert', cancelled: true }]);
});

test('a feed is not fetched before it is due', async () => {
  const { campus, site } = await subscribeToFeed();
  await campus.runJob('sync_feeds');
  expect(site.requests).toHaveLength(1);
});

test('concurrent jobs fetch a due feed once', async () => {
  const { campus, site } = await subscribeToFeed();
  campus.clock.advance(HOUR);
  await Promise.all([campus.runJob('sync_feeds'), campus.runJob('sync_feeds')]);
  expect(site.requests).toHaveLength(2);
});

test('a paused feed is not fetched', async () => {
  const { editor, id, site, runNextSync } = await subscribeToFeed();
  await editor(updateFeed, { id, paused: true });
  await runNextSync();
  expect(site.requests).toHaveLength(1);
});

test('a sync sends the validators and treats 304 as success', async () => {
  const { site, runNextSync, readFeed } = await subscribeToFeed(replyConditionally);
  await runNextSync();
  expect(site.requests[1]).toMatchObject({
    'if-none-match': '"v1"',
    'if-modified-since': validators['last-modified'],
  });
  expect(await readFeed()).toMatchObject({ status: 'healthy', succeededAt: '2027-03-08T14:30:00.000Z' });
});

test('an unchanged series is extended as time passes', async () => {
  const { campus, readFeed } = await subscribeToFeed(
    buildCalendar(buildEvent('Trivia', { RRULE: 'FREQ=WEEKLY' })),
  );
  campus.clock.advance(7 * DAY);
  await campus.runJob('sync_feeds');
  expect((await readFeed()).report?.changes?.added.count).toBe(1);
});

test("an editor's override survives while other fields follow the feed", async () => {
  const { campus, editor, site, runNextSync } = await subscribeToFeed();
  const { list, save } = editingEndpoints(eventContent);
  const entry = (await editor(list, {})).items[0]!;
  await editor(save, { ...entry, fields: { ...entry.fields, title: 'Spring concert' } });
  site.reply = buildCalendar(buildEvent('Concert', { SUMMARY: 'CONCERT!', LOCATION: 'Chapel' }));
  await runNextSync();
  expect((await campus.guest(listEvents, {})).items).toMatchObject([
    { title: 'Spring concert', locationName: 'Chapel' },
  ]);
});

test('a check-in survives its game being postponed and then dropped from the feed', async () => {
  const game = buildEvent('Soccer vs Colby', { DTSTART: '20270308T093000', LOCATION: 'Arena' });
  const { campus, site, runNextSync } = await subscribeToFeed(buildCalendar(game), 'athletics');
  await campus.import('venues', 'venues.csv', 'name,lat,lng,points\nArena,42.73,-75.3,25');
  const student = await campus.signIn('student');
  const eventId = (await campus.guest(listGames, {})).items[0]!.id;
  await student(postCheckIn, { eventId, lat: 42.73, lng: -75.3, accuracy: 10 });

  site.reply = buildCalendar({ ...game, DTSTART: '20270401T190000' });
  await runNextSync();
  site.reply = buildCalendar(buildEvent('Tennis vs Bates'));
  await runNextSync();

  expect(await student(getMyPoints, {})).toMatchObject({
    total: 25,
    checkIns: [{ athleticEventId: eventId }],
  });
});

test('a large removal waits for confirmation', async () => {
  const { editor, id, site, runNextSync, readFeed, listEventTitles } = await subscribeToFeed(buildTalks(20));
  site.reply = buildTalks(1);
  await runNextSync();
  expect(await readFeed()).toMatchObject({ status: 'failing', report: { largeRemoval: true } });
  expect(await listEventTitles()).toHaveLength(20);

  await editor(syncFeedNow, { id, confirmRemoval: true });
  expect(await listEventTitles()).toEqual(['Talk 0']);
});

test('an unchanged GTFS feed does not undo a later upload', async () => {
  const gtfs = sampleGtfs('2027-03-08');
  const { campus } = await subscribeToFeed(gtfs, 'shuttles');
  await campus.import('shuttles', 'upload.zip', gtfs);
  campus.clock.advance(2 * DAY);
  await campus.runJob('sync_feeds');
  expect(await campus.db.selectFrom('shuttleImport').select('fileName').execute()).toEqual([
    { fileName: 'upload.zip' },
  ]);
});
