import type { Building, BuildingKind } from '@campus/core/features/buildings/contract';
import { type LabelledPin, PIN_SIZE, SELECTED_PIN_SIZE } from '@campus/core/features/map/label-layout';
import type { Position } from '@campus/core/geo';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../../device/map-view';
import { Icon, radius, Text, TOUCH_TARGET, useColors, useTheme } from '../../../ui';
import { getBuildingIcon } from '../../buildings/kind-icons';
import { PinLabel } from './labels';

export interface MapPin extends LabelledPin, Pick<MapMarker, 'action'> {
  /** `label` is undefined if it would overlap a pin or another label. */
  render: (label: string | undefined) => ReactElement;
}

const kindColors: Record<BuildingKind | 'other', { light: string; dark: string }> = {
  dining: { light: '#C2570C', dark: '#F5A56B' },
  library: { light: '#7A4FBF', dark: '#BFA3F0' },
  study: { light: '#0B7A85', dark: '#6CCAD3' },
  parking: { light: '#3569C4', dark: '#8DB2F2' },
  health: { light: '#C6384A', dark: '#F5949F' },
  athletics: { light: '#2B7F45', dark: '#7FD09A' },
  housing: { light: '#96602F', dark: '#D9B08A' },
  other: { light: '#64728A', dark: '#9DABC0' },
};

interface PinProps {
  size: number;
  color: string;
  borderColor?: string;
  label?: string;
  children?: ReactNode;
}

export function Pin({ size, color, borderColor, label, children }: PinProps): ReactNode {
  const { card } = useColors();
  const disc = { minWidth: size, height: size, backgroundColor: color, borderColor: borderColor ?? card };
  return (
    <View style={styles.target}>
      <View style={[styles.disc, disc]}>{children}</View>
      {!!label && <PinLabel text={label} pinSize={size} />}
    </View>
  );
}

interface BuildingPinProps {
  building: Building;
  selected: boolean;
  label: string | undefined;
}

export const BuildingPin = memo(function BuildingPin({
  building,
  selected,
  label,
}: BuildingPinProps): ReactNode {
  const { dark, colors } = useTheme();
  const size = selected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const kindColor = kindColors[building.kinds[0] ?? 'other'][dark ? 'dark' : 'light'];
  return (
    <Pin size={size} color={selected ? colors.brand : kindColor} label={label}>
      <Icon icon={getBuildingIcon(building)} tone="onBrand" size={size / 2} />
    </Pin>
  );
});

export function ClusterPin({ count }: { count: string | number }): ReactNode {
  const { card, brand } = useColors();
  return (
    <Pin size={28} color={card} borderColor={brand}>
      <Text kind="caption" tone="brand" bold allowFontScaling={false} style={styles.count}>
        {count}
      </Text>
    </Pin>
  );
}

function LocationDot(): ReactNode {
  return (
    <View style={styles.halo}>
      <Pin size={18} color="#1A73E8" borderColor="white" />
    </View>
  );
}

export function createLocationPin(position: Position): MapPin {
  return { id: 'my-location', position, label: '', render: () => <LocationDot /> };
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    boxShadow: '0 1px 3px #0C121B40',
  },
  count: { fontSize: 12, lineHeight: 16, paddingHorizontal: 3 },
  halo: { borderRadius: radius.round, backgroundColor: '#1A73E82E' },
});
