import { addDays, dateAt, type Instant, instantOf, isoInstant } from '@campus/core/campus-time';
import { newsContent } from '@campus/core/features/news/content';
import { richTextFromHtml } from '@campus/core/rich-text-from-html';
import type { Context } from '@campus/server/context';
import { getSourceName } from '@campus/server/features/feeds/import-feed';
import { storePicture } from '@campus/server/features/media/store-picture';
import escapeHtml from 'escape-html';
import { addRecord } from '../../add-record';
import { importSample } from '../import-sample';
import { alumniStory, feedStories, type Story } from './stories';

export const SAMPLE_FEED_ID = 'sample-news';
const PUBLISH_TIME = '08:30';
const SITE_URL = 'https://news.wrenfield.example';

function getPublishTime({ campus: { zone }, clock }: Context, { daysAgo }: Story): Instant {
  return Math.min(clock.now(), instantOf(zone, addDays(dateAt(zone, clock.now()), -daysAgo), PUBLISH_TIME));
}

const storeIllustration = ({ db }: Context, { illustration }: Story): Promise<string> =>
  storePicture(db, Buffer.from(illustration.svg));

async function buildRssItem(context: Context, story: Story): Promise<string> {
  const imageUrl = context.settings.PUBLIC_URL + (await storeIllustration(context, story));
  return `<item>
    <title>${escapeHtml(story.title)}</title>
    <link>${SITE_URL}/${story.slug}</link>
    <pubDate>${new Date(getPublishTime(context, story)).toUTCString()}</pubDate>
    <dc:creator>${story.author}</dc:creator>
    <category>${story.category}</category>
    <description>${escapeHtml(story.summary)}</description>
    <content:encoded>${escapeHtml(story.html)}</content:encoded>
    <media:content url="${imageUrl}" medium="image">
      <media:description>${story.illustration.alt}</media:description>
    </media:content>
  </item>`;
}

export async function buildSampleRss(context: Context): Promise<string> {
  const items = await Promise.all(feedStories.map((story) => buildRssItem(context, story)));
  return `<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"
      xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:media="http://search.yahoo.com/mrss/">
    <channel><title>Wrenfield News</title><link>${SITE_URL}</link>${items.join('\n')}</channel>
  </rss>`;
}

export async function seedNews(context: Context): Promise<void> {
  const source = getSourceName(SAMPLE_FEED_ID);
  await importSample(context, 'news', 'news.xml', await buildSampleRss(context), { source });

  // RSS has no audience field, so the alumni story is added as a record.
  await addRecord(context, newsContent, alumniStory.slug, {
    title: alumniStory.title,
    summary: alumniStory.summary,
    body: richTextFromHtml(alumniStory.html),
    author: alumniStory.author,
    imageUrl: await storeIllustration(context, alumniStory),
    imageAlt: alumniStory.illustration.alt,
    url: null,
    publishedAt: isoInstant(getPublishTime(context, alumniStory) + 1),
    tag: 'general',
    audiences: ['alumni'],
  });
}
