import { getBilling } from '@campus/core/features/billing/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { usePersonal } from '../../data';
import { Loaded, useGo } from '../../shell';
import { Card, Divider, EmptyState, Stack } from '../../ui';
import { BalanceSummary } from './balance-summary';
import { useIsBillingOffered } from './use-is-billing-offered';

export function BillingCard(): ReactNode {
  const query = usePersonal(getBilling, {});
  const isOffered = useIsBillingOffered();
  const go = useGo();
  if (!isOffered) return null;
  return (
    <Card title="Billing" icon={Wallet} onPress={() => go('Billing')}>
      <Loaded query={query}>
        {({ account }) =>
          account ? (
            <>
              <Divider />
              <Stack padded>
                <BalanceSummary account={account} />
              </Stack>
            </>
          ) : (
            <EmptyState icon={Wallet} message="You have no billing account" />
          )
        }
      </Loaded>
    </Card>
  );
}
