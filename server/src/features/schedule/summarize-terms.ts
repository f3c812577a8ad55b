import type { TermSummary } from '@campus/core/features/schedule/console-contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { timetableOf } from './timetable';

/** Summarizes every term that the calendar, the sections or the enrollments name, highest code first. */
export async function summarizeTerms(context: Context): Promise<TermSummary[]> {
  const { terms } = await timetableOf(context);
  const { rows } = await sql<Omit<TermSummary, 'calendarEntry'>>`
    select term, count(record) as section_count,
      coalesce(sum(enrolled), 0)::int as enrollment_count,
      coalesce(sum(waitlisted), 0)::int as waitlist_count,
      coalesce(sum(enrolled + waitlisted) filter (where record is null), 0)::int as unmatched_count
    from sections
    full join (
      select term, section,
        count(*) filter (where status = 'enrolled') as enrolled,
        count(*) filter (where status <> 'enrolled') as waitlisted
      from enrollments group by term, section
    ) counts using (term, section)
    full join unnest(${[...terms.keys()]}::text[]) calendar (term) using (term)
    group by term order by term desc
  `.execute(context.db);

  return rows.map((row) => {
    const entry = terms.get(row.term);
    if (!entry) return { ...row, calendarEntry: null };
    const { name, startDate, endDate } = entry;
    return { ...row, calendarEntry: { name, startDate, endDate: endDate ?? startDate } };
  });
}
