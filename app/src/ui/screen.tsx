import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from './layout';
import { ScreenLayout, ScreenTitle } from './screen-layout';
import { space } from './theme';
import { type ScreenOptions, useScreen } from './use-screen';

interface ScreenProps extends ScreenOptions {
  /** The content fills the space under the bar, and doesn't scroll. */
  fill?: boolean;
  children?: ReactNode;
}

export function Screen({ fill, children, ...options }: ScreenProps): ReactNode {
  const screen = useScreen(options);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  return (
    <ScreenLayout screen={screen} titleInBar={fill}>
      {fill ? (
        <Stack gap="none" grow>
          {children}
        </Stack>
      ) : (
        <ScrollView ref={scrollView} {...screen.scrollProps}>
          <Stack style={[screen.column, styles.content]}>
            <ScreenTitle {...screen} />
            {children}
          </Stack>
        </ScrollView>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.xxl } });
