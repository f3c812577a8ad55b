import { type EnrollmentRole, getMySchedule, type Schedule } from '@campus/core/features/schedule/contract';
import type { Context } from '../../context';
import { createSerializedRoute, type Route } from '../../http/route';
import { courseIdOf, type SectionKey } from './tables';
import { type Timetable, timetableOf } from './timetable';

type Enrolled = SectionKey & { role: EnrollmentRole };

async function enrollmentsOf({ pool }: Context, universityId: string | null): Promise<Enrolled[]> {
  const { rows } = await pool.query<Enrolled>({
    name: 'enrollments of one person',
    text: "select term, section, role from enrollments where university_id = $1 and status = 'enrolled' order by term, section",
    values: [universityId],
  });
  return rows;
}

export async function readSchedule(context: Context, universityId: string | null): Promise<Schedule> {
  const [{ course, calendar }, enrollments] = await Promise.all([
    timetableOf(context),
    enrollmentsOf(context, universityId),
  ]);
  const courses = enrollments.flatMap((enrollment) => {
    const found = course(courseIdOf(enrollment));
    return found ? { ...found, role: enrollment.role } : [];
  });
  return { courses, calendar };
}

/** Writes what `readSchedule` gives as JSON. A course is written once, and reused for everyone who takes it. */
function scheduleWriter({ course, calendar }: Timetable): (enrollments: Enrolled[]) => string {
  const calendarJson = JSON.stringify(calendar);
  const written = new Map<string, string | undefined>();
  return (enrollments) => {
    const courses = enrollments.flatMap((enrollment) => {
      const id = courseIdOf(enrollment);
      if (!written.has(id)) written.set(id, JSON.stringify(course(id)));
      const json = written.get(id);
      return json ? `{"role":"${enrollment.role}",${json.slice(1)}` : [];
    });
    return `{"courses":[${courses.join(',')}],"calendar":${calendarJson}}`;
  };
}

export function myScheduleRoute(context: Context): Route {
  let latest: { timetable: Timetable; write: (enrollments: Enrolled[]) => string } | undefined;
  return createSerializedRoute(getMySchedule, async ({ viewer }) => {
    const [timetable, enrollments] = await Promise.all([
      timetableOf(context),
      enrollmentsOf(context, viewer.universityId),
    ]);
    if (latest?.timetable !== timetable) latest = { timetable, write: scheduleWriter(timetable) };
    return latest.write(enrollments);
  });
}
