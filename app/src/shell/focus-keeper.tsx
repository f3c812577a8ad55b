import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * Moves a browser's focus into a screen when it is shown, and back to the control that led away from it.
 * Phones do this themselves.
 */
export function FocusKeeper({ focused, children }: { focused: boolean; children: ReactNode }): ReactNode {
  const screen = useRef<View & HTMLElement>(null);
  const lastControl = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!focused || screen.current?.matches(':focus-within')) return;
    (lastControl.current?.isConnected ? lastControl : screen).current?.focus({ preventScroll: true });
  }, [focused]);

  if (Platform.OS !== 'web') return children;
  return (
    <View
      ref={screen}
      role="main"
      tabIndex={-1}
      onFocus={({ target }) => (lastControl.current = target as unknown as HTMLElement)}
      style={styles.screen}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
