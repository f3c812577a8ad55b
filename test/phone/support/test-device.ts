import { createHash, randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { phoneReturnUrl } from '@campus/core/features/accounts/sign-in-contract';
import { Platform } from 'react-native';
import type { Device } from '../../../app/src/device/device';
import { createMemoryStore } from './memory-store';

/** A phone whose system calls are Jest mocks. `events` emits "online", "foreground" and "tap". */
export function createTestDevice(campus) {
  const events = new EventEmitter();
  const createSubscriber = (eventName: string) => (listener) => {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  };
  const getNotificationStatus = jest.fn(async () => ({ permission: 'granted', timing: 'exact' }));

  const device = {
    platform: Platform.OS,
    appStore: Platform.select({ ios: 'apple', android: 'google' }),
    appVersion: '1.0.0',
    buildId: '1',
    serverUrl: campus.url,
    now: jest.fn(() => campus.now),
    randomToken: () => randomBytes(32).toString('base64url'),
    sha256: async (text) => createHash('sha256').update(text).digest('base64url'),
    storage: { shared: createMemoryStore(), personal: createMemoryStore(), secrets: createMemoryStore() },
    signIn: {
      returnUrl: phoneReturnUrl(campus.appId),
      refreshTokenIn: 'secrets',
      open: jest.fn(),
      takeLaunchReturn: jest.fn(async () => null),
    },
    location: { permission: async () => 'unasked', locate: jest.fn() },
    notifications: {
      status: getNotificationStatus,
      askPermission: getNotificationStatus,
      show: jest.fn(async () => {}),
      schedule: jest.fn(async () => {}),
      clear: jest.fn(async () => {}),
      onTap: createSubscriber('tap'),
    },
    links: {
      openPage: jest.fn(),
      openOutside: jest.fn(),
      openMaps: jest.fn(),
      openSettings: jest.fn(async () => true),
    },
    connectivity: {
      onOnlineChange: createSubscriber('online'),
      onForegroundChange: createSubscriber('foreground'),
    },
    addToCalendar: jest.fn(),
    share: jest.fn(),
  } satisfies Device;
  return { ...device, events };
}
