import { dateAt } from '@campus/core/campus-time';
import { getMyPoints, type PastCheckIn, type PointsBalance } from '@campus/core/features/check-in/contract';
import { getMyRewards } from '@campus/core/features/rewards/contract';
import Gift from 'lucide-react-native/icons/gift';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { useCampus, useNow, usePersonal } from '../../data';
import { Loaded, useGo } from '../../shell';
import { Card, EmptyState, ListScreen, Row, Stack } from '../../ui';
import { RewardSummary } from '../rewards/reward-summary';
import { PointsTotal } from './points-total';

function BalanceCard({ balance }: { balance: PointsBalance }): ReactNode {
  const seasons = usePersonal(getMyRewards, {}).data?.items ?? [];
  const go = useGo();
  return (
    <Card>
      <Stack padded>
        <PointsTotal balance={balance} />
        <RewardSummary />
      </Stack>
      {seasons.length > 0 && (
        <Row title="Rewards" detail="See every prize" icon={Gift} onPress={() => go('Rewards')} />
      )}
    </Card>
  );
}

function CheckInRow({ checkIn }: { checkIn: PastCheckIn }): ReactNode {
  const { zone, format } = useCampus();
  const now = useNow();
  const go = useGo();
  return (
    <Row
      title={checkIn.title}
      detail={format.day(dateAt(zone, Date.parse(checkIn.checkedInAt)), now, 'withYear')}
      value={`+${checkIn.points}`}
      onPress={() => go('Game', { id: checkIn.athleticEventId })}
    />
  );
}

export function PointsScreen(): ReactNode {
  const query = usePersonal(getMyPoints, {});
  const go = useGo();
  return (
    <ListScreen
      refreshable
      header={<Loaded query={query}>{(balance) => <BalanceCard balance={balance} />}</Loaded>}
      items={query.data?.checkIns}
      keyOf={({ id }) => id}
      headingOf={() => 'Check-in history'}
      renderItem={(checkIn) => <CheckInRow checkIn={checkIn} />}
      empty={
        query.data && (
          <EmptyState
            icon={Medal}
            message="No check-ins yet"
            detail="Check in at a home game to earn points."
            action={{ label: 'See upcoming games', onPress: () => go('Athletics') }}
          />
        )
      }
    />
  );
}
