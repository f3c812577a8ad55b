import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './text';

/** Has a phone's screen reader say the message. In a browser, the element's role does that. */
export function useAnnounce(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** A quiet line that screen readers hear when it changes, such as "3 results". */
export function Status({ message }: { message: string }): ReactNode {
  useAnnounce(message);
  return (
    <Text role="status" kind="detail" tone="muted">
      {message}
    </Text>
  );
}

/** Text that a nearby control changes. React Native's Text ignores `aria-live`, so phones announce each change. */
export function LiveText(props: TextProps & { children: string }): ReactNode {
  const text = props.children;
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
  // eslint-disable-next-line no-restricted-syntax -- For browsers. The effect above serves phones.
  return <Text {...props} aria-live="polite" />;
}
