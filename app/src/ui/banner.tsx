import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './button';
import { tintOf, type Tone } from './colors';
import { Icon, type IconShape } from './icon';
import { Stack } from './layout';
import { useAnnounce } from './status';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

export const toneIcons = {
  muted: Info,
  brand: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  /** `success` and `danger` tell the outcome of an action, so they are announced. */
  tone?: Tone;
  icon?: IconShape;
  title?: string;
  message: string;
  action?: Action;
}

export function Banner({
  tone = 'brand',
  icon = toneIcons[tone],
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const backgroundColor = tintOf(useColors(), tone);
  const isOutcome = tone === 'success' || tone === 'danger';
  useAnnounce(isOutcome ? `${title ?? ''} ${message}` : undefined);
  return (
    <View role={isOutcome ? 'alert' : 'status'} style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} tone={tone} />
      <Stack gap={2} align="start" grow>
        {!!title && (
          <Text kind="detail" bold>
            {title}
          </Text>
        )}
        <Text kind="detail">{message}</Text>
        {action && (
          <Tappable {...action} style={styles.action}>
            <Text kind="detail" tone={tone} bold style={styles.actionLabel}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    marginTop: -space.xs,
    marginBottom: -space.md,
    backgroundColor: 'transparent',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
