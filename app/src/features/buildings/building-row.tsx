import type { Building } from '@campus/core/features/buildings/contract';
import type { BuildingMatch } from '@campus/core/features/buildings/search-buildings';
import { memo, type ReactNode } from 'react';
import { Row } from '../../ui';
import { getBuildingIcon } from './kind-icons';
import { OpenStatus } from './open-status';
import { describeMatch } from './use-building-search';

interface BuildingRowProps extends BuildingMatch {
  onSelect: (building: Building) => void;
}

/** Memoized, so that a keystroke renders only the rows that it changes. */
export const BuildingRow = memo(function BuildingRow({
  building,
  matchedText,
  onSelect,
}: BuildingRowProps): ReactNode {
  return (
    <Row
      title={building.name}
      detail={describeMatch({ building, matchedText })}
      icon={getBuildingIcon(building)}
      onPress={() => onSelect(building)}
    >
      <OpenStatus building={building} />
    </Row>
  );
});
