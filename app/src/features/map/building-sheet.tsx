import type { Building } from '@campus/core/features/buildings/contract';
import { describeBuilding } from '@campus/core/features/buildings/kind-names';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useGo, ZoneNote } from '../../shell';
import { Button, ButtonRow, Inline, Picture, SheetPanel, Stack, Text, useAnnounce } from '../../ui';
import { OpenStatus } from '../buildings/open-status';

export function BuildingSheet({ building, onClose }: { building: Building; onClose: () => void }): ReactNode {
  const go = useGo();
  const { id, name, photoUrl, departments, address, hours, weeklyHours } = building;
  const details = [weeklyHours.length === 0 && hours, departments.join(', ') || address].filter(Boolean);
  useAnnounce(`${name} selected`);
  return (
    <SheetPanel title={name} subtitle={describeBuilding(building)} onClose={onClose}>
      <Inline gap="md">
        {!!photoUrl && <Picture url={photoUrl} alt="" size={64} />}
        <Stack gap={2} grow>
          <OpenStatus building={building} />
          {weeklyHours.length > 0 && <ZoneNote />}
          {details.map((detail, index) => (
            <Text key={index} kind="detail" tone="muted" lines={2}>
              {detail}
            </Text>
          ))}
        </Stack>
      </Inline>
      <ButtonRow>
        <Button label="Directions" icon={Navigation} onPress={() => go('Directions', { to: id })} />
        <Button kind="secondary" label="Details" icon={Info} onPress={() => go('Building', { id })} />
      </ButtonRow>
    </SheetPanel>
  );
}
