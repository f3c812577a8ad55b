import type { Upload, UploadKind } from '@campus/core/features/uploads/contract';
import type { Selectable } from 'kysely';
import type { Store } from '../../context';
import type { Db, Tables } from '../../db/database';
import { notFound } from '../../http/errors';
import type { ImportKind } from '../../imports/import-kind';

/** A run with no heartbeat for this long has crashed, and PostgreSQL has rolled back its transaction. */
export const HEARTBEAT_TIMEOUT_MS = 30_000;

export async function readUpload({ db, clock }: Store, kind: ImportKind, id: string): Promise<Upload> {
  const { rowsRead, updatedAt, appliedBy, ...upload } = await db
    .selectFrom('uploads')
    .selectAll()
    .where('id', '=', id)
    .where('kind', '=', kind.name)
    .executeTakeFirstOrThrow(notFound);
  const hasTimedOut = clock.now() - updatedAt.getTime() >= HEARTBEAT_TIMEOUT_MS;
  return { ...upload, rowsRead: hasTimedOut ? null : rowsRead, applied: appliedBy !== null };
}

export function findLastAppliedUpload(
  db: Db,
  kind: ImportKind,
): Promise<Selectable<Tables['uploads']> | undefined> {
  return db
    .selectFrom('uploads')
    .selectAll()
    .where('kind', '=', kind.name)
    .where('appliedBy', 'is not', null)
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function describeKind(db: Db, kind: ImportKind): Promise<UploadKind> {
  const { name, area, formats, sourcePerFile = false, asks = [], columns = {} } = kind;
  const last = await findLastAppliedUpload(db, kind);
  return {
    name,
    area,
    formats,
    sourcePerFile,
    asks,
    columns: Object.entries(columns).map(([field, { headers, needed, example }]) => ({
      field,
      header: headers[0],
      needed,
      example,
    })),
    last: last?.appliedBy
      ? { fileName: last.fileName, appliedAt: last.updatedAt.toISOString(), appliedBy: last.appliedBy }
      : null,
  };
}
