import * as z from 'zod/mini';
import { personas } from '../../access';
import { requiredText, text, webUrl } from '../../api/schemas';
import { contentType } from '../../content/content-type';

const resourceFields = z.object({
  title: requiredText(120),
  description: z.nullable(text(300)),
  group: requiredText(60),
  url: webUrl,
  audiences: z.array(z.enum(personas)),
});
export type ResourceFields = z.infer<typeof resourceFields>;

export const resourceContent = contentType({
  name: 'resources',
  access: 'editor:resources',
  fields: resourceFields,
  searchFields: ['title', 'group', 'url'],
});
