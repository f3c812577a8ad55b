import type { Context } from '../../context';
import { endSessions } from './sessions';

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
