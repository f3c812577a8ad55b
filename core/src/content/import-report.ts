import * as z from 'zod/mini';

const tally = z.object({ count: z.int(), examples: z.array(z.string()) });

/** What a file or a feed changes, or would change. */
export const importReport = z.object({
  /** Null where the whole file is refused. */
  changes: z.nullable(z.object({ added: tally, changed: tally, removed: tally, unchanged: z.int() })),
  refusal: z.nullable(z.string()),
  /** So much would be removed that someone must confirm it. */
  largeRemoval: z.boolean(),
  problemCount: z.int(),
  problems: z.array(
    z.object({
      line: z.optional(z.int()),
      column: z.optional(z.string()),
      cause: z.string(),
      advisory: z.optional(z.boolean()),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;
