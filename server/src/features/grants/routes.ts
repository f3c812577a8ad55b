import { ApiError } from '@campus/core/api/errors';
import {
  getEditor,
  type GrantChange,
  type GrantFields,
  listGrants,
  removeGrant,
  saveGrant,
} from '@campus/core/features/grants/contract';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { route, type Route } from '../../http/route';
import type { Mail } from '../../services/mailer';
import { eraseAccount } from '../accounts/erase-account';
import { editorOf, EMAIL_ISSUER, grantNamesUser } from './editors';
import { setGrant } from './set-grant';
import type { GrantRow } from './tables';

const CHANGES_SHOWN = 100;

const asChange = (row: GrantRow): GrantChange => ({ ...row, updatedAt: row.updatedAt.toISOString() });

function invitation({ campus, settings }: Context, { login, areas }: GrantFields, from: string): Mail {
  return {
    to: login.toLowerCase(),
    subject: `You can now edit the ${campus.profile.shortName} app`,
    text: [
      `${from} has invited you to keep these parts of the ${campus.profile.name} app up to date: ${areas.join(', ')}.`,
      `Open ${settings.PUBLIC_URL}/console/ and ask for a code with this e-mail address. You need no password.`,
    ].join('\n\n'),
  };
}

/** An outside editor's account exists only for their grant. */
async function eraseOutsideAccount(context: Context, email: string): Promise<void> {
  const user = await context.db
    .selectFrom('users')
    .select('id')
    .where((row) => row.and({ issuer: EMAIL_ISSUER, subject: email }))
    .executeTakeFirst();
  if (user) await eraseAccount(context, user.id);
}

export function grantRoutes(context: Context): Route[] {
  const { db, mailer, log } = context;
  return [
    route(getEditor, ({ viewer }) => editorOf(db, viewer)),
    route(listGrants, async () => {
      const grants = await db
        .selectFrom('grants')
        .leftJoin('users', (join) => join.on(grantNamesUser))
        .selectAll('grants')
        .select(({ fn }) => fn.max<Date | null>('users.signedInAt').as('signedInAt'))
        .groupBy('grants.id')
        .orderBy('name')
        .execute();
      const changes = await db
        .selectFrom('grantChanges')
        .selectAll()
        .orderBy('position', 'desc')
        .limit(CHANGES_SHOWN)
        .execute();
      return {
        items: grants.map((row) => ({ ...asChange(row), signedInAt: row.signedInAt?.toISOString() ?? null })),
        changes: changes.map(asChange),
      };
    }),
    route(saveGrant, async ({ editor, input: { grant, replaces = null } }) => {
      const invited = grant.kind === 'outside' && !replaces;
      if (invited && !mailer)
        throw new ApiError('refused', 'Outside editors sign in by e-mail, and mail is not set up yet.');
      await setGrant(context, grant, { by: editor.name, replaces });
      if (!invited) return { invitation: 'none' as const };
      try {
        await mailer?.send(invitation(context, grant, editor.name));
        return { invitation: 'sent' as const };
      } catch (error) {
        log.warn({ err: error }, 'an invitation was not sent');
        return { invitation: 'failed' as const };
      }
    }),
    route(removeGrant, async ({ editor, input: { id } }) => {
      const grant = await db
        .selectFrom('grants')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);
      await setGrant(context, { ...grant, admin: false, areas: [] }, { by: editor.name, replaces: id });
      if (grant.kind === 'outside') await eraseOutsideAccount(context, grant.login);
      return {};
    }),
  ];
}
