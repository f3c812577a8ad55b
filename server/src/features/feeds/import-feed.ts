import type { ImportReport } from '@campus/core/content/import-report';
import { reportImport } from '../../content/report-import';
import type { Context } from '../../context';
import { getImportKind } from '../../feature';
import { FEED_SOURCE_PREFIX, type ImportKind } from '../../imports/import-kind';
import { ImportRefused } from '../../imports/reading';
import type { ImportRequest } from '../../imports/run-import';
import { withTemporaryFile } from '../../imports/temporary-file';
import { downloadFeed } from './download-feed';
import type { FeedRow } from './tables';

/** The feed's entry in the `sources` column of its records. */
export const getSourceName = (feedId: string): string => FEED_SOURCE_PREFIX + feedId;

function importBody(
  context: Context,
  feedName: string,
  body: Buffer,
  request: Pick<ImportRequest, 'kind' | 'source' | 'dryRun' | 'confirmRemoval'>,
): Promise<ImportReport> {
  return withTemporaryFile(`"${feedName}"`, body, (file) =>
    reportImport(context, { ...request, file, actor: `Feed ${file.name}` }),
  );
}

export function importFeed(
  context: Context,
  feed: FeedRow,
  body: Buffer,
  confirmRemoval: boolean,
): Promise<ImportReport> {
  const kind = getImportKind(context.features, feed.kind);
  const store: ImportKind['store'] = async (importing) => {
    // The row lock orders this import against `deleteFeed`, so no record is left owned by a removed feed.
    await importing.db
      .selectFrom('feeds')
      .select('id')
      .where('id', '=', feed.id)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ImportRefused('The feed was removed.'));
    return kind.store(importing);
  };
  return importBody(context, feed.name, body, {
    kind: { ...kind, store },
    source: getSourceName(feed.id),
    confirmRemoval,
  });
}

/** Downloads a feed and imports it as a dry run. */
export async function dryRunFeed(
  context: Context,
  feed: Pick<FeedRow, 'kind' | 'name' | 'url'>,
): Promise<ImportReport> {
  try {
    const download = await downloadFeed(context, feed);
    if (!download) throw new Error('downloadFeed returned null for an unconditional request.');
    const request = {
      kind: getImportKind(context.features, feed.kind),
      source: getSourceName('preview'),
      dryRun: true,
    };
    return await importBody(context, feed.name, download.body, request);
  } catch (error) {
    if (!(error instanceof ImportRefused)) throw error;
    return { changes: null, refusal: error.message, largeRemoval: false, problems: [], problemCount: 0 };
  }
}
