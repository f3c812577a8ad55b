import type { Area } from '@campus/core/access';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Editor, Viewer } from '../../http/gate';
import { signInAgain } from '../accounts/users';

/** The issuer of outside editors' accounts. No sign-on can have it, since theirs are addresses. */
export const EMAIL_ISSUER = 'e-mailed code';

export const grantNamesUser = sql<boolean>`(
  (grants.kind = 'university' and grants.login = users.university_id)
  or (grants.kind = 'outside' and users.issuer = ${EMAIL_ISSUER} and grants.login = users.subject)
)`;

// Sign-on often outlives a job, as for alumni. A grant rests while its holder is neither student nor staff.
const grantHolds = sql<boolean>`${grantNamesUser} and (grants.kind = 'outside' or users.roles && '{student,staff}')`;

export async function editorOf(db: Db, { userId }: Viewer): Promise<Editor & { areas: Area[] }> {
  const { displayName, admin, areas } = await db
    .selectFrom('users')
    .leftJoin('grants', (join) => join.on(grantHolds))
    .select(['displayName', 'admin', 'areas'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(signInAgain);
  return { name: displayName, admin: admin ?? false, areas: areas ?? [] };
}

/** Whom to mail about an area: its editors, or the admins where none of those has a known address. */
export async function editorEmails(db: Db, area: Area): Promise<string[]> {
  const rows = await db
    .selectFrom('grants')
    .leftJoin('users', (join) => join.on(grantHolds))
    .select(['kind', 'login', 'email', 'admin', 'areas'])
    .execute();
  const addressesOf = (holders: typeof rows): string[] => [
    ...new Set(holders.flatMap(({ kind, login, email }) => (kind === 'outside' ? login : (email ?? [])))),
  ];
  const editors = addressesOf(rows.filter(({ areas }) => areas.includes(area)));
  return editors.length > 0 ? editors : addressesOf(rows.filter(({ admin }) => admin));
}
