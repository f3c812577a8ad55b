import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Inline, Stack } from './layout';
import { ScreenFrame } from './screen-frame';
import { Text } from './text';
import { space, TOUCH_TARGET, useColors } from './theme';
import type { ScreenState } from './use-screen';

const LONG_TITLE = 24;

function Bar({
  barTitle,
  titleInBar,
  actions,
  refreshable,
  refreshing,
  refresh,
  column,
}: ScreenState & { titleInBar?: boolean }): ReactNode {
  const { goBack } = use(ScreenFrame);
  return (
    <View style={[column, styles.bar]}>
      {goBack && (
        <View style={styles.back}>
          <IconButton label="Back" icon={Platform.OS === 'ios' ? ChevronLeft : ArrowLeft} onPress={goBack} />
        </View>
      )}
      <Stack grow>
        {!!barTitle && (
          <Text kind="strong" lines={1} heading={titleInBar ? 1 : undefined}>
            {barTitle}
          </Text>
        )}
      </Stack>
      <View style={styles.actions}>
        {refreshable && <IconButton label="Refresh" icon={RotateCw} busy={refreshing} onPress={refresh} />}
        {actions}
      </View>
    </View>
  );
}

export function ScreenTitle({ title, subtitle, illustration }: ScreenState): ReactNode {
  return (
    <Inline align="stretch">
      <Stack gap="xs" style={styles.title}>
        <Text kind={title.length > LONG_TITLE ? 'headline' : 'title'} heading={1}>
          {title}
        </Text>
        {!!subtitle && <Text tone="muted">{subtitle}</Text>}
      </Stack>
      {!!illustration && <View style={styles.illustration}>{illustration}</View>}
    </Inline>
  );
}

interface ScreenLayoutProps {
  screen: ScreenState;
  titleInBar?: boolean;
  children: ReactNode;
}

export function ScreenLayout({ screen, titleInBar, children }: ScreenLayoutProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().page;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Bar {...screen} {...(titleInBar && { titleInBar, barTitle: screen.title })} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: TOUCH_TARGET + space.md },
  // These line the icons up with the content's edges.
  back: { marginLeft: -space.md },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  title: { flexShrink: 1, paddingBottom: space.xs },
  illustration: { flex: 1, marginRight: space.lg, marginBottom: -space.md },
});
