import { readableColor } from 'color2k';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tintOf, type Tone } from './colors';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { radius, space, useColors } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconShape;
  /** A solid colour that comes with the data, such as a shuttle route's. */
  color?: string;
}

export function Badge({ label, tone = 'brand', icon, color }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.fit}>
      <View style={[styles.badge, { backgroundColor: color ?? tintOf(colors, tone) }]}>
        {icon && <Icon icon={icon} tone={tone} size={13} />}
        <Text kind="caption" bold style={{ color: color ? readableColor(color) : colors[tone] }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fit: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 28,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
});
