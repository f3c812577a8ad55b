import type { Building } from '@campus/core/features/buildings/contract';
import { createRouteLines } from '@campus/core/features/map/overlay-style';
import { findLandmarks } from '@campus/core/features/map/route-instructions';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { useGoBack } from '../../../shell';
import { IconButton, Inline, Stack, useColors } from '../../../ui';
import { useBuildings } from '../../buildings/queries';
import { CampusMap } from '../view/campus-map';
import { createLocationPin } from '../view/pins';
import { createBuildingPin } from '../view/use-building-pins';
import type { Directions } from './use-directions';

interface RouteMapProps {
  directions: Directions;
  origin: Building | undefined;
  destination: Building;
  header: ReactNode;
  panel: ReactNode;
  onFail: () => void;
}

export function RouteMap({
  directions,
  origin,
  destination,
  header,
  panel,
  onFail,
}: RouteMapProps): ReactNode {
  const { route, start, updateLocation } = directions;
  const goBack = useGoBack();
  const { brand } = useColors();
  const buildings = useBuildings().data?.items;

  const lines = useMemo(() => (route ? createRouteLines(route, brand) : []), [route, brand]);
  const focus = useMemo(
    () => [destination, ...(route?.stretches.map(({ from }) => from) ?? [])],
    [route, destination],
  );
  const landmarks = useMemo(
    () =>
      route && buildings ? findLandmarks(route, buildings).filter((building) => building !== origin) : [],
    [route, buildings, origin],
  );
  const startPin = origin
    ? { ...createBuildingPin(origin, false), id: 'origin' }
    : start && createLocationPin(start);

  return (
    <CampusMap
      header={
        <Inline align="start">
          <IconButton
            kind="floating"
            label="Back"
            icon={Platform.OS === 'ios' ? ChevronLeft : ArrowLeft}
            onPress={goBack}
          />
          <Stack grow>{header}</Stack>
        </Inline>
      }
      panel={panel}
      controls={
        !origin && (
          <IconButton
            kind="floating"
            label="Update my location"
            icon={LocateFixed}
            onPress={updateLocation}
          />
        )
      }
      buildings={landmarks}
      hideClusters
      selected={destination}
      lines={lines}
      pins={startPin ? [startPin] : []}
      focus={focus}
      onFail={onFail}
    />
  );
}
