import { createHmac, hash, randomBytes } from 'node:crypto';
import { Signer } from '@fastify/cookie';
import type { Settings } from '../../settings';

export const randomSecret = (): string => randomBytes(32).toString('base64url');
export const digest = (secret: string): string => hash('sha256', secret, 'base64url');

/** Signs with HMAC-SHA-256. Each purpose has its own key, so one kind of token never passes for another. */
export function signerFor({ SECRET_KEY }: Pick<Settings, 'SECRET_KEY'>, purpose: string): Signer {
  return new Signer(createHmac('sha256', SECRET_KEY).update(purpose).digest());
}
