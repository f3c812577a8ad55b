import { sql } from 'kysely';
import pg from 'pg';
import { copyRowBatches } from '../../../imports/copy-rows';
import { EXAMPLES_SHOWN, type ImportChanges, type Importing, type Tally } from '../../../imports/import-kind';
import type { Problem, Reading } from '../../../imports/reading';
import { type Enrollment, readEnrollmentBatches, toEnrollmentCells } from './read-enrollments';

const UNIQUE_VIOLATION = '23505';

/** Returns undefined at the first row that needs a comparison with other rows. The caller then rolls back. */
async function copyEnrollments(
  { db, client, source }: Importing,
  reading: Reading,
): Promise<Tally | undefined> {
  const rows = await db.selectFrom('enrollments').select('term').distinct().execute();
  const storedTerms = new Set(rows.map(({ term }) => term));
  const added: Tally = { count: 0, examples: [] };
  let isComplete = false;

  async function* readNewRows(): AsyncIterable<Enrollment[]> {
    for await (const batch of readEnrollmentBatches(reading)) {
      if (batch.some(({ term, status }) => storedTerms.has(term) || status === 'offered')) return;
      const active = batch.filter(({ status }) => status !== 'dropped');
      for (const { universityId, section } of active.slice(0, EXAMPLES_SHOWN - added.examples.length))
        added.examples.push(`${universityId} in ${section}`);
      added.count += active.length;
      yield active;
    }
    isComplete = true;
  }

  try {
    await copyRowBatches(client, 'enrollments', readNewRows(), (row) => toEnrollmentCells(row, source));
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) return undefined;
    throw error;
  }
  return isComplete ? added : undefined;
}

/**
 * Fast path for a term's first import: a direct COPY, in which PostgreSQL inserts while the file is parsed.
 * Returns undefined, with nothing changed or reported, if the file has a stored term, a repeated key or an offer.
 */
export async function tryCopyNewTerms(importing: Importing): Promise<ImportChanges | undefined> {
  const { db, reading } = importing;
  const problems: Problem[] = [];
  await sql`savepoint direct_copy`.execute(db);
  const added = await copyEnrollments(importing, { ...reading, report: (problem) => problems.push(problem) });
  if (!added) {
    await sql`rollback to savepoint direct_copy`.execute(db);
    return undefined;
  }
  for (const problem of problems) reading.report(problem);
  const none: Tally = { count: 0, examples: [] };
  return { added, changed: none, removed: none, unchanged: 0 };
}
