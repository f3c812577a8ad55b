import { LABEL_LINE_HEIGHT, LABEL_WIDTH } from '@campus/core/features/map/label-layout';
import { mapColors } from '@campus/core/features/map/map-colors';
import { transparentize } from 'color2k';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { Text, TOUCH_TARGET, useTheme } from '../../../ui';

const STREET_LABEL_WIDTH = 220;

// Map labels ignore the system's text size. The building list has the same names in scalable text.

/** Overflows its pin's layout box, so that the touch target stays the size of the pin. */
export function PinLabel({ text, pinSize }: { text: string; pinSize: number }): ReactNode {
  // On nested text, the background follows each line. It keeps the label legible over a route.
  const backgroundColor = transparentize(mapColors(useTheme().dark).land, 0.2);
  return (
    <View style={[styles.pinLabel, { top: (TOUCH_TARGET + pinSize) / 2 + 1 }]}>
      <Text kind="caption" bold centered lines={2} allowFontScaling={false} style={styles.text}>
        <NativeText style={[styles.highlight, { backgroundColor }]}>{text}</NativeText>
      </Text>
    </View>
  );
}

/** The layout box is small because on Android any marker's box intercepts taps. */
export function StreetLabel({ name, rotation }: { name: string; rotation: number }): ReactNode {
  return (
    <View style={styles.streetAnchor}>
      <View style={[styles.streetLabel, { transform: [{ rotate: `${rotation.toFixed(1)}deg` }] }]}>
        <Text kind="caption" tone="muted" centered lines={1} allowFontScaling={false} style={styles.text}>
          {name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 11, lineHeight: LABEL_LINE_HEIGHT },
  highlight: { borderRadius: 3 },
  pinLabel: { position: 'absolute', left: (TOUCH_TARGET - LABEL_WIDTH) / 2, width: LABEL_WIDTH },
  streetAnchor: { width: LABEL_LINE_HEIGHT, height: LABEL_LINE_HEIGHT },
  streetLabel: {
    position: 'absolute',
    left: (LABEL_LINE_HEIGHT - STREET_LABEL_WIDTH) / 2,
    width: STREET_LABEL_WIDTH,
  },
});
