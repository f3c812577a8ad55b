import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text';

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
