import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeviceNotifications, Notice, NotificationStatus, Unsubscribe } from '../device';
import { campusSystem } from './campus-system';
import { toPermission } from './permission';

const { HIGH, DEFAULT } = Notifications.AndroidImportance;

const androidChannels: Record<Notice['channel'], Notifications.NotificationChannelInput> = {
  shuttles: { name: 'Shuttle reminders', importance: HIGH },
  classes: { name: 'Class reminders', importance: HIGH },
  announcements: { name: 'Announcements', importance: DEFAULT },
};

/** Android neither asks for permission nor shows a notification until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(androidChannels).map(([id, channel]) =>
      Notifications.setNotificationChannelAsync(id, channel),
    ),
  );
}

const getAlarmTiming = (): NotificationStatus['timing'] =>
  Platform.OS === 'android' && !campusSystem.canScheduleExactAlarms() ? 'inexact' : 'exact';

/** Posting a notification replaces any with the same id. */
async function postNotifications(notices: readonly (Notice & { at?: number })[]): Promise<void> {
  // iOS rejects the request without permission.
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await createChannels();
  for (const { id, channel: channelId, title, body, path, at } of notices) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path, at } },
      trigger:
        at === undefined
          ? { channelId }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  }
}

function subscribeToTaps(listener: (path: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications(): DeviceNotifications {
  // With no handler, a notification that fires in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return {
    status: async () => ({
      permission: toPermission(await Notifications.getPermissionsAsync()),
      timing: getAlarmTiming(),
    }),
    async askPermission() {
      await createChannels();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return { permission: granted ? 'granted' : 'denied', timing: getAlarmTiming() };
    },
    show: (notice) => postNotifications([notice]),
    async schedule(notices) {
      for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
        // An inexact alarm stays pending for a while after its time, when `notices` no longer lists it.
        const isOverdue = Number(content.data?.at) <= Date.now();
        if (!isOverdue && !notices.some(({ id }) => id === identifier))
          await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      // Pending ones are posted again too: a force-stop drops Android's alarms, and a new grant makes them exact.
      await postNotifications(notices);
    },
    async clear() {
      await Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },
    onTap: subscribeToTaps,
  };
}
