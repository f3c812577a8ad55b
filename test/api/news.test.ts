import { getArticle, listHeadlines, listNews, searchNews } from '@campus/core/features/news/contract';
import { findStaleNews } from '@campus/server/features/news/findings';
import { expect } from 'vitest';
import { seedArticles } from '../scenarios/news';
import { publishArticle } from '../scenarios/home';
import { test } from '../support/api-test';
import type { TestCampus } from '../support/campus';
import { buildRss, buildRssItem } from '../support/feed-documents';

const importItems = (campus: TestCampus, ...items: string[]) =>
  campus.import('news', 'news.xml', buildRss(...items));
const getTitles = ({ items }: { items: { title: string }[] }) => items.map(({ title }) => title);

test('articles come newest first, 30 to a page', async ({ campus }) => {
  const days = Array.from({ length: 31 }, (_, index) => index + 1);
  await importItems(campus, ...days.map((day) => buildRssItem(`Day ${day}`, { pubDate: `${day} Jan 2027` })));
  const first = await campus.guest(listNews, {});
  expect(getTitles(first)).toEqual(
    days
      .slice(1)
      .map((day) => `Day ${day}`)
      .reverse(),
  );
  expect(getTitles(await campus.guest(listNews, { after: first.next! }))).toEqual(['Day 1']);
});

test('long articles shorten the page', async ({ campus }) => {
  const description = 'a'.repeat(250_000);
  await importItems(campus, ...['A', 'B', 'C'].map((title) => buildRssItem(title, { description })));
  expect((await campus.guest(listNews, {})).items).toHaveLength(2);
});

test('an article stays after it leaves the feed', async ({ campus }) => {
  await importItems(campus, buildRssItem('Old'));
  await importItems(campus, buildRssItem('New'));
  expect(getTitles(await campus.guest(listNews, {}))).toContain('Old');
});

test('the tag filter returns only that tag', async ({ campus }) => {
  await importItems(campus, buildRssItem('Library'), buildRssItem('Final score', { category: 'Athletics' }));
  expect(getTitles(await campus.guest(listNews, { tag: 'athletics' }))).toEqual(['Final score']);
});

test('search matches word prefixes regardless of case, accents, order and punctuation', async ({
  campus,
}) => {
  const title = 'Søren O’Brien opens late-night café';
  await importItems(campus, buildRssItem(title), buildRssItem('Other'));
  for (const q of ['CAFE', "o'bri", 'night late', 'søren', "caf' & !(:*"])
    expect(getTitles(await campus.guest(searchNews, { q })), q).toEqual([title]);
});

test('no endpoint serves an alumni-only article while alumniPersona is off', async ({ campus }) => {
  const id = await publishArticle(campus, 'Reunion', ['alumni']);
  const lists = [
    await campus.guest(listNews, {}),
    await campus.guest(listHeadlines, {}),
    await campus.guest(searchNews, { q: 'reunion' }),
  ];
  expect(lists.flatMap(getTitles)).toEqual([]);
  await expect(campus.guest(getArticle, { id })).rejects.toMatchObject({ code: 'not_found' });
});

test('data health reports news whose latest article is over 60 days old', async ({ campus }) => {
  await seedArticles(campus);
  expect(await findStaleNews(campus.context)).toEqual([]);
  campus.clock.set('2027-06-01');
  expect(await findStaleNews(campus.context)).toMatchObject([
    { title: expect.stringMatching(/is from Mar \d, 2027/) },
  ]);
});
