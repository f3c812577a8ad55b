import { daysBetween, type IsoDate } from '../../campus-time';
import type { BillingAccount, BillingTransaction } from './contract';

const TRANSACTIONS_SHOWN = 10;
const DUE_SOON_DAYS = 7;

export type Standing = 'credit' | 'settled' | 'owing' | 'due-soon' | 'overdue';

export function standingOf(
  { balanceCents, amountDueCents = balanceCents, dueDate }: BillingAccount,
  today: IsoDate,
): Standing {
  if (balanceCents < 0) return 'credit';
  if (balanceCents === 0) return 'settled';
  if (!dueDate || amountDueCents <= 0) return 'owing';
  if (dueDate < today) return 'overdue';
  return daysBetween(today, dueDate) <= DUE_SOON_DAYS ? 'due-soon' : 'owing';
}

export function latestTransactions(transactions: readonly BillingTransaction[]): BillingTransaction[] {
  return [...transactions].sort((a, b) => b.postedAt.localeCompare(a.postedAt)).slice(0, TRANSACTIONS_SHOWN);
}
