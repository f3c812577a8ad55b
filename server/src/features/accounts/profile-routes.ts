import { deleteAccount, getProfile, updateProfile } from '@campus/core/features/accounts/contract';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import { eraseAccount } from './erase-account';
import { profileOf, userById } from './users';

export function profileRoutes(context: Context): Route[] {
  const { db } = context;
  return [
    route(getProfile, async ({ viewer }) => profileOf(await userById(db, viewer.userId))),
    route(updateProfile, async ({ viewer, input }) => {
      if (Object.keys(input).length > 0)
        await db.updateTable('users').set(input).where('id', '=', viewer.userId).execute();
      return profileOf(await userById(db, viewer.userId));
    }),
    route(deleteAccount, async ({ viewer }) => {
      await eraseAccount(context, viewer.userId);
      return {};
    }),
  ];
}
