import * as z from 'zod/mini';
import { personas, roles } from '../../access';
import { endpoint } from '../../api/endpoint';
import { document, instant, nothing, openEnum, requiredText, tolerantList } from '../../api/schemas';

export const profile = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.nullable(z.string()),
  universityId: z.nullable(z.string()),
  roles: tolerantList(z.enum(roles)),
  persona: openEnum(personas, 'guest'),
  pushEnabled: z.boolean(),
  createdAt: instant,
});
export type Profile = z.infer<typeof profile>;

export const getProfile = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'Who is signed in',
  access: 'signed-in',
  input: nothing,
  output: profile,
});

export const updateProfile = endpoint({
  method: 'PUT',
  path: '/me',
  summary: 'Registers the picked persona and whether notifications are on',
  access: 'signed-in',
  input: z.object({ persona: z.optional(z.enum(personas)), pushEnabled: z.optional(z.boolean()) }),
  output: profile,
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Erases the account and signs it out everywhere',
  access: 'signed-in',
  input: z.object({ confirm: z.literal('delete') }),
  output: nothing,
});

export const requestMyData = endpoint({
  method: 'POST',
  path: '/me/data',
  summary: 'A ticket with which a browser can download the data within two minutes',
  access: 'signed-in',
  input: nothing,
  output: z.object({ ticket: z.string() }),
});

export const downloadMyData = endpoint({
  method: 'GET',
  path: '/my-data/:ticket',
  summary: "All that is stored about the ticket's holder, as a file",
  access: 'public',
  input: z.object({ ticket: requiredText(100) }),
  output: document,
  produces: 'application/json',
});
