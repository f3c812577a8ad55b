import type { ValidInput } from '@campus/core/api/endpoint';
import { ApiError } from '@campus/core/api/errors';
import { MINUTE } from '@campus/core/campus-time';
import { type beginSignIn, phoneReturnUrl, programs } from '@campus/core/features/accounts/sign-in-contract';
import type { Context } from '../../context';
import type { Identity, IdentityProvider } from '../../services/identity';
import { randomSecret } from './secrets';
import { issueSignInCode } from './sign-in-codes';
import { saveUser } from './users';

// Long enough to reset a password or set up a second factor on the way.
const ATTEMPT_LIFETIME = 30 * MINUTE;

interface Return {
  returnUrl: string;
  clientState: string;
}

function returnLink(
  { returnUrl, clientState }: Return,
  result: { code: string } | { error: string },
): string {
  return `${returnUrl}?${new URLSearchParams({ state: clientState, ...result }).toString()}`;
}

function failureLink({ log }: Context, attempt: Return, error: unknown): string {
  log.warn({ err: error }, 'a sign-in failed');
  return returnLink(attempt, { error: 'failed' });
}

/** A wrong claim mapping doesn't fail the sign-in, so it would otherwise show only as empty screens. */
function warnOfMissingClaims({ log }: Context, { universityId, roles }: Identity): void {
  if (!universityId) log.warn('sign-on sent no university id; check SIGN_ON_ID_CLAIM');
  if (roles.length === 0)
    log.warn('sign-on sent no known role; check SIGN_ON_ROLES_CLAIM and SIGN_ON_DOMAINS');
}

export function signOnOf({ identity }: Context): IdentityProvider {
  if (!identity) throw new ApiError('not_found', "Sign-in isn't set up at this campus yet.");
  return identity;
}

function isOurs({ settings, campus: { phoneApp } }: Context, returnUrl: string): boolean {
  if (phoneApp && returnUrl === phoneReturnUrl(phoneApp.id)) return true;
  return programs.some((program) => returnUrl === `${settings.PUBLIC_URL}/${program}/`);
}

/** Returns where to send the browser. */
export async function beginAttempt(
  context: Context,
  { returnUrl, state: clientState, challenge, prompt }: ValidInput<typeof beginSignIn>,
): Promise<string> {
  const signOn = signOnOf(context);
  if (!isOurs(context, returnUrl))
    throw new ApiError(
      'invalid_request',
      `Sign-in returns only to the app at ${context.settings.PUBLIC_URL}.`,
    );
  const attempt = { state: randomSecret(), secret: randomSecret(), returnUrl, clientState, challenge };
  try {
    const expiresAt = new Date(context.clock.now() + ATTEMPT_LIFETIME);
    await context.db
      .insertInto('signInAttempts')
      .values({ ...attempt, expiresAt })
      .execute();
    return await signOn.signInUrl(attempt, prompt === 'login');
  } catch (error) {
    return failureLink(context, attempt, error);
  }
}

/** Takes sign-on's answer, once for each attempt whichever instance gets it. Returns where to send the browser. */
export async function answerAttempt(
  context: Context,
  state: string,
  answer: Record<string, string>,
): Promise<string> {
  const { db, clock, settings } = context;
  const attempt = await db
    .selectFrom('signInAttempts')
    .selectAll()
    .where('state', '=', state)
    .executeTakeFirst();
  // Someone bookmarked sign-on's page, or left it open overnight.
  if (!attempt) return `${settings.PUBLIC_URL}/app/`;
  try {
    await db
      .updateTable('signInAttempts')
      .set({ answered: true })
      .where((row) => row.and({ state, answered: false }))
      .where('expiresAt', '>', new Date(clock.now()))
      .returning('state')
      .executeTakeFirstOrThrow(() => new Error('The attempt has expired, or has been answered before.'));
    const identity = await signOnOf(context).identify(attempt, answer);
    if (identity === 'cancelled') return returnLink(attempt, { error: identity });
    warnOfMissingClaims(context, identity);
    const user = await saveUser(context, identity);
    return returnLink(attempt, { code: await issueSignInCode(context, user.id, attempt.challenge) });
  } catch (error) {
    return failureLink(context, attempt, error);
  }
}
