import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from './layout';
import { space, useColors } from './theme';

/** A whole page with no bar or tabs, such as the first launch's. */
export function CenteredPage({ children }: { children?: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: useColors().page }}
      contentContainerStyle={[styles.page, { paddingTop: top + space.xl, paddingBottom: bottom + space.xl }]}
    >
      <Stack gap="xl" padded style={styles.column}>
        {children}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  column: { width: 460 },
});
