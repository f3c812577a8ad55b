import { randomUUID } from 'node:crypto';
import { type Instant, MINUTE } from '@campus/core/campus-time';
import type { Tokens } from '@campus/core/features/accounts/sign-in-contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { ACCESS_TOKEN_LIFETIME, accessTokens } from './access-tokens';
import { digest, randomSecret, signerFor } from './secrets';
import { asViewer, profileOf, signInAgain, type User, userById } from './users';

/** Refreshes this close together, as from two tabs, all get the same next token. */
const PARALLEL_REFRESH_WINDOW = MINUTE;

export type SessionTokens = Required<Tokens>;
type SessionContext = Pick<Context, 'db' | 'clock' | 'settings'>;

const refreshTokenOf = ({ settings }: SessionContext, sessionId: string, secret: string): string =>
  signerFor(settings, 'refresh token').sign(`${sessionId}.${secret}`);

/** The session that a refresh token was issued for, whether or not the token is still its current one. */
export const sessionIdOf = ({ settings }: SessionContext, refreshToken: string): string | undefined =>
  signerFor(settings, 'refresh token').unsign(refreshToken).value?.split('.')[0];

function tokensOf(
  { settings, clock }: SessionContext,
  user: User,
  session: { id: string; expiresAt: Date; refreshToken: string },
): SessionTokens {
  const now = clock.now();
  const expiresAt: Instant = Math.min(now + ACCESS_TOKEN_LIFETIME, session.expiresAt.getTime());
  return {
    accessToken: accessTokens(settings).issue(asViewer(user, session.id), expiresAt),
    expiresInSeconds: Math.floor((expiresAt - now) / 1000),
    refreshToken: session.refreshToken,
    profile: profileOf(user),
  };
}

/** Refreshing never lengthens a session, so sign-on must vouch for the person again after `lifetime`. */
export async function openSession(
  context: SessionContext,
  user: User,
  lifetime: number,
): Promise<SessionTokens> {
  const now = context.clock.now();
  const id = randomUUID();
  const refreshToken = refreshTokenOf(context, id, randomSecret());
  const expiresAt = new Date(now + lifetime);
  await context.db
    .insertInto('sessions')
    .values({ id, userId: user.id, refreshHash: digest(refreshToken), rotatedAt: new Date(now), expiresAt })
    .execute();
  return tokensOf(context, user, { id, expiresAt, refreshToken });
}

/**
 * A token stays good until the one that replaced it is used, since the reply that carried that one may have
 * been lost. Any other old token means that two parties hold the session, which ends it.
 */
export async function rotateSession(context: Context, presented: string): Promise<SessionTokens> {
  const id = sessionIdOf(context, presented);
  if (!id) throw signInAgain();
  const now = context.clock.now();
  const previousHash = digest(presented);

  const tokens = await context.db.transaction().execute(async (db) => {
    const session = await db
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', id)
      .where('expiresAt', '>', new Date(now))
      .where((row) => row.or({ refreshHash: previousHash, previousHash }))
      .forUpdate()
      .executeTakeFirst();
    if (!session) return undefined;
    const parallel =
      session.previousHash === previousHash && now - session.rotatedAt.getTime() < PARALLEL_REFRESH_WINDOW;
    const rotatedAt = parallel ? session.rotatedAt : new Date(now);
    const refreshToken = refreshTokenOf(context, id, digest(presented + rotatedAt.toISOString()));
    await db
      .updateTable('sessions')
      .set({ refreshHash: digest(refreshToken), previousHash, rotatedAt })
      .where('id', '=', id)
      .execute();
    return tokensOf(context, await userById(db, session.userId), { ...session, refreshToken });
  });
  if (tokens) return tokens;
  await endSessions(context, 'id', id);
  throw signInAgain();
}

/** Ends one session, or all of a user's. Every instance then refuses their access tokens. */
export async function endSessions(
  { db, clock, changes }: Context,
  column: 'id' | 'userId',
  value: string,
): Promise<void> {
  await sql`
    with ended as (delete from sessions where ${sql.ref(column)} = ${value} returning id)
    insert into ended_sessions select id, ${new Date(clock.now() + ACCESS_TOKEN_LIFETIME + MINUTE)} from ended
  `.execute(db);
  await changes.caughtUp();
}
