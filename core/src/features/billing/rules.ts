import type { CampusFormat } from '../../campus-format';
import { daysBetween, type IsoDate } from '../../campus-time';
import type { BillingAccount, BillingTransaction } from './contract';

const TRANSACTIONS_SHOWN = 10;
const DUE_SOON_DAYS = 7;

export type BalanceStatus = 'credit' | 'settled' | 'owing' | 'due-soon' | 'overdue';

export function getBalanceStatus(
  { balanceCents, amountDueCents = balanceCents, dueDate }: BillingAccount,
  today: IsoDate,
): BalanceStatus {
  if (balanceCents < 0) return 'credit';
  if (balanceCents === 0) return 'settled';
  if (!dueDate || amountDueCents <= 0) return 'owing';
  if (dueDate < today) return 'overdue';
  return daysBetween(today, dueDate) <= DUE_SOON_DAYS ? 'due-soon' : 'owing';
}

export function getLatestTransactions(transactions: readonly BillingTransaction[]): BillingTransaction[] {
  return [...transactions].sort((a, b) => b.postedAt.localeCompare(a.postedAt)).slice(0, TRANSACTIONS_SHOWN);
}

/** Such as "Due Mar 15", or "$50.00 due Mar 15" for an instalment. Undefined for a debt with no `dueDate`. */
export function formatPaymentDue(
  { balanceCents, amountDueCents = balanceCents, dueDate }: BillingAccount,
  today: IsoDate,
  format: CampusFormat,
): string | undefined {
  if (balanceCents <= 0) return 'Nothing due';
  if (amountDueCents <= 0) return 'Nothing due yet';
  if (!dueDate) return undefined;
  const date = format.date(dueDate, 'monthDay');
  if (amountDueCents === balanceCents) return dueDate < today ? `Overdue since ${date}` : `Due ${date}`;
  return `${format.money(amountDueCents)} ${dueDate < today ? 'overdue since' : 'due'} ${date}`;
}
