import { sql } from 'kysely';
import type { Store } from '../context';
import { acquireLock, inTransaction } from '../db/database';
import type { ImportChanges, ImportKind } from './import-kind';
import { type ImportFile, ImportRefused, type Problem, type Reading, type ReadOptions } from './reading';

export interface ImportRequest extends ReadOptions {
  kind: ImportKind;
  file: ImportFile;
  actor: string;
  source?: string;
  /** Works out the changes, and then leaves the database as it was. */
  dryRun?: boolean;
  confirmRemoval?: boolean;
  report: (problem: Problem) => void;
  progress?: (rows: number) => void;
}

/** A truncated export looks just like this, so someone has to say that it is meant. */
export function isLargeRemoval({ changed, removed, unchanged }: ImportChanges): boolean {
  return removed.count >= 10 && removed.count > (changed.count + removed.count + unchanged) / 4;
}

export class RemovalNeedsConfirming extends ImportRefused {
  constructor(file: ImportFile, { removed }: ImportChanges) {
    super(
      `${file.name} would remove ${removed.count} records, such as ${removed.examples.slice(0, 3).join(', ')}. Check that it is complete.`,
    );
  }
}

export const emptyFile = (file: ImportFile): ImportRefused =>
  new ImportRefused(`${file.name} has no records that can be used.`);

/** Imports a file in one transaction. If it is refused, the old data stays in place. */
export function runImport({ pool, campus, clock }: Store, request: ImportRequest): Promise<ImportChanges> {
  const { kind, file, actor, dryRun = false, confirmRemoval } = request;
  const source = request.source ?? (kind.sourcePerFile ? `file ${file.name}` : 'file');
  const keptKeys = new Set<string>();
  let unknownRow = false;
  const reading: Reading = {
    ...request,
    zone: request.zone ?? campus.zone.name,
    now: clock.now(),
    progress: request.progress ?? (() => undefined),
    report(problem) {
      if (!problem.advisory) {
        if (problem.key === undefined) unknownRow = true;
        else keptKeys.add(problem.key);
      }
      request.report(problem);
    },
  };

  return inTransaction(pool, async (transaction) => {
    await acquireLock(transaction.db, `import ${kind.name}`);
    if (dryRun) await sql`savepoint untouched`.execute(transaction.db);
    const changes = await kind.store({
      ...transaction,
      campus,
      reading,
      source,
      actor,
      dryRun,
      keptKeys,
      hasUnknownRow: () => unknownRow,
    });
    if (changes.added.count + changes.changed.count + changes.unchanged === 0) throw emptyFile(file);
    if (unknownRow)
      request.report({
        advisory: true,
        cause: 'Nothing is removed until the bad rows are mended, since one could be any record.',
      });
    if (dryRun) await sql`rollback to savepoint untouched`.execute(transaction.db);
    else if (isLargeRemoval(changes) && !confirmRemoval) throw new RemovalNeedsConfirming(file, changes);
    return changes;
  });
}
