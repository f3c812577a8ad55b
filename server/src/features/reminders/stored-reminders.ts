import type { Output } from '@campus/core/api/endpoint';
import type { Instant } from '@campus/core/campus-time';
import type {
  Refusal,
  Reminder,
  ReminderChange,
  saveReminders,
} from '@campus/core/features/reminders/contract';
import { mergeReminders } from '@campus/core/features/reminders/merge';
import {
  listCurrentReminders,
  isCancelled,
  createReminder,
  validateNotifyTime,
} from '@campus/core/features/reminders/rules';
import type { Db } from '../../db/database';

/** Cancelled reminders are kept until their bus has left. No rider comes near this many. */
const MAX_STORED_REMINDERS = 1000;

export async function readReminders(db: Db, userId: string, now: Instant): Promise<Reminder[]> {
  const rows = await db
    .selectFrom('reminders')
    .select(['id', 'routeId', 'stopId', 'routeName', 'stopName', 'departsAt', 'leadMinutes', 'cancelled'])
    .where('userId', '=', userId)
    .execute();
  const reminders = rows.map(({ departsAt, cancelled, ...row }) =>
    createReminder({
      ...row,
      departsAt: departsAt.toISOString(),
      status: cancelled ? 'cancelled' : 'scheduled',
    }),
  );
  return listCurrentReminders(reminders, now);
}

async function writeReminders(db: Db, userId: string, reminders: Reminder[]): Promise<void> {
  if (reminders.length === 0) return;
  const rows = reminders.map(({ status, notifyAt, departsAt, ...reminder }) => ({
    ...reminder,
    userId,
    departsAt: new Date(departsAt),
    cancelled: status === 'cancelled',
  }));
  await db
    .insertInto('reminders')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ cancelled: true }))
    .execute();
}

export function mirrorReminders(
  db: Db,
  userId: string,
  changes: ReminderChange[],
  now: Instant,
): Promise<Output<typeof saveReminders>> {
  return db.transaction().execute(async (transaction) => {
    // One person's calls take turns, so that together they can't pass the limit.
    await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    const stored = await readReminders(transaction, userId, now);
    const wasCancelled = new Map(stored.map((reminder) => [reminder.id, isCancelled(reminder)]));

    const refused: Refusal[] = [];
    const accepted = changes.map(createReminder).filter((reminder) => {
      if (wasCancelled.has(reminder.id)) return true;
      const reason =
        validateNotifyTime(reminder, now) ?? (stored.length >= MAX_STORED_REMINDERS ? 'limit' : undefined);
      if (reason) refused.push({ id: reminder.id, reason });
      return !reason;
    });

    const { items, overLimitIds } = mergeReminders(stored, accepted, now);
    const altered = items.filter((reminder) => wasCancelled.get(reminder.id) !== isCancelled(reminder));
    await writeReminders(transaction, userId, altered);
    return { items, refused: [...refused, ...overLimitIds.map((id): Refusal => ({ id, reason: 'limit' }))] };
  });
}
