import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './layout';
import { Text } from './text';
import { space } from './theme';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <Stack style={styles.section}>
      <Text kind="section" heading={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.md } });
