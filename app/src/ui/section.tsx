import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Button } from './button';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { space } from './theme';

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Stack style={styles.section}>
      <Inline spread wrap>
        <Text kind="section" heading={2}>
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button {...action} kind="plain" small />
          </View>
        )}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.md },
  action: { marginVertical: -space.sm },
});
