import { addDays, dateAt, isoInstant } from '@campus/core/campus-time';
import type { Context } from '@campus/server/context';
import { putSampleRecord } from '../../stand-ins/sources';
import { sampleAccounts } from '../accounts';

type Ledger = [daysAgo: number, description: string, amountCents: number][];

const ledgers: Record<'student' | 'studentEmployee', Ledger> = {
  student: [
    [1, 'Library printing', 845],
    [4, 'BIO 150 field kit', 4000],
    [9, 'Campus store: course books', 7500],
    [16, 'Online payment. Thank you', -612_000],
    [22, 'Wrenfield grant', -1_150_000],
    [22, 'Founders scholarship', -400_000],
    [30, 'Student activity fee', 19_500],
    [30, 'Meal plan, 14 a week', 287_500],
    [30, 'Housing, double room', 435_000],
    [30, 'Tuition', 1_420_000],
  ],
  studentEmployee: [
    [3, 'Parking permit refund', -6000],
    [18, 'Online payment. Thank you', -539_500],
    [22, 'Wrenfield grant', -900_000],
    [30, 'Student activity fee', 19_500],
    [30, 'Tuition', 1_420_000],
  ],
};

export async function seedBilling(context: Context): Promise<void> {
  const now = context.clock.now();
  const today = dateAt(context.campus.zone, now);
  for (const person of ['student', 'studentEmployee'] as const) {
    const transactions = ledgers[person].map(([daysAgo, description, amountCents], index) => ({
      id: String(index),
      postedAt: addDays(today, -daysAgo),
      description,
      amountCents,
    }));
    await putSampleRecord(context, 'billing', sampleAccounts[person].universityId, {
      balanceCents: transactions.reduce((sum, { amountCents }) => sum + amountCents, 0),
      dueDate: addDays(today, 12),
      updatedAt: isoInstant(now),
      transactions,
    });
  }
}
