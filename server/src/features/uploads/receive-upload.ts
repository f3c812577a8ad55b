import { ApiError } from '@campus/core/api/errors';
import { getInitialMapping } from '@campus/core/features/uploads/column-mapping';
import type { UploadedTable, UploadOptions } from '@campus/core/features/uploads/contract';
import { shorten } from '@campus/core/rich-text';
import type { Store } from '../../context';
import type { Db } from '../../db/database';
import type { ImportKind } from '../../imports/import-kind';
import { type ImportFile, ImportRefused } from '../../imports/reading';
import type { Columns } from '../../imports/table/columns';
import { findHeader } from '../../imports/table/find-header';
import { withTemporaryFile } from '../../imports/temporary-file';
import { storeChunks } from './file-chunks';
import { findLastAppliedUpload } from './read-uploads';

const MAX_SAMPLE_LENGTH = 60;
// A kind with columns may accept other formats too: buildings accept an OpenStreetMap extract.
const TABLE_EXTENSION = /\.(csv|tsv|tab|txt|xls[xm]?|ods|numbers)$/i;

async function describeTable(file: ImportFile, columns: Columns): Promise<UploadedTable> {
  const { grid, rowsAbove, headers, positions } = await findHeader(file, columns).catch((error: unknown) => {
    throw error instanceof ImportRefused ? new ApiError('refused', error.message) : error;
  });
  function getSample(header: string): string {
    const values = grid.top.slice(rowsAbove).map((cells) => cells[headers.indexOf(header)]?.trim());
    return shorten(values.find(Boolean) ?? '', MAX_SAMPLE_LENGTH);
  }
  return {
    headers: [...new Set(headers)].filter(Boolean).map((name) => ({ name, sample: getSample(name) })),
    detectedMapping: Object.fromEntries(
      Object.keys(columns).map((field) => [field, headers[positions.get(field) ?? -1] ?? '']),
    ),
  };
}

async function getInitialOptions(db: Db, kind: ImportKind, table: UploadedTable): Promise<UploadOptions> {
  const previous = await findLastAppliedUpload(db, kind);
  return {
    columns: getInitialMapping(table, {
      detectedMapping: previous?.table?.detectedMapping ?? {},
      appliedMapping: previous?.options.columns ?? {},
    }),
  };
}

/** Stores the file and its initial column mapping, and returns the upload's id. */
export function receiveUpload(
  { db, clock }: Store,
  kind: ImportKind,
  fileName: string,
  bytes: AsyncIterable<Buffer>,
): Promise<string> {
  return withTemporaryFile(fileName, bytes, async (file) => {
    const table =
      kind.columns && TABLE_EXTENSION.test(fileName) ? await describeTable(file, kind.columns) : null;
    const options = table ? await getInitialOptions(db, kind, table) : {};
    return db.transaction().execute(async (transaction) => {
      const { id } = await transaction
        .insertInto('uploads')
        .values({ kind: kind.name, fileName, table, options, updatedAt: new Date(clock.now()) })
        .returning('id')
        .executeTakeFirstOrThrow();
      await storeChunks(transaction, id, file.path);
      return id;
    });
  });
}
