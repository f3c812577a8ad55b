import * as z from 'zod/mini';
import { text } from '../api/schemas';
import type { Values } from './entry';

/** A path on our own server, `/media/<id>`, or the full address of a picture that a feed or a file names. */
export const pictureUrl = text(2000).check(
  z.regex(/^(\/media\/[\w-]+|https?:\/\/[^\s/]\S*)$/i, 'Upload a picture, or give its https:// address'),
);

/** Requires alt text for an uploaded picture. A feed's picture is exempt, so that its record still imports. */
/* @__NO_SIDE_EFFECTS__ */
export function requireAltText(urlField: string, altField: string): z.core.$ZodCheck<Values> {
  return z.refine<Values>(
    (fields) => !String(fields[urlField]).startsWith('/media/') || Boolean(fields[altField]),
    {
      path: [altField],
      error: "Describe the picture for people who can't see it",
    },
  );
}
