import { sql } from 'kysely';
import type { Store } from '../../context';
import type { Db } from '../../db/database';
import { SetupError } from '../../settings';
import { describeUndatedTerm, listUndatedTerms } from '../schedule/undated-terms';

interface RegistrarCounts {
  sectionCount: number;
  enrollmentCount: number;
  /** Enrollments whose section is loaded. */
  matchedCount: number;
  studentSectionCount: number;
}

function countRecords(db: Db, studentId: string | undefined): Promise<RegistrarCounts> {
  return db
    .selectFrom('enrollments')
    .leftJoin('sections', (join) =>
      join
        .onRef('sections.term', '=', 'enrollments.term')
        .onRef('sections.section', '=', 'enrollments.section'),
    )
    .select([
      sql<number>`(select count(*) from sections)`.as('sectionCount'),
      sql<number>`count(*)`.as('enrollmentCount'),
      sql<number>`count(sections.term)`.as('matchedCount'),
      sql<number>`count(sections.term) filter (where university_id = ${studentId ?? null})`.as(
        'studentSectionCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** Checks that the registrar's three files join, and that `studentId` is in them. */
export async function checkClasses({ db, clock }: Store, studentId?: string): Promise<string | undefined> {
  const [undatedTerm] = await listUndatedTerms(db, clock.now());
  if (undatedTerm) throw new SetupError(describeUndatedTerm(undatedTerm));

  const { sectionCount, enrollmentCount, matchedCount, studentSectionCount } = await countRecords(
    db,
    studentId,
  );
  if (sectionCount + enrollmentCount === 0) return undefined;

  const summary = `${matchedCount} of ${enrollmentCount} enrollments match the ${sectionCount} sections.`;
  if (matchedCount === 0)
    throw new SetupError(`${summary} Import classes and enrollments with the same term and section codes.`);
  if (!studentId) return summary;
  if (studentSectionCount === 0)
    throw new SetupError(
      `${studentId} is in no section. The enrollments file must use the ids that sign-on gives.`,
    );
  return `${summary} ${studentId} is in ${studentSectionCount}.`;
}
