import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  PixelRatio,
  Platform,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import type { Tone } from './colors';
import { useColors } from './theme';

// Both phone systems scale their largest type less than body text, so that a long word fits on a line.
const MAX_DISPLAY_SCALE = 1.5;

/** Phones scale text by the system's setting. A browser does so only for sizes in rem. */
function toFontLength(points: number, maxScale?: number): number {
  if (Platform.OS !== 'web') return points;
  const length = `${points / 16}rem`;
  return (maxScale ? `min(${length}, ${points * maxScale}px)` : length) as unknown as number;
}

/** A layout length that grows with the user's text size. */
export const scaleWithText = (points: number): number =>
  Platform.OS === 'web' ? toFontLength(points) : points * PixelRatio.getFontScale();

const createTextStyle = (
  size: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  letterSpacing = 0,
  maxScale?: number,
): TextStyle => ({
  fontFamily: Platform.select({
    web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif',
  }),
  fontSize: toFontLength(size, maxScale),
  lineHeight: toFontLength(lineHeight, maxScale),
  fontWeight,
  letterSpacing,
});

export const textStyles = StyleSheet.create({
  figure: createTextStyle(36, 42, '700', -0.8, MAX_DISPLAY_SCALE),
  title: createTextStyle(32, 38, '700', -0.8, MAX_DISPLAY_SCALE),
  headline: createTextStyle(24, 30, '700', -0.5),
  section: createTextStyle(20, 26, '600', -0.3),
  strong: createTextStyle(16, 22, '600', -0.15),
  body: createTextStyle(16, 24, '400', -0.1),
  detail: createTextStyle(14, 20, '400'),
  caption: createTextStyle(12, 16, '500'),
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
      maxFontSizeMultiplier={kind === 'title' || kind === 'figure' ? MAX_DISPLAY_SCALE : undefined}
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
