import { grantsAllow } from '@campus/core/access';
import { ApiError } from '@campus/core/api/errors';
import {
  addFeed,
  type Feed,
  listFeeds,
  previewFeed,
  removeFeed,
  syncFeedNow,
  updateFeed,
} from '@campus/core/features/feeds/contract';
import type { FeedKind } from '@campus/core/features/feeds/kinds';
import { getFeedStatus } from '@campus/core/features/feeds/rules';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import type { Editor } from '../../http/gate';
import { route, type Route } from '../../http/route';
import { deleteFeed, insertFeed, saveFeed } from './change-feeds';
import { dryRunFeed } from './import-feed';
import { syncFeed } from './sync-feed';
import type { FeedRow } from './tables';

const canEdit = (editor: Editor, kind: FeedKind): boolean => grantsAllow(editor, `editor:${kind}`);

function assertCanEdit(editor: Editor, kind: FeedKind): void {
  if (!canEdit(editor, kind)) throw new ApiError('forbidden', "That belongs to an area that you don't edit.");
}

export function createFeedRoutes(context: Context): Route[] {
  const { db, clock } = context;

  async function readFeed(editor: Editor, id: string): Promise<FeedRow> {
    const feed = await db
      .selectFrom('feeds')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    assertCanEdit(editor, feed.kind);
    return feed;
  }

  function serializeFeed(feed: FeedRow): Feed {
    return {
      ...feed,
      status: getFeedStatus(feed, clock.now()),
      // A refused import is obsolete once a later sync has had another outcome.
      report: feed.report?.refusal && feed.report.refusal !== feed.error ? null : feed.report,
      succeededAt: feed.succeededAt?.toISOString() ?? null,
      changedAt: feed.changedAt.toISOString(),
      nextSyncAt: feed.nextSyncAt.toISOString(),
      updatedAt: feed.updatedAt.toISOString(),
    };
  }

  return [
    route(listFeeds, async ({ editor }) => {
      const feeds = await db.selectFrom('feeds').selectAll().orderBy('name').orderBy('id').execute();
      return { items: feeds.filter(({ kind }) => canEdit(editor, kind)).map(serializeFeed) };
    }),
    route(previewFeed, ({ input, editor }) => {
      assertCanEdit(editor, input.kind);
      return dryRunFeed(context, input);
    }),
    route(addFeed, async ({ input: { confirmRemoval, ...input }, editor }) => {
      assertCanEdit(editor, input.kind);
      const inserted = await insertFeed(context, editor, input);
      await syncFeed(context, inserted, { confirmRemoval });
      const feed = await readFeed(editor, inserted.id);
      if (feed.error === null) return serializeFeed(feed);
      await deleteFeed(context, editor, feed, 'keep');
      throw new ApiError('refused', feed.error);
    }),
    route(updateFeed, async ({ input: { id, ...changes }, editor }) => {
      await saveFeed(context, editor, await readFeed(editor, id), changes);
      return serializeFeed(await readFeed(editor, id));
    }),
    route(syncFeedNow, async ({ input: { id, confirmRemoval }, editor }) => {
      await syncFeed(context, await readFeed(editor, id), { force: true, confirmRemoval });
      return serializeFeed(await readFeed(editor, id));
    }),
    route(removeFeed, async ({ input: { id, content }, editor }) => {
      await deleteFeed(context, editor, await readFeed(editor, id), content);
      return {};
    }),
  ];
}
