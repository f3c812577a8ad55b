import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { toneIcons } from './banner';
import { type Action, Button } from './button';
import { Icon } from './icon';
import { useAnnounce } from './status';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useColors, useTheme } from './theme';

const ANIMATION_MS = 200;
const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 12_000;

interface Message {
  tone: 'success' | 'danger' | 'brand';
  text: string;
  action?: Action;
}

let visibleMessage: Message | undefined;

function showMessage(message: Message): void {
  visibleMessage = message;
  Toast.show({
    type: 'message',
    props: message,
    visibilityTime: message.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    onHide: () => (visibleMessage = undefined),
  });
}

export const toast = {
  success: (text: string, action?: Action): void => showMessage({ tone: 'success', text, action }),
  error: (text: string, action?: Action): void => showMessage({ tone: 'danger', text, action }),
  info: (text: string, action?: Action): void => showMessage({ tone: 'brand', text, action }),
};

function ToastMessage({ tone, text, action }: Message): ReactNode {
  const colors = useColors();
  useAnnounce(text);
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: colors.card, borderColor: colors.line }]}>
      <Icon icon={toneIcons[tone]} tone={tone} />
      <Text kind="detail" bold style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button
          kind="secondary"
          small
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = {
  // The library only moves a finished toast out of sight, where the keyboard would still find it.
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...(props as Message)} />,
};

export function Toasts(): ReactNode {
  const duration = useTheme().reducedMotion ? 0 : ANIMATION_MS;
  // Below the bar, so that Back stays in reach.
  return (
    <Toast
      type="message"
      config={config}
      animationConfig={{ type: 'timing', duration }}
      topOffset={useSafeAreaInsets().top + TOUCH_TARGET + space.md}
    />
  );
}

/** A modal covers the root's toasts, so it renders its own. A toast still visible moves to the root on close. */
export function ModalToasts(): ReactNode {
  useEffect(() => () => visibleMessage && showMessage(visibleMessage), []);
  return <Toasts />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '92%',
    paddingLeft: space.lg,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 8px 28px #0C121B33',
  },
  text: { paddingVertical: space.md, paddingRight: space.md },
});
