import { DAY, type Instant, isoInstant } from '@campus/core/campus-time';
import type { ListReader } from './canvas-api';
import { announcement, assignment, type CanvasCourse, plannerItem } from './replies';

const ANNOUNCEMENT_DAYS = 60;
const PLANNER_DAYS = 60;

export interface DueWork {
  courseId: string;
  title: string;
  dueAt: Instant;
}

const takes = ({ enrollments }: CanvasCourse): boolean => enrollments.some(({ type }) => type === 'student');

const between = (from: Instant, to: Instant): [string, string][] => [
  ['start_date', isoInstant(from)],
  ['end_date', isoInstant(to)],
];

/** The id of the course of each unread announcement. */
export async function unreadAnnouncements(
  list: ListReader,
  courses: CanvasCourse[],
  now: Instant,
): Promise<string[]> {
  const contexts = courses.map(({ id }): [string, string] => ['context_codes[]', `course_${id}`]);
  const announcements = await list(
    'announcements',
    [...contexts, ...between(now - ANNOUNCEMENT_DAYS * DAY, now + DAY), ['active_only', 'true']],
    announcement,
  );
  return announcements
    .filter((item) => item.read_state === 'unread')
    .map((item) => item.context_code.replace('course_', ''));
}

async function workToHandIn(list: ListReader, now: Instant): Promise<DueWork[]> {
  const items = await list('planner/items', between(now, now + PLANNER_DAYS * DAY), plannerItem);
  return items.flatMap(({ course_id: courseId, plannable: { title }, plannable_date: due, submissions }) => {
    const open = submissions && !submissions.submitted && !submissions.graded && !submissions.excused;
    return open && courseId && title && due ? { courseId, title, dueAt: Date.parse(due) } : [];
  });
}

// A teacher's planner has no assignments.
async function workSet(list: ListReader, courseId: string): Promise<DueWork[]> {
  const assignments = await list(
    `courses/${encodeURIComponent(courseId)}/assignments`,
    [['bucket', 'future']],
    assignment,
  );
  return assignments.flatMap(({ name, due_at: due, published }) =>
    due && published !== false ? { courseId, title: name, dueAt: Date.parse(due) } : [],
  );
}

/** What is still due in the courses that a person takes or teaches, soonest first. */
export async function dueWork(list: ListReader, courses: CanvasCourse[], now: Instant): Promise<DueWork[]> {
  const lists = await Promise.all([
    courses.some(takes) ? workToHandIn(list, now) : [],
    ...courses.filter((course) => !takes(course)).map(({ id }) => workSet(list, id)),
  ]);
  return lists
    .flat()
    .filter(({ dueAt }) => dueAt >= now)
    .sort((a, b) => a.dueAt - b.dueAt);
}
