import * as z from 'zod/mini';
import { instant } from '../api/schemas';

export const statuses = ['published', 'scheduled', 'draft', 'expired', 'deleted'] as const;
export type Status = (typeof statuses)[number];

/** A record's fields as they are stored. They go unchecked on the way out, so that a faulty one can be mended. */
const values = z.record(z.string(), z.unknown());
export type Values = z.infer<typeof values>;

/** When the app may show a record. */
export const publishing = z.object({
  draft: z.boolean(),
  publishAt: z._default(z.nullable(instant), null),
  expireAt: z._default(z.nullable(instant), null),
});
export type Publishing = z.infer<typeof publishing>;

export const revision = z.extend(publishing, {
  version: z.int(),
  fields: values,
  status: z.enum(statuses),
  updatedAt: instant,
  updatedBy: z.string(),
});
export type Revision = z.infer<typeof revision>;

/** A record as its editors see it. */
export const entry = z.extend(revision, {
  id: z.string(),
  /** What its file or feed says. A field that differs from this is an editor's override. */
  imported: z.nullable(values),
});
export type Entry = z.infer<typeof entry>;
