import { getTimetable } from '@campus/core/features/shuttles/contract';
import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactNode } from 'react';
import { usePublic } from '../../../data';
import { Chip } from '../../../ui';

interface ShuttlesChipProps {
  selected: boolean;
  onChange: (routeId: string | undefined) => void;
}

/** Selects the first route. The route's sheet offers the others. */
export function ShuttlesChip({ selected, onChange }: ShuttlesChipProps): ReactNode {
  const firstRoute = usePublic(getTimetable, {}).data?.routes[0];
  if (!firstRoute) return null;
  return (
    <Chip
      label="Shuttles"
      icon={BusFront}
      selected={selected}
      onPress={() => onChange(selected ? undefined : firstRoute.id)}
    />
  );
}
