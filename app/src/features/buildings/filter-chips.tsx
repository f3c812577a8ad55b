import { buildingKinds } from '@campus/core/features/buildings/contract';
import type { BuildingFilter } from '@campus/core/features/buildings/filter-buildings';
import { kindNames } from '@campus/core/features/buildings/kind-names';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useMemo } from 'react';
import { Chip } from '../../ui';
import { kindIcons } from './kind-icons';
import { useBuildings } from './queries';

interface FilterChipsProps {
  filter: BuildingFilter;
  onChange: (filter: BuildingFilter) => void;
}

/** Children for a `ChipRow`. A filter for which the campus has no data is omitted. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const buildings = useBuildings().data?.items;
  const { hasHours, usedKinds } = useMemo(
    () => ({
      hasHours: buildings?.some(({ weeklyHours }) => weeklyHours.length > 0),
      usedKinds: buildingKinds.filter((kind) => buildings?.some(({ kinds }) => kinds.includes(kind))),
    }),
    [buildings],
  );
  return (
    <>
      {hasHours && (
        <Chip
          label="Open now"
          icon={Clock}
          selected={!!filter.openNow}
          onPress={() => onChange({ ...filter, openNow: !filter.openNow })}
        />
      )}
      {usedKinds.map((kind) => (
        <Chip
          key={kind}
          label={kindNames[kind]}
          icon={kindIcons[kind]}
          selected={filter.kind === kind}
          onPress={() => onChange({ ...filter, kind: filter.kind === kind ? undefined : kind })}
        />
      ))}
    </>
  );
}
