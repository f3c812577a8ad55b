import type { ImportReport } from '@campus/core/content/import-report';
import type { Store } from '../context';
import { ImportRefused, type Problem } from '../imports/reading';
import { type ImportRequest, isLargeRemoval, RemovalNeedsConfirming, runImport } from '../imports/run-import';

const PROBLEMS_LISTED = 1000;

/** Runs an import, and tells how it went in a form that the console can show. */
export async function reportImport(
  store: Store,
  request: Omit<ImportRequest, 'report'>,
): Promise<ImportReport> {
  const problems: Problem[] = [];
  let problemCount = 0;
  const report = (problem: Problem): void => {
    if (++problemCount <= PROBLEMS_LISTED) problems.push(problem);
  };
  try {
    const changes = await runImport(store, { ...request, report });
    return { changes, refusal: null, largeRemoval: isLargeRemoval(changes), problems, problemCount };
  } catch (error) {
    if (!(error instanceof ImportRefused)) throw error;
    const largeRemoval = error instanceof RemovalNeedsConfirming;
    return { changes: null, refusal: error.message, largeRemoval, problems, problemCount };
  }
}
