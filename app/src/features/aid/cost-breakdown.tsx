import { type Estimate, formatWholeMoney } from '@campus/core/features/aid/estimate';
import type { ReactNode } from 'react';
import { useCampus } from '../../data';
import { Card, Divider, Inline, Stack, Text } from '../../ui';

function AmountLine({ label, cents, bold }: { label: string; cents: number; bold?: boolean }): ReactNode {
  const { format } = useCampus();
  return (
    <Inline accessible spread wrap>
      <Text bold={bold} tone={bold ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text bold={bold} tabular>
        {formatWholeMoney(cents, format)}
      </Text>
    </Inline>
  );
}

export function CostBreakdown({ estimate }: { estimate: Estimate }): ReactNode {
  const { figures, costCents, grantCents, netCents } = estimate;
  return (
    <Card title="How it adds up">
      <Divider />
      <Stack gap="sm" padded>
        <AmountLine label="Tuition and fees" cents={figures.tuitionCents} />
        <AmountLine label="Housing and food" cents={figures.housingCents} />
        {figures.booksCents > 0 && <AmountLine label="Books and supplies" cents={figures.booksCents} />}
        {figures.otherCents > 0 && <AmountLine label="Other costs" cents={figures.otherCents} />}
      </Stack>
      <Divider />
      <Stack gap="sm" padded>
        <AmountLine label="Estimated cost" cents={costCents} bold />
        <AmountLine label="Less grant aid (not repaid)" cents={grantCents} />
        <AmountLine label="Net price" cents={netCents} bold />
      </Stack>
    </Card>
  );
}
