import * as z from 'zod/mini';
import { areas } from '../access';

/** Something wrong with the campus's data that an editor can mend. */
export const finding = z.object({
  /** The same for as long as the trouble lasts. */
  key: z.string(),
  /** The heading that it is listed under, such as "Class rooms that match no building". */
  group: z.string(),
  /** Null restricts the finding to admins, as for app crashes. */
  area: z.nullable(z.enum(areas)),
  /** An area's editors get one mail for each urgent finding. */
  urgent: z.boolean(),
  title: z.string(),
  detail: z.string(),
  /** The console's page for mending it, such as "/feeds". */
  link: z.optional(z.string()),
  /** It is mended by adding this text to the `aliases` of a record of that content type. */
  alias: z.optional(z.object({ type: z.string(), text: z.string() })),
});
export type Finding = z.infer<typeof finding>;
