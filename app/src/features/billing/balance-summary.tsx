import { dateAt } from '@campus/core/campus-time';
import type { BillingAccount } from '@campus/core/features/billing/contract';
import { type BalanceStatus, formatPaymentDue, getBalanceStatus } from '@campus/core/features/billing/rules';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { Badge, Inline, Stack, Text, type Tone } from '../../ui';

const statusStyles: Record<BalanceStatus, { caption: string; tone: Tone }> = {
  credit: { caption: 'Credit', tone: 'success' },
  settled: { caption: 'Balance', tone: 'success' },
  owing: { caption: 'Balance due', tone: 'muted' },
  'due-soon': { caption: 'Balance due', tone: 'warning' },
  overdue: { caption: 'Balance due', tone: 'danger' },
};

export function BalanceSummary({ account }: { account: BillingAccount }): ReactNode {
  const { zone, format } = useCampus();
  const today = dateAt(zone, useNow());
  const { caption, tone } = statusStyles[getBalanceStatus(account, today)];
  const paymentDue = formatPaymentDue(account, today, format);
  return (
    <Inline spread wrap>
      <Stack gap="none">
        <Text kind="detail" tone="muted">
          {caption}
        </Text>
        <Text kind="figure">{format.money(Math.abs(account.balanceCents))}</Text>
      </Stack>
      {paymentDue !== undefined && <Badge label={paymentDue} tone={tone} />}
    </Inline>
  );
}
