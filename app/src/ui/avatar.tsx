import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, useColors } from './theme';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** A person's initials, as decoration beside their name. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: useColors().tint }]}
    >
      <Text
        tone="brand"
        bold
        centered
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { borderRadius: radius.round } });
