import type { Article } from '@campus/core/features/news/contract';
import { plainText } from '@campus/core/rich-text';
import { newsImport } from '@campus/server/features/news/import-news';
import { ImportRefused } from '@campus/server/imports/reading';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildRss, buildRssItem } from '../support/feed-documents';
import { preview } from '../support/preview';

async function readFeed(contents: string) {
  const { records, problems } = await preview(newsImport, 'news.xml', contents);
  return { articles: records as Article[], problems };
}

async function readItem(elements: Record<string, string>) {
  return (await readFeed(buildRss(buildRssItem('Title', elements)))).articles[0]!;
}

describe('fields', () => {
  test('content:encoded is the body, and description is the summary', async () => {
    const { summary, body } = await readItem({ description: 'Short.', 'content:encoded': '<p>Long.</p>' });
    expect([summary, plainText(body)]).toEqual(['Short.', 'Long.']);
  });

  test("the first inline image is the article's, resolved against its link", async () => {
    const article = await readItem({ description: '<img src="/quad.jpg" alt="The quad"><p>Text</p>' });
    expect(article).toMatchObject({ imageUrl: 'https://news.example/quad.jpg', imageAlt: 'The quad' });
  });

  test('a Sports category sets the athletics tag', async () => {
    expect((await readItem({ category: 'Sports' })).tag).toBe('athletics');
  });

  test('a link with a script scheme is dropped', async () => {
    expect((await readItem({ link: 'javascript:alert(1)' })).url).toBeNull();
  });

  test.each([
    'Mon, 08 Mar 2027 14:00:00 GMT',
    'Monday, 8 March 27 09:00 EST',
    '2027-03-08T15:00:00+01:00',
    '2027-03-08 09:00',
  ])('reads the date %s', async (pubDate) => {
    expect((await readItem({ pubDate })).publishedAt).toBe('2027-03-08T14:00:00.000Z');
  });

  test('markup in an Atom text title stays text', async () => {
    const { articles } = await readFeed(`<feed xmlns="http://www.w3.org/2005/Atom"><title>News</title>
      <entry><id>urn:1</id><title>The &lt;b&gt; element</title><updated>2027-03-08T14:00:00Z</updated></entry></feed>`);
    expect(articles).toMatchObject([{ title: 'The <b> element' }]);
  });
});

describe('bad input', () => {
  test.each<[string, Record<string, string>, string]>([
    ['an ambiguous date', { pubDate: '03/08/2027' }, '"03/08/2027" is not a date'],
    ['deeply nested HTML', { description: '<div>'.repeat(5000) }, 'nested more than 200'],
    ['oversized HTML', { description: 'a'.repeat(2_000_001) }, 'longer than 2,000,000'],
  ])('%s is reported by line, and the other items are read', async (_name, elements, cause) => {
    const { articles, problems } = await readFeed(
      buildRss(buildRssItem('Bad', elements), buildRssItem('Good')),
    );
    expect(problems).toMatchObject([{ line: 3, cause: expect.stringContaining(cause) }]);
    expect(articles).toMatchObject([{ title: 'Good' }]);
  });

  test('deeply nested XML is refused', async () => {
    const item = `<item>${'<a>'.repeat(5000)}${'</a>'.repeat(5000)}</item>`;
    await expect(readFeed(buildRss(item))).rejects.toThrow(ImportRefused);
  });

  test('entities declared in a DOCTYPE are not expanded', async () => {
    const item = buildRssItem('Title').replace('>Title<', '>&custom;<');
    const { articles } = await readFeed(`<!DOCTYPE rss [<!ENTITY custom "expanded">]>${buildRss(item)}`);
    expect(articles).toMatchObject([{ title: '&custom;' }]);
  });

  test('a feed large enough for the worker thread is read like a small one', async () => {
    const item = buildRssItem('First', { 'content:encoded': '<p>Café</p>' });
    expect(await readFeed(buildRss(item, ' '.repeat(600_000)))).toEqual(await readFeed(buildRss(item)));
  });

  test('a web page large enough for the worker thread is refused', async () => {
    await expect(readFeed(`<html>${'News '.repeat(120_000)}</html>`)).rejects.toThrow(
      'not an RSS or Atom feed',
    );
  });

  test('a web page is refused', async () => {
    await expect(readFeed('<html><body>News</body></html>')).rejects.toThrow('not an RSS or Atom feed');
  });
});

describe('properties', () => {
  const feed = buildRss(buildRssItem('First'), buildRssItem('Second'));

  test('every truncated feed is refused', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(feed.length - 1), async (length) => {
        await expect(readFeed(feed.slice(0, length))).rejects.toThrow(ImportRefused);
      }),
    );
  });

  test('a corrupted feed is read or refused, and throws nothing else', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(feed.length), fc.string({ unit: 'binary-ascii' }), async (index, noise) => {
        const corrupted = feed.slice(0, index) + noise + feed.slice(index + 1);
        const outcome = await readFeed(corrupted).then(
          () => 'read',
          (error: Error) => error.name,
        );
        expect(['read', 'ImportRefused']).toContain(outcome);
      }),
    );
  });
});
