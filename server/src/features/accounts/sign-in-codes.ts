import { ApiError } from '@campus/core/api/errors';
import { MINUTE } from '@campus/core/campus-time';
import type { Store } from '../../context';
import { digest, randomSecret } from './secrets';
import { type User, userById } from './users';

const CODE_LIFETIME = 2 * MINUTE;

export async function issueSignInCode(
  { db, clock }: Store,
  userId: string,
  challenge: string,
): Promise<string> {
  const code = randomSecret();
  await db
    .insertInto('signInCodes')
    .values({ codeHash: digest(code), challenge, userId, expiresAt: new Date(clock.now() + CODE_LIFETIME) })
    .execute();
  return code;
}

/** Works once, and only for whoever began the sign-in: no one else has the verifier. */
export async function spendSignInCode({ db, clock }: Store, code: string, verifier: string): Promise<User> {
  const { userId } = await db
    .deleteFrom('signInCodes')
    .where((row) => row.and({ codeHash: digest(code), challenge: digest(verifier) }))
    .where('expiresAt', '>', new Date(clock.now()))
    .returning('userId')
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'Sign-in failed'));
  return userById(db, userId);
}
