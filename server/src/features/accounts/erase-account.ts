import { DAY } from '@campus/core/campus-time';
import type { Context } from '../../context';
import type { Job } from '../../jobs/jobs';
import { endSessions } from './sessions';

// Twice the longest session that SIGN_ON_DAYS allows, so an account in use never reaches it.
const INACTIVE_ACCOUNT_RETENTION = 730 * DAY;

/** Signs the user out on every device, then deletes the account and its personal rows in one transaction. */
export async function eraseAccount(context: Context, userId: string): Promise<void> {
  await endSessions(context, 'userId', userId);
  await context.db.transaction().execute(async (transaction) => {
    const user = await transaction
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning('universityId')
      .executeTakeFirst();
    if (!user) return;
    for (const feature of context.features) await feature.erasePersonalData?.(transaction, user);
  });
}

/** Someone who has left the university can no longer sign in to delete their own account. */
export const eraseInactiveAccounts: Job = {
  name: 'erase_inactive_accounts',
  repeats: 'nightly',
  async run(context) {
    const users = await context.db
      .selectFrom('users')
      .select('id')
      .where('signedInAt', '<=', new Date(context.clock.now() - INACTIVE_ACCOUNT_RETENTION))
      .execute();
    for (const { id } of users) await eraseAccount(context, id);
  },
};
