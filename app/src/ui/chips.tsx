import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Action } from './button';
import type { ChoiceProps } from './choice';
import { Icon, type IconShape } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useColors, useIsWide } from './theme';

interface ChipProps extends Action {
  selected: boolean;
  icon?: IconShape;
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({ label, selected, icon, role = 'checkbox', onPress }: ChipProps): ReactNode {
  const { brand, card, line } = useColors();
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: selected ? brand : card, borderColor: selected ? brand : line },
        ]}
      >
        {icon && <Icon icon={icon} tone={selected ? 'onBrand' : 'muted'} size={16} />}
        <Text kind="detail" tone={selected ? 'onBrand' : 'text'} bold>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

interface ChipRowProps {
  /** Wraps onto more lines, rather than scrolling sideways through the gutters. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ wrap, children }: ChipRowProps): ReactNode {
  // A mouse can't swipe, and a wide screen has the room.
  if (useIsWide() || wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

export function Chips<T>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<T> & Pick<ChipRowProps, 'wrap'>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow wrap={wrap}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: 'transparent',
  },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
});
