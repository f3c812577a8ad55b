import { gzipSync } from 'node:zlib';
import { DAY } from '@campus/core/campus-time';
import { DOWNLOAD_TIMEOUT_MS } from '@campus/server/features/feeds/download-feed';
import { collectFeedFindings } from '@campus/server/features/feeds/findings';
import { describe, expect, test } from 'vitest';
import { buildCalendar, buildEvent } from '../../support/feed-documents';
import { type Reply, subscribeToFeed } from './feed-site';

const MEGABYTE = 2 ** 20;
const LECTURE_CALENDAR = buildCalendar(buildEvent('Lecture'));

const dropConnection: Reply = (_request, response) =>
  response.write('BEGIN:VCALENDAR', () => response.destroy());
const sendCompressionBomb: Reply = (_request, response) => {
  const members = Array<Buffer>(65).fill(gzipSync(Buffer.alloc(MEGABYTE)));
  response.writeHead(200, { 'content-encoding': 'gzip' }).end(Buffer.concat(members));
};

test.each<[string, Reply, string]>([
  ['an HTTP error', (_request, response) => response.writeHead(503).end(), 'answered 503'],
  ['a dropped connection', dropConnection, "couldn't be downloaded"],
  [
    'a redirect loop',
    (_request, response) => response.writeHead(302, { location: '/' }).end(),
    'redirect count',
  ],
  ['a truncated calendar', LECTURE_CALENDAR.slice(0, -15), 'cut short'],
  ['binary garbage', Uint8Array.of(0xff, 0xfe, 0x00, 0x9c), 'not UTF-8'],
  ['an empty calendar', buildCalendar(), 'no records'],
  ['a body that decompresses past the limit', sendCompressionBomb, 'limit of 64 MB'],
])('after %s the last good content stays', async (_name, reply, expectedError) => {
  const { site, runNextSync, readFeed, listEventTitles } = await subscribeToFeed();
  site.reply = reply;
  await runNextSync();
  expect(await readFeed()).toMatchObject({
    status: 'failing',
    error: expect.stringContaining(expectedError),
  });
  expect(await listEventTitles()).toEqual(['Concert']);
});

test('a response that hangs is aborted at the timeout', async () => {
  const { campus, site, runNextSync, readFeed } = await subscribeToFeed();
  site.reply = (_request, response) =>
    response.write('BEGIN:VCALENDAR', () => campus.clock.advance(DOWNLOAD_TIMEOUT_MS));
  await runNextSync();
  expect((await readFeed()).error).toBe("The feed didn't arrive within 60 seconds.");
});

describe('findings', () => {
  test('a failing feed becomes urgent at the fourth consecutive failure', async () => {
    const { campus, site, runNextSync } = await subscribeToFeed();
    site.reply = 'Maintenance';
    const urgencies = [];
    for (let attempt = 0; attempt < 4; attempt++) {
      await runNextSync();
      urgencies.push((await collectFeedFindings(campus.context))[0]?.urgent);
    }
    expect(urgencies).toEqual([false, false, false, true]);
  });

  test('a failing feed recovers by itself', async () => {
    const { campus, site, runNextSync, listEventTitles } = await subscribeToFeed();
    site.reply = 'Maintenance';
    await runNextSync();
    site.reply = LECTURE_CALENDAR;
    await runNextSync();
    expect(await listEventTitles()).toEqual(['Lecture']);
    expect(await collectFeedFindings(campus.context)).toEqual([]);
  });

  test('a feed with no change for 46 days is stale', async () => {
    const { campus } = await subscribeToFeed();
    campus.clock.advance(46 * DAY);
    await campus.runJob('sync_feeds');
    expect(await collectFeedFindings(campus.context)).toMatchObject([
      { group: 'Feeds with nothing new', area: 'events' },
    ]);
  });

  test('an unreadable entry is reported', async () => {
    const { campus } = await subscribeToFeed(
      buildCalendar(buildEvent('Good'), buildEvent('Bad', { DTSTART: 'soon' })),
    );
    expect(await collectFeedFindings(campus.context)).toMatchObject([
      { detail: expect.stringContaining('DTSTART') },
    ]);
  });
});
