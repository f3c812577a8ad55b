import { getMyPoints } from '@campus/core/features/check-in/contract';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePersonal } from '../../data';
import { Loaded, useGo } from '../../shell';
import { Card, Stack } from '../../ui';
import { RewardSummary } from '../rewards/reward-summary';
import { PointsTotal } from './points-total';

export function PointsCard(): ReactNode {
  const go = useGo();
  return (
    <Card title="Points" icon={Medal} onPress={() => go('Points')}>
      <Loaded query={usePersonal(getMyPoints, {})}>
        {(balance) => (
          <Stack padded style={styles.body}>
            <PointsTotal balance={balance} />
            <RewardSummary />
          </Stack>
        )}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: 0 } });
