import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Banner } from '../ui';
import { useNotificationStatus } from './notifications';
import { useOpenSettingsAction } from './use-open-settings-action';

/** Says why an alert may not come, and offers the way to mend that. Draws nothing when all is well. */
export function NotificationBanner(): ReactNode {
  const { status, ask } = useNotificationStatus();
  const openNotificationSettings = useOpenSettingsAction('notifications');
  const openAlarmSettings = useOpenSettingsAction('exact alarms');
  if (!status) return null;

  if (status.permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message="Notifications are off, so no alert will fire."
        action={openNotificationSettings}
      />
    );
  }
  if (status.permission === 'unasked') {
    return (
      <Banner
        icon={BellOff}
        message="Until you allow notifications, no alert will fire."
        action={{ label: 'Allow notifications', onPress: ask }}
      />
    );
  }
  if (status.timing === 'inexact') {
    return (
      <Banner
        tone="warning"
        message="Alerts may come late until you allow alarms and reminders for this app."
        action={openAlarmSettings}
      />
    );
  }
  return (
    status.timing === 'while-open' && (
      <Banner tone="muted" message="A browser can alert you only while this page is open." />
    )
  );
}
