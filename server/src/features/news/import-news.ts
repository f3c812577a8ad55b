import { setImmediate } from 'node:timers/promises';
import { type ArticleFields, newsContent } from '@campus/core/features/news/content';
import { sql } from 'kysely';
import { contentImport, type SourceRecord } from '../../imports/content-import';
import { readText } from '../../imports/file-text';
import type { Reading } from '../../imports/reading';
import { zoneNamed } from '../../zones';
import type { FeedItem, NewsFeed } from './feed-items';

const MAX_MEGABYTES = 32;

/** A bare id such as "412" is unique only within its own site. */
function keyOf({ id, link, titleHtml, date }: FeedItem, feed: NewsFeed): string {
  const key = id ?? link ?? `${titleHtml} ${date}`;
  return /^[a-z]+:/i.test(key) ? key : `${feed.link ?? feed.title} ${key}`;
}

/** The line on which each item starts, since the parser keeps no positions. */
function itemLines(text: string): number[] {
  return text
    .split('\n')
    .flatMap((line, index) => line.match(/<(item|entry)(?=[\s>]|$)/g)?.map(() => index + 1) ?? []);
}

async function* readNews(reading: Reading): AsyncIterable<SourceRecord<ArticleFields>> {
  const { parseNewsFeed } = await import('./feed-items');
  const { articleFieldsOf } = await import('./article-fields');
  const text = (await readText(reading.file, MAX_MEGABYTES)).replaceAll('\0', '');
  const feed = await parseNewsFeed(text, reading.file.name);
  const lines = itemLines(text);
  const zone = zoneNamed(reading.zone ?? 'UTC', reading.now);
  for (const [index, item] of feed.items.entries()) {
    const place = {
      key: keyOf(item, feed),
      line: lines.length === feed.items.length ? lines[index] : undefined,
    };
    try {
      yield { ...place, fields: articleFieldsOf(item, feed, zone) };
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      reading.report({ ...place, cause: error.message });
    }
    reading.progress(index + 1);
    await setImmediate();
  }
}

export const newsImport = contentImport({
  name: 'news',
  area: 'news',
  formats: 'RSS or Atom (.xml)',
  sourcePerFile: true,
  type: newsContent,
  read: readNews,
  // A feed holds only its latest articles, and links to the older ones must keep working.
  removable: () => sql`false`,
});
