import * as z from 'zod/mini';
import { audiences, requiredText, text } from '../../api/schemas';
import { contentType } from '../../content/content-type';
import { topics } from './contract';

const screenPath = text(300).check(
  z.regex(/^\/(?![/\\])\S*$/, "Enter a screen's address, such as /athletics"),
);

const announcementFields = z.object({
  title: requiredText(120),
  body: requiredText(500),
  topic: z.enum(topics, 'Choose a topic'),
  path: z.nullable(screenPath),
  audiences,
});
export type AnnouncementFields = z.infer<typeof announcementFields>;

export const announcementContent = contentType({
  name: 'announcements',
  access: 'editor:news',
  fields: announcementFields,
  searchFields: ['title', 'body'],
});
