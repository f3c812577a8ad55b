import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Tappable } from './tappable';
import { scaleWithText, Text } from './text';
import { radius, space, TOUCH_TARGET, useTheme } from './theme';

// With large text, segments wrap onto another line instead of breaking their words.
const MIN_SEGMENT_WIDTH = 80;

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
            // iOS has no trait for this role, so VoiceOver would not call it a tab.
            aria-valuetext={Platform.select({ ios: 'tab' })}
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.fill, flexBasis: scaleWithText(MIN_SEGMENT_WIDTH) },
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
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radius.control,
  },
});
