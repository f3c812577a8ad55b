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
}

export function Badge({ label, tone = 'brand', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.fit}>
      <View style={[styles.badge, { backgroundColor: tintOf(colors, tone) }]}>
        {icon && <Icon icon={icon} tone={tone} size={13} />}
        <Text kind="caption" tone={tone} bold>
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
