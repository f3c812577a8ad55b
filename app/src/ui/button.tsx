import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { tintOf } from './colors';
import { Icon, type IconShape } from './icon';
import { Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  kind?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: IconShape;
  /** A fuller label for screen readers, where several buttons read alike. Start it with `label`. */
  spokenLabel?: string;
  busy?: boolean;
  small?: boolean;
  /** Disables the button, and is shown beneath it. */
  disabledBecause?: string | false | null;
}

const tones = {
  primary: 'onBrand',
  secondary: 'brand',
  plain: 'brand',
  danger: 'danger',
  disabled: 'muted',
} as const;

export function Button({
  label,
  spokenLabel = label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  small,
  disabledBecause,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const look = disabledBecause ? 'disabled' : kind;
  const tone = tones[look];
  const backgroundColor = tone === 'onBrand' ? colors.brand : tintOf(colors, tone);
  return (
    <Stack gap="sm">
      <Tappable
        label={spokenLabel}
        accessibilityHint={disabledBecause || undefined}
        aria-busy={busy}
        disabled={!!disabledBecause}
        // Disabling a busy button would take the keyboard's focus from it.
        onPress={() => busy || onPress()}
        style={[styles.button, small && styles.small, look !== 'plain' && { backgroundColor }]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          icon && <Icon icon={icon} tone={tone} size={18} />
        )}
        <Text kind={small ? 'detail' : 'strong'} tone={tone} bold centered>
          {label}
        </Text>
      </Tappable>
      {!!disabledBecause && (
        <Text kind="detail" tone="muted" centered>
          {disabledBecause}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.md },
});
