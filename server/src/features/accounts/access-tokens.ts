import { type Instant, MINUTE } from '@campus/core/campus-time';
import type { Viewer } from '../../http/gate';
import type { Settings } from '../../settings';
import { signerFor } from './secrets';

export const ACCESS_TOKEN_LIFETIME = 15 * MINUTE;

export interface AccessTokens {
  issue: (viewer: Viewer, expiresAt: Instant) => string;
  /** Undefined for a token that is altered or expired. */
  read: (token: string, now: Instant) => Viewer | undefined;
}

/** Only this server reads them, so they are signed JSON: a JWT through Web Crypto costs many times the CPU. */
export function accessTokens(settings: Pick<Settings, 'SECRET_KEY'>): AccessTokens {
  const signer = signerFor(settings, 'access token');
  return {
    issue: (viewer, expiresAt) =>
      signer.sign(Buffer.from(JSON.stringify([viewer, expiresAt])).toString('base64url')),
    read(token, now) {
      const { value } = signer.unsign(token);
      if (!value) return undefined;
      const [viewer, expiresAt] = JSON.parse(Buffer.from(value, 'base64url').toString()) as [Viewer, Instant];
      return now < expiresAt ? viewer : undefined;
    },
  };
}
