import type { Building } from '@campus/core/features/buildings/contract';
import type { BuildingFilter } from '@campus/core/features/buildings/filter-buildings';
import type { BuildingMatch } from '@campus/core/features/buildings/search-buildings';
import { formatMatchCount } from '@campus/core/plural';
import Landmark from 'lucide-react-native/icons/landmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { useZoneNote } from '../../data';
import { Loaded, useGo } from '../../shell';
import { ChipRow, EmptyState, ListScreen, SearchField, Status } from '../../ui';
import { BuildingRow } from './building-row';
import { FilterChips } from './filter-chips';
import { useBuildings } from './queries';
import { useBuildingSearch } from './use-building-search';

/** Also the Map tab's fallback, which passes a `banner` with the reason. */
export function BuildingList({
  banner,
  initialQuery = '',
}: {
  banner?: ReactNode;
  initialQuery?: string;
}): ReactNode {
  const go = useGo();
  const query = useBuildings();
  const [input, setInput] = useState(initialQuery);
  const [filter, setFilter] = useState<BuildingFilter>({});
  const matches = useBuildingSearch(useDeferredValue(input), filter);
  const openBuilding = useCallback(({ id }: Building) => go('Building', { id }), [go]);
  const renderMatch = useCallback(
    (match: BuildingMatch) => <BuildingRow {...match} onSelect={openBuilding} />,
    [openBuilding],
  );

  function clearSearch(): void {
    setInput('');
    setFilter({});
  }

  const emptyState = query.data?.items.length ? (
    <EmptyState
      icon={SearchX}
      message="No building matches that"
      detail="Try its name, code or nickname, or a department."
      action={{ label: 'Show all buildings', onPress: clearSearch }}
    />
  ) : (
    <EmptyState icon={Landmark} message="No buildings yet" detail="They appear once the campus adds them." />
  );

  return (
    <ListScreen
      title="Buildings"
      subtitle={useZoneNote()}
      refreshable
      items={matches}
      keyOf={({ building }) => building.id}
      renderItem={renderMatch}
      header={
        <>
          {banner}
          <Loaded query={query}>
            {() => (
              <>
                <SearchField label="Search buildings" value={input} onChange={setInput} />
                <ChipRow>
                  <FilterChips filter={filter} onChange={setFilter} />
                </ChipRow>
                <Status message={formatMatchCount(matches?.length ?? 0, 'building')} />
              </>
            )}
          </Loaded>
        </>
      }
      empty={matches && emptyState}
    />
  );
}

export function BuildingsScreen(): ReactNode {
  return <BuildingList />;
}
