import * as z from 'zod/mini';
import { text } from '../api/schemas';

/** A path on our own server, `/media/<id>`, or the full address of a picture that a feed or a file names. */
export const pictureUrl = text(2000).check(
  z.regex(/^(\/media\/[\w-]+|https?:\/\/[^\s/]\S*)$/i, 'Upload a picture, or give its https:// address'),
);
