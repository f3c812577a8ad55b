import type { Building } from '@campus/core/features/buildings/contract';
import { searchBuildings } from '@campus/core/features/buildings/search-buildings';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../data';
import { LastUpdated, useGo } from '../../shell';
import { Banner, ChipRow, IconButton, Inline, radius, SearchField, space, Stack, useColors } from '../../ui';
import { useBuildings } from '../buildings/queries';

/** Reports buildings that failed to load, or the age of the cached copy. */
function BuildingsStatus(): ReactNode {
  const query = useBuildings();
  const isOnline = useOnline();
  const backgroundColor = useColors().card;
  if (!query.data) {
    const retry = { label: 'Try again', onPress: query.refetch };
    return query.error && <Banner tone="warning" message="Couldn't load the buildings." action={retry} />;
  }
  if (isOnline && !query.error) return null;
  return (
    <View style={[styles.lastUpdated, { backgroundColor }]}>
      <LastUpdated query={query} />
    </View>
  );
}

interface MapHeaderProps {
  query: string;
  onQueryChange: (query: string) => void;
  onSelectBuilding: (building: Building) => void;
  chips: ReactNode;
}

export function MapHeader({ query, onQueryChange, onSelectBuilding, chips }: MapHeaderProps): ReactNode {
  const go = useGo();
  const buildings = useBuildings().data?.items ?? [];
  const isSearching = query.trim() !== '';

  function selectBestMatch(): void {
    const [bestMatch] = isSearching ? searchBuildings(buildings, query) : [];
    if (bestMatch) onSelectBuilding(bestMatch.building);
  }

  return (
    <>
      <Inline>
        <Stack grow>
          <SearchField
            label="Search buildings"
            value={query}
            onChange={onQueryChange}
            onSubmitEditing={selectBestMatch}
          />
        </Stack>
        <IconButton kind="floating" label="Building list" icon={List} onPress={() => go('Buildings')} />
      </Inline>
      {!isSearching && (
        <>
          <ChipRow>{chips}</ChipRow>
          <BuildingsStatus />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lastUpdated: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
