import { roles } from '@campus/core/access';
import { ApiError } from '@campus/core/api/errors';
import type { Profile } from '@campus/core/features/accounts/contract';
import type { Selectable } from 'kysely';
import type { Store } from '../../context';
import type { Db } from '../../db/database';
import type { Viewer } from '../../http/gate';
import type { Identity } from '../../services/identity';
import type { UsersTable } from './tables';

export type User = Selectable<UsersTable>;

export const signInAgain = (): ApiError => new ApiError('unauthenticated', 'Sign in again');

/** Makes the account at its first sign-in, and takes up what sign-on says at each later one. */
export function saveUser({ db, clock }: Pick<Store, 'db' | 'clock'>, identity: Identity): Promise<User> {
  const signedInAt = new Date(clock.now());
  const persona = roles.find((role) => identity.roles.includes(role)) ?? 'guest';
  return db
    .insertInto('users')
    .values({ ...identity, persona, signedInAt, createdAt: signedInAt })
    .onConflict((conflict) =>
      conflict.columns(['issuer', 'subject']).doUpdateSet({ ...identity, signedInAt }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function userById(db: Db, id: string): Promise<User> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(signInAgain);
}

export function profileOf({ issuer, subject, signedInAt, createdAt, ...profile }: User): Profile {
  return { ...profile, createdAt: createdAt.toISOString() };
}

export function asViewer({ id, universityId, roles }: User, sessionId: string): Viewer {
  return { userId: id, sessionId, universityId, roles };
}
