import type { PointsBalance } from '@campus/core/features/check-in/contract';
import { formatCount, pluralize } from '@campus/core/plural';
import type { ReactNode } from 'react';
import { Inline, Text } from '../../ui';

export function PointsTotal({ balance: { total, checkIns } }: { balance: PointsBalance }): ReactNode {
  const source = checkIns.length === 0 ? 'so far' : `from ${formatCount(checkIns.length, 'game')}`;
  return (
    <Inline accessible align="baseline" wrap>
      <Text kind="figure">{total}</Text>
      <Text tone="muted">{`${pluralize(total, 'point')} ${source}`}</Text>
    </Inline>
  );
}
