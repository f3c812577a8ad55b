import { ApiError } from '@campus/core/api/errors';
import { DAY } from '@campus/core/campus-time';
import type { Credential, Tokens } from '@campus/core/features/accounts/sign-in-contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { endSessions, sessionIdOf, type SessionTokens } from './sessions';

/** How a caller holds its refresh token: a phone in the body, a browser in a cookie that no script can read. */
export interface TokenCarrier {
  presented: string;
  /** The reply that hands the tokens over. */
  deliver: (tokens: SessionTokens) => Tokens;
  /** Ends the presented token's session, if it has one. */
  endSession: () => Promise<void>;
}

export function tokenCarrier(
  context: Context,
  { request, reply }: { request: FastifyRequest; reply: FastifyReply },
  { cookie, refreshToken = '' }: Credential,
): TokenCarrier {
  async function endSessionOf(token: string): Promise<void> {
    const id = sessionIdOf(context, token);
    if (id) await endSessions(context, 'id', id);
  }
  if (!cookie)
    return {
      presented: refreshToken,
      deliver: (tokens) => tokens,
      endSession: () => endSessionOf(refreshToken),
    };

  const { PUBLIC_URL } = context.settings;
  // SameSite alone would trust every other site under the university's domain.
  if (request.headers.origin !== PUBLIC_URL)
    throw new ApiError('forbidden', `Sign-in works only from pages at ${PUBLIC_URL}.`);
  const secure = PUBLIC_URL.startsWith('https:');
  const name = `${secure ? '__Host-' : ''}campus-${cookie}`;
  const options = { httpOnly: true, secure, sameSite: 'strict', path: '/' } as const;
  const presented = request.server.parseCookie(request.headers.cookie ?? '')[name] ?? '';

  function setCookie(value: string, maxAge: number): void {
    reply.removeHeader('set-cookie');
    reply.header('set-cookie', request.server.serializeCookie(name, value, { ...options, maxAge }));
  }

  return {
    presented,
    deliver({ refreshToken, ...tokens }) {
      setCookie(refreshToken, ((context.identity?.sessionDays ?? 1) * DAY) / 1000);
      return tokens;
    },
    async endSession() {
      await endSessionOf(presented);
      setCookie('', 0);
    },
  };
}
