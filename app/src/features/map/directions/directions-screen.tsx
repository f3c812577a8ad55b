import type { Building } from '@campus/core/features/buildings/contract';
import { type ReactNode, useState } from 'react';
import { Loaded, type Screens, useSetParams } from '../../../shell';
import { Screen, Stack } from '../../../ui';
import { MissingBuilding } from '../../buildings/missing-building';
import { useBuilding, useBuildings } from '../../buildings/queries';
import { DirectionsPanel } from './directions-panel';
import { EndpointsCard } from './endpoints-card';
import { OriginPicker } from './origin-picker';
import { RouteMap } from './route-map';
import { useDirections } from './use-directions';

function DirectionsView({
  origin,
  destination,
}: {
  origin: Building | undefined;
  destination: Building;
}): ReactNode {
  const setParams = useSetParams<'Directions'>();
  const directions = useDirections(origin, destination);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const [viewFailed, setViewFailed] = useState(false);
  const openPicker = (): void => setPickerOpen(true);

  function selectOrigin(from: string | undefined): void {
    setPickerOpen(false);
    setParams({ from });
    if (!from && !origin) directions.updateLocation();
  }

  const header = (
    <EndpointsCard
      originName={origin?.name ?? 'My location'}
      destinationName={destination.name}
      onChooseOrigin={openPicker}
    />
  );
  const panel = (
    <DirectionsPanel directions={directions} destination={destination} onChooseOrigin={openPicker} />
  );

  return (
    <>
      {viewFailed || directions.error === 'no-map' ? (
        <Screen fill>
          <Stack padded style={{ flexGrow: 1 }}>
            {header}
          </Stack>
          {panel}
        </Screen>
      ) : (
        <RouteMap
          directions={directions}
          origin={origin}
          destination={destination}
          header={header}
          panel={panel}
          onFail={() => setViewFailed(true)}
        />
      )}
      {isPickerOpen && <OriginPicker onSelect={selectOrigin} onClose={() => setPickerOpen(false)} />}
    </>
  );
}

export function DirectionsScreen({ to, from }: Screens['Directions']): ReactNode {
  const query = useBuildings();
  const origin = useBuilding(from);
  const destination = useBuilding(to);
  if (destination) return <DirectionsView origin={origin} destination={destination} />;
  return (
    <Screen>
      <Loaded query={query}>{() => <MissingBuilding />}</Loaded>
    </Screen>
  );
}
