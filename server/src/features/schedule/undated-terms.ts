import type { Instant } from '@campus/core/campus-time';
import { sql } from 'kysely';
import { liveRecords } from '../../content/content-table';
import type { Db } from '../../db/database';

/** The terms with a section that has no dates of its own and none from the academic calendar. */
export async function listUndatedTerms(db: Db, now: Instant): Promise<string[]> {
  const datedTerms = await liveRecords(db, 'academicCalendar', now, {
    where: sql`fields ->> 'kind' = 'term'`,
  });
  const { rows } = await sql<{ term: string }>`
    select distinct term from sections
    where record ->> 'startDate' is null or record ->> 'endDate' is null order by term
  `.execute(db);
  return rows.map(({ term }) => term).filter((term) => !datedTerms.some((entry) => entry.term === term));
}

export const describeUndatedTerm = (term: string): string =>
  `Term ${term} has classes with no dates, which no one sees. Add the term to the academic calendar, or import its classes with a first and last day (--from and --to).`;
