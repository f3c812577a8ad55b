import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Space, space } from './theme';

const alignments = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  baseline: 'baseline',
  stretch: 'stretch',
} as const;

interface StackProps extends ViewProps {
  gap?: Space | number;
  padded?: boolean;
  align?: keyof typeof alignments;
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  padded,
  align = 'stretch',
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  const spacing = { gap: typeof gap === 'number' ? gap : space[gap], alignItems: alignments[align] };
  return (
    <View {...rest} style={[styles.stack, spacing, padded && styles.padded, grow && styles.grow, style]} />
  );
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last children to the edges. */
  spread?: boolean;
}

export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...rest
}: InlineProps): ReactNode {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  stack: { maxWidth: '100%' },
  padded: { padding: space.lg },
  grow: { flex: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
