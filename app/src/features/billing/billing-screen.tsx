import { dateAt } from '@campus/core/campus-time';
import {
  type BillingAccount,
  type BillingTransaction,
  getBilling,
} from '@campus/core/features/billing/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useCampus, useDevice, usePersonal, useZoneNote } from '../../data';
import { Loaded } from '../../shell';
import { Button, Card, EmptyState, Row, Screen, Section, Text } from '../../ui';
import { BalanceSummary } from './balance-summary';

function TransactionRow({ transaction }: { transaction: BillingTransaction }): ReactNode {
  const { format } = useCampus();
  const { description, postedAt, amountCents } = transaction;
  const date = format.date(postedAt, 'withYear');
  const isCredit = amountCents < 0;
  return (
    <Row
      title={description}
      detail={isCredit ? `${date} · Credit` : date}
      label={`${description}, ${date}, ${isCredit ? 'credit' : 'charge'} of ${format.money(Math.abs(amountCents))}`}
      trailing={
        <Text tabular tone={isCredit ? 'success' : 'text'}>
          {format.money(amountCents)}
        </Text>
      }
    />
  );
}

function AccountDetails({ account }: { account: BillingAccount }): ReactNode {
  const { campus, zone, format } = useCampus();
  const { links } = useDevice();
  const paymentUrl = campus.links.billing;
  const updatedAt = Date.parse(account.updatedAt);
  return (
    <>
      <Card padded>
        <BalanceSummary account={account} />
        {paymentUrl !== undefined && (
          <Button label="Pay online" icon={ArrowUpRight} onPress={() => links.openPage(paymentUrl)} />
        )}
        <Text kind="caption" tone="muted" centered>
          {`As of ${format.date(dateAt(zone, updatedAt), 'monthDay')}, ${format.time(updatedAt)}`}
        </Text>
      </Card>
      <Section title="Recent activity">
        <Card>
          {account.transactions.length === 0 && <EmptyState icon={Receipt} message="No transactions yet" />}
          {account.transactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </Card>
      </Section>
    </>
  );
}

export function BillingScreen(): ReactNode {
  const query = usePersonal(getBilling, {});
  return (
    <Screen refreshable subtitle={useZoneNote()}>
      <Loaded query={query}>
        {({ account }) =>
          account ? (
            <AccountDetails account={account} />
          ) : (
            <EmptyState icon={Wallet} message="You have no billing account" />
          )
        }
      </Loaded>
    </Screen>
  );
}
