import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { document, id, nothing } from '../../api/schemas';
import { pictureUrl } from '../../content/picture-url';

export const PICTURE_LIMIT_MB = 20;

export const getPicture = endpoint({
  method: 'GET',
  path: '/media/:id',
  summary: 'A picture, which never changes',
  access: 'public',
  input: z.object({ id }),
  output: document,
  produces: 'image/webp',
});

export const addPicture = endpoint({
  method: 'POST',
  path: '/media',
  summary: 'Stores a picture, resized and stripped of its metadata',
  access: 'editor',
  input: nothing,
  output: z.object({ url: pictureUrl }),
  takesFile: true,
});
