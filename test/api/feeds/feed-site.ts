import type { IncomingHttpHeaders, RequestListener } from 'node:http';
import { listEvents } from '@campus/core/features/events/contract';
import { addFeed, listFeeds } from '@campus/core/features/feeds/contract';
import { type FeedKind, feedKinds } from '@campus/core/features/feeds/kinds';
import { campusWith } from '../../support/api-test';
import { buildCalendar, buildEvent } from '../../support/feed-documents';
import { serveOnLoopback } from '../../support/loopback-server';
import { editorFor } from '../../support/sign-in';

export type Reply = string | Uint8Array | RequestListener;

export const CONCERT_CALENDAR = buildCalendar(buildEvent('Concert'));

/** A publisher on loopback. Assign `reply` to change what it serves. */
export async function startFeedSite(reply: Reply = CONCERT_CALENDAR) {
  const site = { reply, url: '', requests: [] as IncomingHttpHeaders[] };
  site.url = await serveOnLoopback((request, response) => {
    site.requests.push(request.headers);
    if (typeof site.reply === 'function') site.reply(request, response);
    else response.end(site.reply);
  });
  return site;
}

/** A campus that may fetch from 127.0.0.1, and an editor of every feed kind. */
export async function startFeedCampus(allowedHosts = '127.0.0.1') {
  const campus = await campusWith({ env: { FEED_ALLOWED_HOSTS: allowedHosts } });
  return { campus, editor: await campus.signIn(editorFor(...feedKinds)) };
}

/** A campus with one feed that has been imported once. */
export async function subscribeToFeed(reply: Reply = CONCERT_CALENDAR, kind: FeedKind = 'events') {
  const { campus, editor } = await startFeedCampus();
  const site = await startFeedSite(reply);
  const { id } = await editor(addFeed, { kind, name: 'Campus calendar', url: site.url });
  const readFeed = async () => (await editor(listFeeds, {})).items[0]!;
  return {
    campus,
    editor,
    site,
    id,
    readFeed,
    listEventTitles: async () => (await campus.guest(listEvents, {})).items.map(({ title }) => title),
    async runNextSync() {
      campus.clock.set((await readFeed()).nextSyncAt);
      await campus.runJob('sync_feeds');
    },
  };
}
