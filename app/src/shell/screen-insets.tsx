import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../ui';

/** On a wide screen the tab bar is a rail, which consumes the left inset instead of the bottom one. */
export function ScreenInsets({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const hasRail = useIsWide();
  const screenInsets = useMemo(
    () => (hasRail ? { ...insets, left: 0, bottom: 0 } : insets),
    [hasRail, insets],
  );
  return (
    <View style={[styles.screen, hasRail && { paddingBottom: insets.bottom }]}>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
