import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { document, nothing } from '../../api/schemas';

export const getManifest = endpoint({
  method: 'GET',
  path: '/manifest.webmanifest',
  summary: "The web app manifest, with the campus's name and icon",
  access: 'public',
  input: nothing,
  output: document,
  produces: 'application/manifest+json',
});

export const getIcon = endpoint({
  method: 'GET',
  path: '/icons/:fileName',
  summary: "The campus's icon. The file name gives its size in pixels",
  access: 'public',
  input: z.object({ fileName: z.enum(['180.png', '192.png', '512.png']) }),
  output: document,
  produces: 'image/png',
});
