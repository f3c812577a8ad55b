import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tintOf, type Tone } from './colors';
import type { TextProps } from './text';
import { radius, useColors } from './theme';

export type IconShape = LucideIcon;

interface IconProps {
  icon: IconShape;
  tone?: TextProps['tone'];
  size?: number;
  filled?: boolean;
}

/** Decoration: the text or label beside it carries the meaning. Memoized, because SVG is slow to render. */
export const Icon = memo(function Icon({
  icon: Shape,
  tone = 'muted',
  size = 20,
  filled,
}: IconProps): ReactNode {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Shape color={color} size={size} fill={filled ? color : 'none'} />
    </View>
  );
});

export function IconDisc({ icon, tone = 'brand', size = 36 }: IconProps & { tone?: Tone }): ReactNode {
  const backgroundColor = tintOf(useColors(), tone);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
