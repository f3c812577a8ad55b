import { metresBetween, type Position } from '@campus/core/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useCampus } from '../../data';
import { useOpenSettingsAction } from '../../shell';
import { IconButton, toast } from '../../ui';
import { useBuildings } from '../buildings/queries';
import { useMyLocation } from './use-my-location';

/** Farther than this from every building, the base map has nothing to show. */
const MAX_CAMPUS_DISTANCE_M = 1000;

export function MyLocationButton({ onLocate }: { onLocate: (position: Position) => void }): ReactNode {
  const { center } = useCampus().campus;
  const buildings = useBuildings().data?.items ?? [];
  const { isLocating, locate } = useMyLocation();
  const openSettings = useOpenSettingsAction('precise location');

  const isNearCampus = (position: Position): boolean =>
    [center, ...buildings].some((landmark) => metresBetween(landmark, position) <= MAX_CAMPUS_DISTANCE_M);

  async function showLocation(): Promise<void> {
    const result = await locate();
    if (result.status === 'denied') return toast.error('Allow location to see where you are.', openSettings);
    if (result.status === 'unavailable') return toast.error("Couldn't find you. Check that location is on.");
    if (result.approximate) return toast.info('Allow precise location to see where you are.', openSettings);
    if (!isNearCampus(result)) return toast.info("You're off campus, beyond this map.");
    onLocate(result);
  }

  return (
    <IconButton
      kind="floating"
      label="My location"
      icon={LocateFixed}
      busy={isLocating}
      onPress={showLocation}
    />
  );
}
