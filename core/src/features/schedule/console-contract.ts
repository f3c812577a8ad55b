import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { clockTime, isoDate, nothing, requiredText, text } from '../../api/schemas';

export const MAX_LISTED_SECTIONS = 50;

const termSummary = z.object({
  term: z.string(),
  /** Null if the term is not in the academic calendar. */
  calendarEntry: z.nullable(z.object({ name: z.string(), startDate: isoDate, endDate: isoDate })),
  sectionCount: z.int(),
  enrollmentCount: z.int(),
  waitlistCount: z.int(),
  /** Rows of the enrollments file whose section is not in the classes file. */
  unmatchedCount: z.int(),
});
export type TermSummary = z.infer<typeof termSummary>;

const sectionSummary = z.object({
  section: z.string(),
  code: z.string(),
  title: z.string(),
  instructor: z.string(),
  online: z.boolean(),
  meetings: z.array(
    z.object({ weekday: z.int(), startTime: clockTime, endTime: clockTime, location: z.string() }),
  ),
  studentCount: z.int(),
  waitlistCount: z.int(),
});
export type SectionSummary = z.infer<typeof sectionSummary>;

export const listTermSummaries = endpoint({
  method: 'GET',
  path: '/registrar/terms',
  summary: 'Counts the imported sections and enrollments of each term',
  access: 'editor:registrar',
  input: nothing,
  output: z.object({ items: z.array(termSummary) }),
});

export const searchSections = endpoint({
  method: 'GET',
  path: '/registrar/sections',
  summary: "Searches a term's imported sections by key, course, title or instructor",
  access: 'editor:registrar',
  input: z.object({ term: requiredText(60), search: z._default(text(100), '') }),
  output: z.object({ items: z.array(sectionSummary), total: z.int() }),
});
