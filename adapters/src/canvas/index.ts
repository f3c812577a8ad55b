import type { AdapterHost } from '@campus/core/adapter';
import { isoInstant } from '@campus/core/campus-time';
import type { CourseSource } from '@campus/core/features/courses/contract';
import { connectToCanvas, type ListReader, UnknownUser } from './canvas-api';
import { dueWork, unreadAnnouncements } from './coursework';
import { type CanvasCourse, canvasCourse } from './replies';

function releasedGrade({ enrollments, hide_final_grades: hidden }: CanvasCourse): string | undefined {
  const mine = enrollments.find(({ type }) => type === 'student');
  if (!mine || hidden) return undefined;
  // Canvas sets this one where the course keeps numbers from its students.
  if (mine.computed_current_letter_grade) return mine.computed_current_letter_grade;
  return (
    mine.computed_current_grade ??
    (mine.computed_current_score === undefined ? undefined : `${mine.computed_current_score}%`)
  );
}

async function openCourses(list: ListReader): Promise<CanvasCourse[]> {
  const courses = await list(
    'courses',
    [
      ['enrollment_state', 'active'],
      ['include[]', 'term'],
      ['include[]', 'total_scores'],
    ],
    canvasCourse,
  );
  return courses.filter(({ enrollments }) => enrollments.some(({ type }) => type !== 'observer'));
}

export function createCourseSource(host: AdapterHost): CourseSource {
  const canvas = connectToCanvas(host);
  return {
    async coursesOf({ universityId, roles }, signal) {
      const list = canvas.actAs(universityId, signal);
      const courses = await openCourses(list).catch((error: unknown) => {
        // Many staff have no Canvas account. Every student has one, so for them the fault is in the set-up.
        if (error instanceof UnknownUser && !roles.includes('student')) return [];
        throw error;
      });
      if (courses.length === 0) return [];

      const now = host.clock.now();
      const [unread, due] = await Promise.all([
        unreadAnnouncements(list, courses, now),
        dueWork(list, courses, now),
      ]);
      return courses.map((course) => {
        const next = due.find(({ courseId }) => courseId === course.id);
        return {
          id: course.id,
          code: course.course_code ?? '',
          title: course.name ?? '',
          term: course.term?.name ?? '',
          unreadCount: unread.filter((courseId) => courseId === course.id).length,
          nextDueTitle: next?.title,
          nextDueAt: next && isoInstant(next.dueAt),
          grade: releasedGrade(course),
          externalUrl: `${canvas.origin}/courses/${encodeURIComponent(course.id)}`,
        };
      });
    },
  };
}
