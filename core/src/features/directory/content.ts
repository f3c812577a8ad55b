import * as z from 'zod/mini';
import { requiredText, text } from '../../api/schemas';
import { contentType } from '../../content/content-type';

export const emailAddress = text(254).check(z.regex(/^[^\s@,;<>]+@[^\s@,;<>]+$/, 'Enter one e-mail address'));

const directoryFields = z.object({
  kind: z.enum(['person', 'department'], 'Choose person or department'),
  name: requiredText(200),
  title: z.nullable(text(500)),
  department: text(200),
  phone: z.nullable(text(60)),
  email: z.nullable(emailAddress),
  /** A building's code, name or alias. */
  building: z.nullable(text(200)),
  room: z.nullable(text(60)),
});
export type DirectoryFields = z.infer<typeof directoryFields>;

export const directoryContent = contentType({
  name: 'directory',
  access: 'editor:directory',
  fields: directoryFields,
  searchFields: ['name', 'department', 'email'],
});
