import { formatPoints } from '@campus/core/features/check-in/rules';
import type { PrizeStanding, SeasonStanding } from '@campus/core/features/rewards/contract';
import { collectPrize, getStudentRewards } from '@campus/core/features/rewards/desk-contract';
import { getPrizeState } from '@campus/core/features/rewards/rules';
import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useApiMutation, useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';
import { QueryView } from '../../ui/query-view';
import { StatusChip } from '../../ui/status-chip';

interface PrizeStatusProps {
  userId: string;
  prize: PrizeStanding;
  season: SeasonStanding;
}

function PrizeStatus({ userId, prize, season }: PrizeStatusProps): ReactNode {
  const { when } = useCampus();
  const collection = useApiMutation(collectPrize, { done: `${prize.name} is marked as collected.` });
  if (prize.collectedAt) return <StatusChip tone="success" label={`Collected: ${when(prize.collectedAt)}`} />;
  if (getPrizeState(prize, season) === 'unearned')
    return `${formatPoints(prize.points - season.points)} to go`;
  return (
    <Button
      variant="contained"
      size="small"
      aria-label={`Mark collected: ${prize.name}`}
      loading={collection.isPending}
      onClick={() => collection.mutate({ userId, prizeId: prize.id })}
    >
      Mark collected
    </Button>
  );
}

export function StudentPrizes({ userId }: { userId: string }): ReactNode {
  return (
    <QueryView query={useApiQuery(getStudentRewards, { userId })}>
      {({ items }) =>
        items.map((season) => (
          <Panel
            key={season.id}
            title={season.name}
            actions={<StatusChip tone="neutral" label={`${formatPoints(season.points)} this season`} />}
            flush
          >
            <PlainTable
              label={`Prizes of ${season.name}`}
              headings={['Prize', 'Level', 'Status']}
              rows={season.prizes.map((prize) => [
                prize.name,
                formatPoints(prize.points),
                <PrizeStatus key={prize.id} userId={userId} prize={prize} season={season} />,
              ])}
            />
          </Panel>
        ))
      }
    </QueryView>
  );
}
