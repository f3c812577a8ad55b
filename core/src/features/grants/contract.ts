import * as z from 'zod/mini';
import { areas } from '../../access';
import { endpoint } from '../../api/endpoint';
import { instant, nothing, requiredText, text, tolerantList } from '../../api/schemas';

const held = { name: z.string(), admin: z.boolean(), areas: tolerantList(z.enum(areas)) };

export const getEditor = endpoint({
  method: 'GET',
  path: '/me/grants',
  summary: 'What the signed-in person may do in the console',
  access: 'signed-in',
  input: nothing,
  output: z.object(held),
});

/** A `university` editor is known by university id. An `outside` one is known by e-mail, and signs in by code. */
const editorKinds = ['university', 'outside'] as const;

export const emailAddress = z.pipe(text(254).check(z.toLowerCase()), z.email('Enter an e-mail address'));

export const grantFields = z
  .object({
    kind: z.enum(editorKinds),
    /** The university id or the e-mail address. */
    login: requiredText(254),
    name: requiredText(120),
    admin: z.boolean(),
    areas: z.array(z.enum(areas)).check(z.maxLength(areas.length)),
  })
  .check(
    z.refine(({ kind, login }) => kind === 'university' || emailAddress.safeParse(login).success, {
      path: ['login'],
      error: 'Enter an e-mail address',
    }),
    z.refine(({ kind, admin }) => kind === 'university' || !admin, {
      path: ['admin'],
      error: 'An admin needs a university account',
    }),
    z.refine((grant) => grant.admin || grant.areas.length > 0, {
      path: ['areas'],
      error: 'Choose at least one area',
    }),
  );
export type GrantFields = z.infer<typeof grantFields>;

const grantChange = z.object({
  ...held,
  id: z.string(),
  kind: z.enum(editorKinds),
  login: z.string(),
  updatedAt: instant,
  updatedBy: z.string(),
});
/** A grant as a change left it. A removal leaves no areas and no admin. */
export type GrantChange = z.infer<typeof grantChange>;

const grant = z.extend(grantChange, { signedInAt: z.nullable(instant) });
export type Grant = z.infer<typeof grant>;

export const listGrants = endpoint({
  method: 'GET',
  path: '/grants',
  summary: 'Everyone who may use the console, and the latest changes to that',
  access: 'admin',
  input: nothing,
  output: z.object({ items: tolerantList(grant), changes: tolerantList(grantChange) }),
});

export const saveGrant = endpoint({
  method: 'PUT',
  path: '/grants',
  summary: "Sets a person's access, and invites a new outside editor by mail",
  access: 'admin',
  input: z.object({
    grant: grantFields,
    /** The id of the grant as the admin last saw it. Each change makes a new id, and a new editor has none. */
    replaces: z.optional(z.uuid()),
  }),
  output: z.object({ invitation: z.enum(['none', 'sent', 'failed']) }),
});

export const removeGrant = endpoint({
  method: 'DELETE',
  path: '/grants/:id',
  summary: "Takes away a person's access at once",
  access: 'admin',
  input: z.object({ id: z.uuid() }),
  output: nothing,
});
