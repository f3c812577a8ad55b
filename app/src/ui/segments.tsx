import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useTheme } from './theme';

export function Segments<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  const { colors, dark } = useTheme();
  const selectedColor = dark ? colors.page : colors.card;
  return (
    <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.fill },
              chosen && { backgroundColor: selectedColor },
            ]}
          >
            <Text kind="detail" tone={chosen ? 'brand' : 'muted'} bold={chosen} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radius.control,
  },
});
