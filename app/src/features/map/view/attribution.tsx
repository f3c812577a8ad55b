import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../data';
import { radius, space, Tappable, Text, TOUCH_TARGET, useColors } from '../../../ui';

export function Attribution({ text, url }: { text: string; url: string }): ReactNode {
  const { links } = useDevice();
  const backgroundColor = useColors().card;
  return (
    <Tappable onPress={() => links.openPage(url)} style={styles.target}>
      <View style={[styles.plate, { backgroundColor }]}>
        <Text kind="caption" tone="muted" allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'flex-end',
    backgroundColor: 'transparent',
  },
  plate: { paddingHorizontal: space.sm, borderRadius: radius.small },
  text: { fontSize: 10, lineHeight: 18 },
});
