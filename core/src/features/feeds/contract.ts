import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { id, instant, nothing, requiredText, text, webUrl } from '../../api/schemas';
import { importReport } from '../../content/import-report';
import { feedKinds } from './kinds';
import { feedStatuses } from './rules';

/** Calendars' "Subscribe" buttons give webcal: links, which are served over HTTPS. */
const feedUrl = z.pipe(text(2000).check(z.overwrite((url) => url.replace(/^webcals?:/i, 'https:'))), webUrl);

const kind = z.enum(feedKinds, 'Choose one');
const name = requiredText(80);
const confirmRemoval = z._default(z.boolean(), false);

const feed = z.object({
  id,
  kind,
  name,
  url: z.string(),
  status: z.enum(feedStatuses),
  succeededAt: z.nullable(instant),
  changedAt: instant,
  nextSyncAt: instant,
  /** Why the latest sync failed. Null if it succeeded. */
  error: z.nullable(z.string()),
  /** The result of the latest import. */
  report: z.nullable(importReport),
  updatedAt: instant,
  updatedBy: z.string(),
});
export type Feed = z.infer<typeof feed>;

export const listFeeds = endpoint({
  method: 'GET',
  path: '/feeds',
  summary: "The feeds of the editor's areas",
  access: 'editor',
  input: nothing,
  output: z.object({ items: z.array(feed) }),
});

export const previewFeed = endpoint({
  method: 'POST',
  path: '/feeds/preview',
  summary: 'Downloads a feed and reports what it would change, saving nothing',
  access: 'editor',
  input: z.object({ kind, name, url: feedUrl }),
  output: importReport,
});

export const addFeed = endpoint({
  method: 'POST',
  path: '/feeds',
  summary: 'Imports a feed and schedules its syncs. A feed whose first import fails is not added',
  access: 'editor',
  input: z.object({ kind, name, url: feedUrl, confirmRemoval }),
  output: feed,
});

export const updateFeed = endpoint({
  method: 'PUT',
  path: '/feeds/:id',
  summary: 'Renames, moves, pauses or resumes a feed',
  access: 'editor',
  input: z.object({ id, name: z.optional(name), url: z.optional(feedUrl), paused: z.optional(z.boolean()) }),
  output: feed,
});

export const syncFeedNow = endpoint({
  method: 'POST',
  path: '/feeds/:id/sync',
  summary: 'Downloads and imports a feed now, whether or not it has changed',
  access: 'editor',
  input: z.object({ id, confirmRemoval }),
  output: feed,
});

export const removeFeed = endpoint({
  method: 'DELETE',
  path: '/feeds/:id',
  summary: 'Removes a feed, and keeps or deletes the articles and upcoming events that only it lists',
  access: 'editor',
  input: z.object({ id, content: z._default(z.enum(['keep', 'delete']), 'keep') }),
  output: nothing,
});
