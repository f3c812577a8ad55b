import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import type { Tone } from './colors';
import { useColors } from './theme';

/** Phones scale text by the system's setting. A browser does so only for sizes in rem. */
const scalable = (points: number): number =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

const type = (
  size: number,
  line: number,
  fontWeight: TextStyle['fontWeight'],
  letterSpacing = 0,
): TextStyle => ({
  fontFamily: Platform.select({
    web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif',
  }),
  fontSize: scalable(size),
  lineHeight: scalable(line),
  fontWeight,
  letterSpacing,
});

export const textStyles = StyleSheet.create({
  figure: type(36, 42, '700', -0.8),
  title: type(32, 38, '700', -0.8),
  headline: type(24, 30, '700', -0.5),
  section: type(20, 26, '600', -0.3),
  strong: type(16, 22, '600', -0.15),
  body: type(16, 24, '400', -0.1),
  detail: type(14, 20, '400'),
  caption: type(12, 16, '500'),
});

export interface TextProps extends NativeTextProps {
  kind?: keyof typeof textStyles;
  tone?: Tone | 'text' | 'onBrand';
  bold?: boolean;
  /** Digits of equal width, for times and money. */
  tabular?: boolean;
  centered?: boolean;
  lines?: number;
  heading?: 1 | 2 | 3 | 4;
}

export function Text({
  kind = 'body',
  tone = 'text',
  bold,
  tabular,
  centered,
  lines,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      numberOfLines={lines}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.text,
        textStyles[kind],
        { color: colors[tone] },
        bold && styles.bold,
        (tabular ?? kind === 'figure') && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  bold: { fontWeight: '600' },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
