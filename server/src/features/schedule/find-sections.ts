import { MAX_LISTED_SECTIONS, type SectionSummary } from '@campus/core/features/schedule/console-contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { SectionRecord } from './tables';

interface SectionRow {
  section: string;
  record: SectionRecord;
  total: number;
  studentCount: number;
  waitlistCount: number;
}

/** Returns the first `MAX_LISTED_SECTIONS` sections of `term` that contain `search`, ignoring case and spaces. */
export async function findSections(
  db: Db,
  term: string,
  search: string,
): Promise<{ items: SectionSummary[]; total: number }> {
  const searchedText = sql`concat_ws('|', section, record ->> 'code', record ->> 'title', record ->> 'instructor')`;
  const { rows } = await sql<SectionRow>`
    select section, record, count(*) over () as total,
      coalesce(student_count, 0) as student_count, coalesce(waitlist_count, 0) as waitlist_count
    from sections
    left join (
      select section,
        count(*) filter (where status = 'enrolled' and role = 'student') as student_count,
        count(*) filter (where status <> 'enrolled') as waitlist_count
      from enrollments where term = ${term} group by section
    ) counts using (section)
    where term = ${term}
      and strpos(replace(lower(${searchedText} collate "default"), ' ', ''), replace(lower(${search}), ' ', '')) > 0
    order by record ->> 'code', section limit ${MAX_LISTED_SECTIONS}
  `.execute(db);
  return {
    items: rows.map(({ record, total, ...row }) => ({ ...record, ...row })),
    total: rows[0]?.total ?? 0,
  };
}
