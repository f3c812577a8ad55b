import type { PointsBalance } from '@campus/core/features/check-in/contract';
import type { ReactNode } from 'react';
import { Inline, Text } from '../../ui';

export function PointsTotal({ balance: { total, checkIns } }: { balance: PointsBalance }): ReactNode {
  const unit = total === 1 ? 'point' : 'points';
  const source =
    checkIns.length === 0 ? 'so far' : `from ${checkIns.length} ${checkIns.length === 1 ? 'game' : 'games'}`;
  return (
    <Inline accessible align="baseline" wrap>
      <Text kind="figure">{total}</Text>
      <Text tone="muted">{`${unit} ${source}`}</Text>
    </Inline>
  );
}
