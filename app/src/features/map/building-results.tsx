import type { Building } from '@campus/core/features/buildings/contract';
import { formatMatchCount } from '@campus/core/plural';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue } from 'react';
import { Loaded } from '../../shell';
import { Card, Divider, EmptyState, Stack, Status } from '../../ui';
import { BuildingRow } from '../buildings/building-row';
import { useBuildings } from '../buildings/queries';
import { useBuildingSearch } from '../buildings/use-building-search';

const MAX_RESULTS = 12;

interface BuildingResultsProps {
  query: string;
  onSelect: (building: Building) => void;
}

/** A card of the best matches for `query`. */
export function BuildingResults({ query, onSelect }: BuildingResultsProps): ReactNode {
  const buildingsQuery = useBuildings();
  const matches = useBuildingSearch(useDeferredValue(query));
  if (!matches) {
    return (
      <Card>
        <Loaded query={buildingsQuery}>{() => null}</Loaded>
      </Card>
    );
  }
  const summary = formatMatchCount(matches.length, 'building');
  return (
    <Card>
      {matches.slice(0, MAX_RESULTS).map((match) => (
        <BuildingRow key={match.building.id} {...match} onSelect={onSelect} />
      ))}
      {matches.length === 0 && (
        <EmptyState icon={SearchX} message="Try a name, code, nickname or department" />
      )}
      <Divider />
      <Stack padded>
        <Status
          message={
            matches.length > MAX_RESULTS ? `${MAX_RESULTS} of ${summary}. Type to narrow them down.` : summary
          }
        />
      </Stack>
    </Card>
  );
}
