import { listEvents } from '@campus/core/features/events/contract';
import {
  addFeed,
  listFeeds,
  previewFeed,
  removeFeed,
  syncFeedNow,
  updateFeed,
} from '@campus/core/features/feeds/contract';
import { expect, test } from 'vitest';
import { buildCalendar, buildEvent } from '../../support/feed-documents';
import { editorFor } from '../../support/sign-in';
import { startFeedCampus, startFeedSite, subscribeToFeed } from './feed-site';

const describeFeed = ({ url }: { url: string }) => ({ kind: 'events', name: 'Calendar', url }) as const;

test('a preview lists the changes and saves nothing', async () => {
  const { campus, editor } = await startFeedCampus();
  const report = await editor(previewFeed, describeFeed(await startFeedSite()));
  expect(report.changes?.added).toEqual({ count: 1, examples: ['Concert'] });
  expect((await campus.guest(listEvents, {})).items).toEqual([]);
});

test('a feed whose first import fails is not added', async () => {
  const { editor } = await startFeedCampus();
  await expect(editor(addFeed, describeFeed(await startFeedSite('<html>')))).rejects.toThrow(
    'not an iCalendar',
  );
  expect((await editor(listFeeds, {})).items).toEqual([]);
});

test('the same address cannot be added twice', async () => {
  const { editor, site } = await subscribeToFeed();
  await expect(editor(addFeed, describeFeed(site))).rejects.toMatchObject({ code: 'conflict' });
});

test("an editor has no access to another area's feeds", async () => {
  const { campus, id, site } = await subscribeToFeed();
  const newsEditor = await campus.signIn(editorFor('news'));
  const results = await Promise.allSettled([
    newsEditor(previewFeed, describeFeed(site)),
    newsEditor(addFeed, describeFeed(site)),
    newsEditor(updateFeed, { id, paused: true }),
    newsEditor(syncFeedNow, { id }),
    newsEditor(removeFeed, { id }),
  ]);
  expect(results).toMatchObject(Array(5).fill({ reason: { code: 'forbidden' } }));
  expect((await newsEditor(listFeeds, {})).items).toEqual([]);
});

test('a feed keeps owning its events after its address changes', async () => {
  const { editor, id, runNextSync, listEventTitles } = await subscribeToFeed();
  const { url } = await startFeedSite(buildCalendar(buildEvent('Lecture')));
  await editor(updateFeed, { id, url });
  await runNextSync();
  expect(await listEventTitles()).toEqual(['Lecture']);
});

test.each([
  ['keep', ['Concert']],
  ['delete', []],
] as const)('removing a feed with content=%s leaves %j', async (content, expected) => {
  const { editor, id, listEventTitles } = await subscribeToFeed();
  await editor(removeFeed, { id, content });
  expect(await listEventTitles()).toEqual(expected);
});

test("a new feed takes over a removed feed's events", async () => {
  const { editor, id, listEventTitles } = await subscribeToFeed();
  await editor(removeFeed, { id });
  const site = await startFeedSite(buildCalendar(buildEvent('Concert', { SUMMARY: 'Renamed' })));
  await editor(addFeed, describeFeed(site));
  expect(await listEventTitles()).toEqual(['Renamed']);
});

test('a feed that is removed during its download imports nothing', async () => {
  const { editor, id, site, runNextSync, listEventTitles } = await subscribeToFeed();
  site.reply = async (_request, response) => {
    await editor(removeFeed, { id });
    response.end(buildCalendar(buildEvent('Lecture')));
  };
  await runNextSync();
  expect(await listEventTitles()).toEqual(['Concert']);
});
