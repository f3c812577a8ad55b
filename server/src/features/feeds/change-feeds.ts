import { randomUUID } from 'node:crypto';
import type { ValidInput } from '@campus/core/api/endpoint';
import { ApiError } from '@campus/core/api/errors';
import { HOUR, isoInstant } from '@campus/core/campus-time';
import type { previewFeed, updateFeed } from '@campus/core/features/feeds/contract';
import type { FeedKind } from '@campus/core/features/feeds/kinds';
import { sql } from 'kysely';
import type { DatabaseError } from 'pg';
import { type ContentName, incrementVersion } from '../../content/content-table';
import type { Context } from '../../context';
import type { Editor } from '../../http/gate';
import { getSourceName } from './import-feed';
import type { FeedRow } from './tables';

const contentTables: Partial<Record<FeedKind, ContentName>> = {
  news: 'news',
  events: 'events',
  athletics: 'games',
};

const constraintMessages: Record<string, string> = {
  feeds_unique_url: 'That feed has already been added.',
  feeds_single_timetable: 'There can be only one shuttle feed. Change the address of the one that is here.',
};

function rethrowAsConflict(error: DatabaseError): never {
  const message = constraintMessages[error.constraint ?? ''];
  throw message ? new ApiError('conflict', message, { url: message }) : error;
}

/** The caller runs the first sync, so `nextSyncAt` keeps the scheduled job away until then. */
export function insertFeed(
  { db, clock }: Context,
  editor: Editor,
  input: ValidInput<typeof previewFeed>,
): Promise<FeedRow> {
  const now = new Date(clock.now());
  const nextSyncAt = new Date(now.getTime() + HOUR);
  return db
    .insertInto('feeds')
    .values({
      ...input,
      id: randomUUID(),
      changedAt: now,
      nextSyncAt,
      updatedAt: now,
      updatedBy: editor.name,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowAsConflict);
}

/** Saves `changes` and makes the feed due at once. */
export async function saveFeed(
  { db, clock }: Context,
  editor: Editor,
  feed: FeedRow,
  changes: Omit<ValidInput<typeof updateFeed>, 'id'>,
): Promise<void> {
  const now = new Date(clock.now());
  const hasMoved = changes.url !== undefined && changes.url !== feed.url;
  await db
    .updateTable('feeds')
    .set({
      ...changes,
      ...(hasMoved && { importedAt: null }),
      nextSyncAt: now,
      updatedAt: now,
      updatedBy: editor.name,
    })
    .where('id', '=', feed.id)
    .execute()
    .catch(rethrowAsConflict);
}

/** Deletes the feed and releases its records, so that another feed or file can update them. */
export async function deleteFeed(
  { db, clock, changes }: Context,
  editor: Editor,
  feed: FeedRow,
  content: 'keep' | 'delete',
): Promise<void> {
  const now = clock.now();
  const tableName = contentTables[feed.kind];
  const source = getSourceName(feed.id);
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('feeds').where('id', '=', feed.id).execute();
    if (!tableName) return;
    const table = sql.table(tableName);
    if (content === 'delete') {
      // Articles have no `startsAt`. Events and games that have started are kept.
      await sql`
        update ${table}
        set deleted_by = 'source', ${incrementVersion(now, editor.name)}
        where sources = array[${source}] and deleted_by is null
          and coalesce(fields ->> 'startsAt' > ${isoInstant(now)}, true)
      `.execute(transaction);
    }
    await sql`update ${table} set sources = array_remove(sources, ${source}) where ${source} = any(sources)`.execute(
      transaction,
    );
  });
  await changes.caughtUp();
}
