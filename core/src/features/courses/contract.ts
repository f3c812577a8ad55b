import * as z from 'zod/mini';
import type { Person } from '../../adapter';
import { endpoint } from '../../api/endpoint';
import { id, instant, nothing, tolerantList, webUrl } from '../../api/schemas';

export const course = z.object({
  id,
  code: z.string(),
  title: z.string(),
  term: z.string(),
  /** Absent where the learning system has no count. */
  unreadCount: z.optional(z.int()),
  nextDueTitle: z.optional(z.string()),
  nextDueAt: z.optional(instant),
  /** Absent until it is released. */
  grade: z.optional(z.string()),
  externalUrl: webUrl,
});
export type Course = z.infer<typeof course>;

/** The university's learning system. */
export interface CourseSource {
  coursesOf: (person: Person, signal: AbortSignal) => Promise<Course[]>;
}

export const getCourses = endpoint({
  method: 'GET',
  path: '/me/courses',
  summary: 'My courses, each with its unread announcements, next assignment and released grade',
  access: 'member',
  input: nothing,
  output: z.object({ items: tolerantList(course) }),
});
