import type { BuildingMatch } from '@campus/core/features/buildings/search-buildings';
import type { ReactNode } from 'react';
import { Row } from '../../ui';
import { getBuildingIcon } from './kind-icons';
import { OpenStatus } from './open-status';
import { describeMatch } from './use-building-search';

export function BuildingRow({ match, onPress }: { match: BuildingMatch; onPress: () => void }): ReactNode {
  const { building } = match;
  return (
    <Row
      title={building.name}
      detail={describeMatch(match)}
      icon={getBuildingIcon(building)}
      onPress={onPress}
    >
      <OpenStatus building={building} />
    </Row>
  );
}
