import { DAY, type Instant, MINUTE } from '@campus/core/campus-time';
import { getNextSyncTime } from '@campus/core/features/feeds/rules';
import type { Context } from '../../context';
import { ImportRefused } from '../../imports/reading';
import { downloadFeed } from './download-feed';
import { importFeed } from './import-feed';
import type { FeedRow } from './tables';

/** If the process dies during a sync, the feed is due again after this long. */
const LEASE_MS = 15 * MINUTE;

interface SyncOptions {
  /** Imports the feed even if it is unchanged. */
  force?: boolean;
  confirmRemoval?: boolean;
}

type SyncResult = Partial<FeedRow> & Pick<FeedRow, 'error'>;

/**
 * An unchanged feed is imported daily, because recurrences are expanded over a moving window.
 * GTFS is exempt: importing it again would undo a timetable that was uploaded since.
 */
function isReimportDue({ kind, importedAt }: FeedRow, now: Instant): boolean {
  return !importedAt || (kind !== 'shuttles' && now - importedAt.getTime() >= DAY);
}

async function attemptSync(context: Context, feed: FeedRow, options: SyncOptions): Promise<SyncResult> {
  const now = new Date(context.clock.now());
  const isConditional = !options.force && !isReimportDue(feed, now.getTime());
  const download = await downloadFeed(context, feed, isConditional ? feed : undefined);
  if (!download) return { error: null };
  const { body, ...validators } = download;
  if (isConditional && validators.digest === feed.digest) return { ...validators, error: null };

  const report = await importFeed(context, feed, body, options.confirmRemoval ?? false);
  if (report.refusal !== null || !report.changes) return { report, error: report.refusal };
  const { added, changed, removed } = report.changes;
  const hasChanges = added.count + changed.count + removed.count > 0;
  return { ...validators, report, error: null, importedAt: now, ...(hasChanges && { changedAt: now }) };
}

/** Syncs one feed, records the outcome and schedules the next sync. A failure leaves its content as it was. */
export async function syncFeed(context: Context, feed: FeedRow, options: SyncOptions = {}): Promise<void> {
  const { db, clock, changes, log } = context;
  const result = await attemptSync(context, feed, options).catch((error: unknown): SyncResult => {
    if (error instanceof ImportRefused) return { error: error.message };
    log.error({ err: error, feedId: feed.id }, 'feed sync failed');
    return { error: 'Something went wrong on our side while reading the feed.' };
  });
  const now = clock.now();
  const failureCount = result.error === null ? 0 : feed.failureCount + 1;
  await db
    .updateTable('feeds')
    .set({
      ...result,
      failureCount,
      nextSyncAt: new Date(getNextSyncTime(feed.kind, failureCount, now)),
      ...(failureCount === 0 && { succeededAt: new Date(now) }),
    })
    .where('id', '=', feed.id)
    // If `url` was edited meanwhile, this outcome describes the old address.
    .where('url', '=', feed.url)
    .execute();
  await changes.caughtUp();
}

/** Leases the most overdue feed, so that concurrent instances never sync the same one. */
function claimDueFeed({ db, clock }: Context): Promise<FeedRow | undefined> {
  const now = clock.now();
  const dueFeedId = db
    .selectFrom('feeds')
    .select('id')
    .where('paused', '=', false)
    .where('nextSyncAt', '<=', new Date(now))
    .orderBy('nextSyncAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('feeds')
    .set({ nextSyncAt: new Date(now + LEASE_MS) })
    .where('id', '=', dueFeedId)
    .returningAll()
    .executeTakeFirst();
}

export async function syncDueFeeds(context: Context): Promise<void> {
  for (let feed = await claimDueFeed(context); feed; feed = await claimDueFeed(context))
    await syncFeed(context, feed);
}
