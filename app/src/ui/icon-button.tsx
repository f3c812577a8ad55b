import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Action } from './button';
import { tintOf, type Tone } from './colors';
import { Icon, type IconShape } from './icon';
import { Tappable } from './tappable';
import { radius, TOUCH_TARGET, useColors } from './theme';

interface IconButtonProps extends Action {
  icon: IconShape;
  /** `floating` is for over the map. */
  kind?: 'plain' | 'tinted' | 'floating';
  tone?: Tone;
  filled?: boolean;
  busy?: boolean;
  /** Disables the button, and is added to its label. */
  disabledBecause?: string | false;
}

export function IconButton({
  label,
  icon,
  onPress,
  kind = 'plain',
  tone = 'brand',
  filled,
  busy,
  disabledBecause,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      label={disabledBecause ? `${label}. ${disabledBecause}` : label}
      aria-busy={busy}
      disabled={!!disabledBecause}
      onPress={onPress}
      style={[
        styles.button,
        kind === 'tinted' && { backgroundColor: tintOf(colors, tone) },
        kind === 'floating' && { backgroundColor: colors.card, borderColor: colors.line, borderWidth: 1 },
        !!disabledBecause && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon icon={icon} tone={tone} size={22} filled={filled} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.3 },
});
