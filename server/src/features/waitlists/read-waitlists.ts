import { dateAt } from '@campus/core/campus-time';
import type { Waitlist } from '@campus/core/features/waitlists/contract';
import type { Context } from '../../context';
import { courseIdOf } from '../schedule/tables';
import { timetableOf } from '../schedule/timetable';

/** Offers come first, the most pressing at the top. */
export async function readWaitlists(context: Context, universityId: string | null): Promise<Waitlist[]> {
  const { db, campus, clock } = context;
  const timetable = await timetableOf(context);
  const rows = await db
    .selectFrom('enrollments')
    .select(['term', 'section', 'status', 'position', 'offerExpiresAt'])
    .where('universityId', '=', universityId)
    .orderBy('status')
    .orderBy('offerExpiresAt')
    .orderBy('position')
    .execute();
  return rows.flatMap(({ status, position, offerExpiresAt, ...key }) => {
    if (status === 'enrolled') return [];
    const course = timetable.course(courseIdOf(key));
    if (!course || course.endDate < dateAt(campus.zone, clock.now())) return [];
    const { id, code, title, instructor, term } = course;
    const termName = timetable.terms.get(term)?.name ?? term;
    return {
      id,
      code,
      title,
      instructor,
      termName,
      status,
      position,
      offerExpiresAt: offerExpiresAt?.toISOString() ?? null,
    };
  });
}
