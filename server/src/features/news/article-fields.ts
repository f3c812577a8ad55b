import { isoInstant, type Zone } from '@campus/core/campus-time';
import { type ArticleFields, articleLimits } from '@campus/core/features/news/content';
import { plainText, type RichText, shorten } from '@campus/core/rich-text';
import { richTextFromHtml } from '@campus/core/rich-text-from-html';
import { feedDate } from './feed-date';
import type { FeedItem, NewsFeed } from './feed-items';

const MADE_SUMMARY_LENGTH = 220;
const MAX_HTML_LENGTH = 2_000_000;
const ATHLETICS_CATEGORY = /^(athletics|sports?)$|\bathletics\b/i;
const WORDPRESS_FOOTER = /^The post .* (appeared first|first appeared) on /;

const oneLine = (blocks: RichText, maxLength: number): string =>
  shorten(plainText(blocks).replace(/\s+/g, ' '), maxLength);

function webAddress(written: string | undefined, base: string | undefined): string | undefined {
  const url = written && URL.canParse(written, base) ? new URL(written, base).href : '';
  return /^https?:/.test(url) && url.length <= 2000 ? url : undefined;
}

function publishedAt({ date }: FeedItem, zone: Zone): string {
  if (!date) throw new RangeError('It has no date.');
  const instant = feedDate(date, zone);
  if (instant === undefined)
    throw new RangeError(`"${shorten(date, 60)}" is not a date such as Mon, 08 Mar 2027 09:00:00 -0500.`);
  return isoInstant(instant);
}

/** Throws a `RangeError` that names the cause if the item can't be used. */
export function articleFieldsOf(item: FeedItem, feed: NewsFeed, zone: Zone): ArticleFields {
  if (item.titleHtml.length + item.summaryHtml.length + item.bodyHtml.length > MAX_HTML_LENGTH)
    throw new RangeError(`Its HTML is longer than ${MAX_HTML_LENGTH.toLocaleString('en')} characters.`);
  const site = webAddress(feed.link, undefined);
  const url = webAddress(item.link, site);
  const read = (html: string): RichText =>
    richTextFromHtml(html, url ?? site).filter((block) => !WORDPRESS_FOOTER.test(plainText([block])));
  const blocks = read(item.bodyHtml || item.summaryHtml);
  const ownSummary = item.bodyHtml && oneLine(read(item.summaryHtml), articleLimits.summary);
  const paragraphs = blocks.filter(({ kind }) => kind === 'paragraph');

  const named = webAddress(item.picture.url, url ?? site);
  const pictures = blocks.filter((block) => block.kind === 'picture');
  const inline = pictures.find((picture) => !named || picture.url === named);
  const athletics =
    /\bathletics\b/i.test(feed.title) || item.categories.some((name) => ATHLETICS_CATEGORY.test(name));
  return {
    title: oneLine(read(item.titleHtml), articleLimits.title),
    summary: ownSummary || oneLine(paragraphs, MADE_SUMMARY_LENGTH),
    body: blocks,
    author: shorten(item.author, articleLimits.author),
    imageUrl: named ?? inline?.url ?? null,
    imageAlt: shorten(item.picture.alt ?? inline?.alt ?? '', articleLimits.imageAlt),
    url: url ?? null,
    publishedAt: publishedAt(item, zone),
    tag: athletics ? 'athletics' : 'general',
    audiences: [],
  };
}
