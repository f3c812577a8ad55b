import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useColors } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** The accessible name. For voice control it must contain the visible text, in order (WCAG 2.5.3). */
  label?: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** In a browser, Pressable answers the space bar only for buttons. */
function pressOnSpace(onPress: () => unknown): object {
  return {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

export function Tappable({ label, role = 'button', onPress, style, ...rest }: TappableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      {...rest}
      {...(Platform.OS === 'web' && role !== 'button' && pressOnSpace(onPress))}
      role={role}
      aria-label={label}
      onPress={() => void onPress()}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        (pressed || hovered) && { backgroundColor: colors.hover },
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
