import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useDevice } from '../data';
import { type Action, Banner, toast } from '../ui';
import { useNotificationStatus } from './notifications';

/** Says why an alert may not come, and offers the way to mend that. Draws nothing when all is well. */
export function NotificationBanner(): ReactNode {
  const { status, ask } = useNotificationStatus();
  const { links } = useDevice();
  if (!status) return null;

  const openSettings = (page: 'app' | 'exact-alarms'): Action => ({
    label: 'Open settings',
    async onPress() {
      if (!(await links.openSettings(page)))
        toast.info("Allow notifications in your browser's settings for this site.");
    },
  });

  if (status.permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message="Notifications are off, so no alert will fire."
        action={openSettings('app')}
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
        action={openSettings('exact-alarms')}
      />
    );
  }
  return (
    status.timing === 'while-open' && (
      <Banner tone="muted" message="A browser can alert you only while this page is open." />
    )
  );
}
