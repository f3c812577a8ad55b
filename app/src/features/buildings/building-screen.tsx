import type { Building } from '@campus/core/features/buildings/contract';
import { describeBuilding } from '@campus/core/features/buildings/kind-names';
import Accessibility from 'lucide-react-native/icons/accessibility';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Loaded, useGo } from '../../shell';
import { Button, ButtonRow, Card, Picture, Screen, Stack, Text } from '../../ui';
import { HoursCard } from './hours-card';
import { MissingBuilding } from './missing-building';
import { OpenStatus } from './open-status';
import { useBuilding, useBuildings } from './queries';

function BuildingDetails({ building }: { building: Building }): ReactNode {
  const go = useGo();
  const { id, photoUrl, photoAlt, departments, accessibility, address } = building;
  return (
    <>
      <OpenStatus building={building} />
      {!!photoUrl && <Picture url={photoUrl} alt={photoAlt ?? ''} />}
      <ButtonRow>
        <Button label="Directions" icon={Navigation} onPress={() => go('Directions', { to: id })} />
        <Button
          kind="secondary"
          label="Show on map"
          icon={MapPin}
          onPress={() => go('Map', { building: id })}
        />
      </ButtonRow>
      <HoursCard building={building} />
      {departments.length > 0 && (
        <Card title="Departments" icon={Users} padded>
          <Stack gap="sm">
            {departments.map((department, index) => (
              <Text key={index}>{department}</Text>
            ))}
          </Stack>
        </Card>
      )}
      <Card title="Accessibility" icon={Accessibility} padded>
        <Text tone={accessibility ? 'text' : 'muted'}>
          {accessibility || 'No accessibility notes listed'}
        </Text>
      </Card>
      {!!address && (
        <Card title="Address" icon={MapPin} padded>
          <Text selectable>{address}</Text>
        </Card>
      )}
    </>
  );
}

export function BuildingScreen({ id }: { id: string }): ReactNode {
  const query = useBuildings();
  const building = useBuilding(id);
  return (
    <Screen title={building?.name} subtitle={building && describeBuilding(building)} refreshable>
      <Loaded query={query}>
        {() => (building ? <BuildingDetails building={building} /> : <MissingBuilding />)}
      </Loaded>
    </Screen>
  );
}
