import * as z from 'zod/mini';

const text = z.optional(z.string());
const flag = z.optional(z.boolean());

// These three are the only grades that a student has been shown. No other is even read.
const enrollment = z.object({
  type: z.string(),
  computed_current_grade: text,
  computed_current_letter_grade: text,
  computed_current_score: z.optional(z.number()),
});

/** A course outside its dates has only an id. */
export const canvasCourse = z.object({
  id: z.string(),
  name: text,
  course_code: text,
  hide_final_grades: flag,
  term: z.optional(z.object({ name: text })),
  enrollments: z._default(z.array(enrollment), []),
});
export type CanvasCourse = z.infer<typeof canvasCourse>;

export const announcement = z.object({ context_code: z.string(), read_state: text });

export const plannerItem = z.object({
  course_id: text,
  plannable_date: text,
  plannable: z.object({ title: text }),
  /** False for notes, events and announcements, which are nothing to hand in. */
  submissions: z.optional(
    z.union([z.literal(false), z.object({ submitted: flag, graded: flag, excused: flag })]),
  ),
});

export const assignment = z.object({ name: z.string(), due_at: text, published: flag });
