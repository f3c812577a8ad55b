import type { Building } from '@campus/core/features/buildings/contract';
import type { BuildingFilter } from '@campus/core/features/buildings/filter-buildings';
import type { Position } from '@campus/core/geo';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { type Screens, useSetParams } from '../../shell';
import { space, toast } from '../../ui';
import { FilterChips } from '../buildings/filter-chips';
import { useBuilding } from '../buildings/queries';
import { BuildingResults } from './building-results';
import { BuildingSheet } from './building-sheet';
import { MapHeader } from './map-header';
import { MyLocationButton } from './my-location-button';
import { RouteSheet } from './shuttles/route-sheet';
import { ShuttlesChip } from './shuttles/shuttles-chip';
import { useRouteOverlay } from './shuttles/use-route-overlay';
import { useAndroidBack } from './use-android-back';
import { useFilteredBuildings } from './use-filtered-buildings';
import { useMapFocus } from './use-map-focus';
import { CampusMap } from './view/campus-map';
import { createLocationPin } from './view/pins';

const NO_BUILDINGS: Building[] = [];
const NO_SELECTION = { building: undefined, route: undefined, stop: undefined };

/** Clears the query when a link changes `selectionId`, because search results would cover the sheet. */
function useSearchQuery(selectionId: string | undefined): [string, (query: string) => void] {
  const [query, setQuery] = useState('');
  const [previousSelectionId, setPreviousSelectionId] = useState(selectionId);
  if (selectionId !== previousSelectionId) {
    setPreviousSelectionId(selectionId);
    setQuery('');
  }
  return [query, setQuery];
}

/** The Map tab. The selection is stored in the screen's params, so other screens can link to it. */
export function MapExplorer({ onFail, ...params }: Screens['Map'] & { onFail: () => void }): ReactNode {
  const setParams = useSetParams<'Map'>();
  const selected = useBuilding(params.building);
  const shuttle = useRouteOverlay(params.route, params.stop);
  const { filter, buildings, applyFilter } = useFilteredBuildings();
  const [query, setQuery] = useSearchQuery(params.building ?? params.route);
  const [myPosition, setMyPosition] = useState<Position>();
  const selectionFocus = useMemo(() => (selected ? [selected] : shuttle.focus), [selected, shuttle.focus]);
  const [focus, setFocus] = useMapFocus(selectionFocus);

  // The map's props keep their identity while `query` changes, so that typing doesn't render the map.
  const setSelection = useCallback(
    (selection: Screens['Map']) => {
      Keyboard.dismiss();
      setQuery('');
      setParams({ ...NO_SELECTION, ...selection });
    },
    [setQuery, setParams],
  );
  const selectBuilding = useCallback(({ id }: Building) => setSelection({ building: id }), [setSelection]);
  const deselectPin = useCallback(() => setSelection({ route: params.route }), [setSelection, params.route]);
  const locationPins = useMemo(() => (myPosition ? [createLocationPin(myPosition)] : []), [myPosition]);
  const clearSelection = (): void => setSelection({});

  function changeFilter(next: BuildingFilter): void {
    const matches = applyFilter(next);
    clearSelection();
    setFocus(next.kind ? matches : []);
    if (matches.length === 0) toast.info('Nothing like that is open now.');
  }

  function showMyPosition(position: Position): void {
    setMyPosition(position);
    setFocus([position]);
  }

  useAndroidBack(query !== '' || !!selected || !!shuttle.route, clearSelection);

  const chips = (
    <>
      <FilterChips filter={filter} onChange={changeFilter} />
      <ShuttlesChip selected={!!shuttle.route} onChange={(route) => setSelection({ route })} />
    </>
  );
  const results = query.trim() !== '' && (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.results}
      contentContainerStyle={styles.resultsContent}
    >
      <BuildingResults query={query} onSelect={selectBuilding} />
    </ScrollView>
  );
  const panel = selected ? (
    <BuildingSheet building={selected} onClose={clearSelection} />
  ) : (
    shuttle.route && <RouteSheet route={shuttle.route} stop={shuttle.stop} onClose={clearSelection} />
  );

  return (
    <CampusMap
      header={
        <MapHeader query={query} onQueryChange={setQuery} onSelectBuilding={selectBuilding} chips={chips} />
      }
      dropdown={results}
      panel={panel}
      controls={<MyLocationButton onLocate={showMyPosition} />}
      buildings={shuttle.route ? NO_BUILDINGS : buildings}
      selected={selected}
      lines={shuttle.lines}
      pins={shuttle.route ? [...shuttle.pins, ...locationPins] : locationPins}
      focus={focus}
      onSelectBuilding={selectBuilding}
      onPress={deselectPin}
      onFail={onFail}
    />
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 0, marginTop: space.sm },
  resultsContent: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
