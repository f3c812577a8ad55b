import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Row, SearchField, Sheet, Stack } from '../../../ui';
import { BuildingResults } from '../building-results';

interface OriginPickerProps {
  /** `buildingId` is undefined for the device's location. */
  onSelect: (buildingId: string | undefined) => void;
  onClose: () => void;
}

export function OriginPicker({ onSelect, onClose }: OriginPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  // At full height, the search field stays still while the number of results changes.
  const minHeight = useWindowDimensions().height;
  return (
    <Sheet open title="Start from" onClose={onClose}>
      <Stack style={{ minHeight }}>
        <SearchField label="Search buildings" value={query} onChange={setQuery} />
        {query === '' && (
          <Card>
            <Row title="My location" icon={LocateFixed} onPress={() => onSelect(undefined)} />
          </Card>
        )}
        <BuildingResults query={query} onSelect={({ id }) => onSelect(id)} />
      </Stack>
    </Sheet>
  );
}
