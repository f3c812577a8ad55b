import type { Server } from '@campus/server/server';
import { buildSampleRss, SAMPLE_FEED_ID } from '../sample-campus/news/seed';

const FEED_PATH = '/sample-news-site/feed.xml';

/** Serves the sample stories as RSS and subscribes the campus to them. `FEED_ALLOWED_HOSTS` must list localhost. */
export async function mountSampleNewsSite({
  http,
  context,
}: Pick<Server, 'http' | 'context'>): Promise<void> {
  http.get(FEED_PATH, async (_request, reply) =>
    reply.type('application/rss+xml').send(await buildSampleRss(context)),
  );

  const now = new Date(context.clock.now());
  const url = context.settings.PUBLIC_URL + FEED_PATH;
  await context.db
    .insertInto('feeds')
    .values({
      id: SAMPLE_FEED_ID,
      kind: 'news',
      name: 'Wrenfield News',
      url,
      changedAt: now,
      nextSyncAt: now,
      updatedAt: now,
      updatedBy: 'Set-up',
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ url }))
    .execute();
}
