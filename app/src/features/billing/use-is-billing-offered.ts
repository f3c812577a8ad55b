import { getBilling } from '@campus/core/features/billing/contract';
import { usePersonal } from '../../data';
import { useSession } from '../../session';

/** Most staff have no account, so they are offered Billing only once the billing system returns one. */
export function useIsBillingOffered(): boolean {
  const account = usePersonal(getBilling, {}).data?.account;
  return useSession().can('student') || !!account;
}
