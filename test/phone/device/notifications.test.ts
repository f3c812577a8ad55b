import { HOUR } from '@campus/core/campus-time';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { campusSystem } from '../../../app/src/device/native/campus-system';
import { createNotifications } from '../../../app/src/device/native/notifications';

jest.mock('expo', () => ({ requireNativeModule: () => ({ canScheduleExactAlarms: jest.fn() }) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const reminder = {
  id: 'r1',
  channel: 'shuttles',
  title: 'Loop',
  body: 'Leaves in 10 min',
  path: '/shuttles',
  at: 1_804_533_600_000,
};
const tapResponse = { notification: { request: { content: { data: { path: '/news/42' } } } } };
const createPendingRequest = (identifier: string, dueInMs: number) => ({
  identifier,
  content: { data: { at: Date.now() + dueInMs } },
});
let notifications;

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  campusSystem.canScheduleExactAlarms.mockReturnValue(true);
  notifications = createNotifications();
});

test('schedules a notification for its instant, on its channel', async () => {
  await notifications.schedule([reminder]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'r1',
    content: {
      title: 'Loop',
      body: 'Leaves in 10 min',
      sound: true,
      data: { path: '/shuttles', at: reminder.at },
    },
    trigger: { type: 'date', date: reminder.at, channelId: 'shuttles' },
  });
});

test('cancels only the pending notifications that are no longer listed', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    createPendingRequest('r1', HOUR),
    createPendingRequest('deleted', HOUR),
  ]);
  await notifications.schedule([reminder]);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['deleted']]);
});

test('keeps an inexact alarm that is due but not yet delivered', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([createPendingRequest('late', -HOUR)]);
  await notifications.schedule([]);
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('shows an announcement immediately', async () => {
  await notifications.show({
    id: 'a1',
    channel: 'announcements',
    title: 'Game tonight',
    body: '',
    path: '/',
  });
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    channelId: 'announcements',
  });
});

test('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await notifications.schedule([reminder]);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('creates channels before the permission prompt, on Android only', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });
  await notifications.askPermission();
  expect(channelIds).toEqual(Platform.select({ ios: [], android: ['shuttles', 'classes', 'announcements'] }));
});

test('reports a declined prompt as denied', async () => {
  expect(await notifications.askPermission()).toEqual({ permission: 'denied', timing: 'exact' });
});

test('reports inexact timing on Android without the exact alarm permission', async () => {
  campusSystem.canScheduleExactAlarms.mockReturnValue(false);
  expect(await notifications.status()).toEqual({
    permission: 'granted',
    timing: Platform.select({ ios: 'exact', android: 'inexact' }),
  });
});

test('shows a banner in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('clears pending and delivered notifications', async () => {
  await notifications.clear();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports the path of a tapped notification', () => {
  const listener = jest.fn();
  notifications.onTap(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tapResponse);
  expect(listener.mock.calls).toEqual([['/news/42']]);
});

test('reports and consumes the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(tapResponse);
  const listener = jest.fn();
  notifications.onTap(listener);
  expect(listener).toHaveBeenCalledWith('/news/42');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
