import { type AtomFeed, type MediaNs, parseFeed, type RssFeed } from 'feedsmith';
import { callInWorker } from '../../imports/call-in-worker';
import { ImportRefused } from '../../imports/reading';

/** An RSS item or an Atom entry, as its feed wrote it. */
export interface FeedItem {
  id: string | undefined;
  link: string | undefined;
  date: string | undefined;
  titleHtml: string;
  summaryHtml: string;
  bodyHtml: string;
  author: string;
  categories: string[];
  picture: { url?: string; alt?: string };
}

type ParsedFeed = ReturnType<typeof parseFeed<string>>;

export interface NewsFeed {
  title: string;
  link: string | undefined;
  items: FeedItem[];
}

/** A shorter document is parsed in less time than a worker takes to start. */
const MIN_WORKER_TEXT_LENGTH = 500_000;
const ROOT_END_TAG = /<\/(\w+:)?(rss|feed|rdf)\s*>/i;

// RSS doesn't say whether a title is text or HTML. Only plain formatting tags are taken as such.
const rssTitleHtml = (title = ''): string =>
  title.replace(/<(?!\/?(?:b|i|em|strong|span|sub|sup|cite|br)(?: [^<>]*)?\/?>)/gi, '&lt;');

function atomHtml({ value = '', type = 'text' }: { value?: string; type?: string } = {}): string {
  return type.includes('html')
    ? value
    : value.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n\n', '<p>');
}

function pictureOf(media: MediaNs.ItemOrFeed | undefined, enclosed: string | undefined): FeedItem['picture'] {
  const content = media?.contents?.find(({ medium, type }) =>
    (medium ?? type ?? 'image').startsWith('image'),
  );
  return { url: content?.url ?? enclosed ?? media?.thumbnails?.[0]?.url, alt: content?.description?.value };
}

function rssItem(item: RssFeed.Item<string>): FeedItem {
  return {
    id: item.guid?.value,
    link: item.link,
    date: item.pubDate ?? item.dc?.dates?.[0],
    titleHtml: rssTitleHtml(item.title),
    summaryHtml: item.description ?? '',
    bodyHtml: item.content?.encoded ?? '',
    author: item.dc?.creators?.join(', ') ?? '',
    categories: item.categories?.flatMap(({ name }) => name ?? []) ?? [],
    picture: pictureOf(item.media, item.enclosures?.find(({ type }) => type?.startsWith('image/'))?.url),
  };
}

const pageLink = (links: AtomFeed.Entry<string>['links']): string | undefined =>
  links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;

function atomItem(entry: AtomFeed.Entry<string>): FeedItem {
  return {
    id: entry.id,
    link: pageLink(entry.links),
    date: entry.published ?? entry.updated,
    titleHtml: atomHtml(entry.title),
    summaryHtml: atomHtml(entry.summary),
    bodyHtml: atomHtml(entry.content),
    author: entry.authors?.flatMap(({ name }) => name ?? []).join(', ') ?? '',
    categories: entry.categories?.flatMap(({ label, term }) => label ?? term ?? []) ?? [],
    picture: pictureOf(entry.media, entry.links?.find(({ type }) => type?.startsWith('image/'))?.href),
  };
}

export async function parseNewsFeed(text: string, fileName: string): Promise<NewsFeed> {
  try {
    const { format, feed } =
      text.length < MIN_WORKER_TEXT_LENGTH
        ? parseFeed(text)
        : await callInWorker<ParsedFeed>('feedsmith', 'parseFeed', text);
    // The parser accepts a document that stops between two tags, which would blank the last item's text.
    if (format !== 'json' && !ROOT_END_TAG.test(text))
      throw new SyntaxError('The root element is not closed.');
    if (format === 'atom')
      return {
        title: feed.title?.value ?? '',
        link: pageLink(feed.links),
        items: (feed.entries ?? []).map(atomItem),
      };
    if (format !== 'json')
      return { title: feed.title ?? '', link: feed.link, items: (feed.items ?? []).map(rssItem) };
  } catch (error) {
    if ((error as Error).name !== 'DetectError')
      throw new ImportRefused(`${fileName} is not well-formed XML. It may have been cut short.`);
  }
  throw new ImportRefused(`${fileName} is not an RSS or Atom feed.`);
}
