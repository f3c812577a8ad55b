import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Action, Button } from './button';
import { useInCard } from './card';
import { Divider } from './divider';
import { Icon, IconDisc, type IconShape } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { space } from './theme';

interface EmptyStateProps {
  icon: IconShape;
  message: string;
  /** What to do next. */
  detail?: string;
  action?: Action;
}

export function EmptyState({ icon, message, detail, action }: EmptyStateProps): ReactNode {
  if (useInCard()) {
    return (
      <Stack gap="none">
        <Divider />
        <Inline gap="md" padded wrap>
          <Icon icon={icon} />
          <Text tone="muted" style={styles.sentence}>
            {message}
          </Text>
          {action && <Button {...action} kind="secondary" small />}
        </Inline>
      </Stack>
    );
  }
  return (
    <Stack gap="lg" align="center" style={styles.page}>
      <IconDisc icon={icon} size={64} />
      <Stack gap="xs">
        <Text kind="strong" centered>
          {message}
        </Text>
        {!!detail && (
          <Text kind="detail" tone="muted" centered>
            {detail}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Yoga ignores the flexBasis of a sole child that both grows and shrinks, and then never wraps.
  sentence: { flexGrow: 1, flexShrink: 0, flexBasis: '45%' },
  page: { paddingHorizontal: space.xl, paddingVertical: 2 * space.xl },
});
