import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { radius, space, useColors, useIsWide, useTheme } from './theme';
import { ModalToasts } from './toast';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

interface SheetSurfaceProps extends SheetProps {
  style: StyleProp<ViewStyle>;
  /** For a short panel, in which a fixed header with large text would leave no room for the body. */
  scrollsHeader?: boolean;
}

function SheetSurface({
  title,
  subtitle,
  onClose,
  children,
  style,
  scrollsHeader,
}: SheetSurfaceProps): ReactNode {
  const colors = useColors();
  const header = (
    <Inline style={styles.header}>
      <Stack gap="none" grow>
        <Text kind="section" heading={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text kind="detail" tone="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      <IconButton label="Close" icon={X} tone="muted" onPress={onClose} />
    </Inline>
  );
  return (
    <View
      onAccessibilityEscape={onClose}
      style={[styles.surface, { backgroundColor: colors.card, borderColor: colors.line }, style]}
    >
      {!scrollsHeader && header}
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        {scrollsHeader && header}
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </View>
  );
}

/** A sheet that leaves the screen behind it in use. Its parent places it, and limits its height. */
export function SheetPanel(props: SheetProps): ReactNode {
  return (
    <View role="region" aria-label={props.title} style={styles.panel}>
      <SheetSurface {...props} scrollsHeader style={useIsWide() && styles.floating} />
    </View>
  );
}

/** A bottom sheet on a phone, and a dialog on a wide screen. */
export function Sheet({ open, ...sheet }: SheetProps & { open: boolean }): ReactNode {
  const { colors, reducedMotion } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  if (!open) return null;
  const safeAreaPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={sheet.title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={sheet.onClose}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={sheet.onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, wide && styles.centered, { marginTop: insets.top + space.xl }]}
      >
        <SheetSurface {...sheet} style={wide ? styles.floating : safeAreaPadding} />
      </KeyboardAvoidingView>
      <ModalToasts />
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: { flexShrink: 1, pointerEvents: 'box-none' },
  surface: {
    flexShrink: 1,
    width: '100%',
    borderWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  floating: { maxWidth: 440, marginBottom: space.lg, borderRadius: radius.card },
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  body: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
