import { ApiError } from '@campus/core/api/errors';
import type { Upload, UploadOptions } from '@campus/core/features/uploads/contract';
import { reportImport } from '../../content/report-import';
import type { Context } from '../../context';
import type { ImportKind } from '../../imports/import-kind';
import { withTemporaryFile } from '../../imports/temporary-file';
import { readChunks } from './file-chunks';
import { HEARTBEAT_TIMEOUT_MS, readUpload } from './read-uploads';

const HEARTBEAT_INTERVAL_MS = 500;

/** Runs `callback` unless upload `id` is running or applied. Progress goes to the database, for any instance to read. */
async function withUploadLock(
  { db, clock, log }: Context,
  id: string,
  callback: (onProgress: (rowCount: number) => void) => Promise<void>,
): Promise<void> {
  const update = db.updateTable('uploads').where('id', '=', id);
  const staleBefore = new Date(clock.now() - HEARTBEAT_TIMEOUT_MS);
  const { numUpdatedRows } = await update
    .set({ rowsRead: 0, updatedAt: new Date(clock.now()) })
    .where('appliedBy', 'is', null)
    .where((eb) => eb('rowsRead', 'is', null).or('updatedAt', '<=', staleBefore))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows)
    throw new ApiError('conflict', 'This file is being read, or has been applied already.');

  let rowsRead = 0;
  const heartbeat = setInterval(() => {
    update
      .set({ rowsRead, updatedAt: new Date(clock.now()) })
      .where('rowsRead', 'is not', null)
      .execute()
      .catch((error: unknown) => log.warn({ err: error, uploadId: id }, 'upload heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
  try {
    await callback((rowCount) => (rowsRead = rowCount));
  } finally {
    clearInterval(heartbeat);
    await update.set({ rowsRead: null }).execute();
  }
}

interface UploadRun {
  kind: ImportKind;
  upload: Upload;
  options: UploadOptions;
  editorName: string;
  dryRun: boolean;
  confirmRemoval?: boolean;
}

/** Imports or dry-runs a stored file, and stores the report. */
export async function runUpload(context: Context, run: UploadRun): Promise<Upload> {
  const { db, changes } = context;
  const { kind, upload, options, editorName, dryRun, confirmRemoval } = run;
  const { id, fileName } = upload;
  const request = { ...options, kind, dryRun, confirmRemoval, actor: `${editorName} (${fileName})` };

  await withUploadLock(context, id, async (progress) => {
    const report = await withTemporaryFile(fileName, readChunks(db, id), (file) =>
      reportImport(context, { ...request, file, progress }),
    );
    const isApplied = !dryRun && report.changes !== null;
    await db
      .updateTable('uploads')
      .set({ options, report, appliedBy: isApplied ? editorName : null })
      .where('id', '=', id)
      .execute();
    if (isApplied) await db.deleteFrom('uploadChunks').where('uploadId', '=', id).execute();
  });
  await changes.caughtUp();
  return readUpload(context, kind, id);
}
