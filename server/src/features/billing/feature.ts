import { billingAccount, getBilling } from '@campus/core/features/billing/contract';
import { getLatestTransactions } from '@campus/core/features/billing/rules';
import * as z from 'zod/mini';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { upstream } from '../../services/upstream';

export const billing: Feature = {
  routes(context) {
    const source = context.billing;
    if (!source) return [];
    const accountOf = upstream(context, 'billing system', async (person, signal) => {
      const account = z.nullable(billingAccount).parse(await source.accountOf(person, signal));
      return account && { ...account, transactions: getLatestTransactions(account.transactions) };
    });
    return [route(getBilling, async ({ viewer }) => ({ account: await accountOf(viewer) }))];
  },
};
