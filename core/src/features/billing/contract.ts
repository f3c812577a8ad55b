import * as z from 'zod/mini';
import type { Person } from '../../adapter';
import { endpoint } from '../../api/endpoint';
import { id, instant, isoDate, nothing } from '../../api/schemas';

/** A negative amount is a payment or a credit. */
const billingTransaction = z.object({
  id,
  postedAt: isoDate,
  description: z.string(),
  amountCents: z.int(),
});
export type BillingTransaction = z.infer<typeof billingTransaction>;

export const billingAccount = z.object({
  /** Negative where the university owes the person. */
  balanceCents: z.int(),
  /** The part of the balance that is due by `dueDate`, where that is not all of it. */
  amountDueCents: z.optional(z.int()),
  dueDate: z.optional(isoDate),
  updatedAt: instant,
  transactions: z.array(billingTransaction),
});
export type BillingAccount = z.infer<typeof billingAccount>;

/** The university's billing system. */
export interface BillingSource {
  /** Null means that the person has no account. A failure rejects. */
  accountOf: (person: Person, signal: AbortSignal) => Promise<BillingAccount | null>;
}

export const getBilling = endpoint({
  method: 'GET',
  path: '/me/billing',
  summary: 'My balance, its due date and the last ten transactions',
  access: 'member',
  input: nothing,
  output: z.object({ account: z.nullable(billingAccount) }),
});
