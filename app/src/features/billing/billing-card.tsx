import { getBilling } from '@campus/core/features/billing/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { usePersonal } from '../../data';
import { useSession } from '../../session';
import { Loaded, useGo } from '../../shell';
import { Card, Divider, EmptyState, Stack } from '../../ui';
import { BalanceSummary } from './balance-summary';

export function BillingCard(): ReactNode {
  const query = usePersonal(getBilling, {});
  const isStudent = useSession().profile?.roles.includes('student');
  const go = useGo();
  // Most staff have no account, so their card appears only once the billing system returns one.
  if (!isStudent && !query.data?.account) return null;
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
