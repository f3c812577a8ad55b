import { HOUR, MINUTE } from '@campus/core/campus-time';
import { getConfig } from '@campus/core/features/config/contract';
import { expect, onTestFinished, vi } from 'vitest';
import { startRuntime } from '../../app/src/data/runtime';
import type { Device, ScheduledNotice } from '../../app/src/device/device';
import { createMemoryStore } from '../phone/support/memory-store';
import { test } from '../support/api-test';
import type { TestCampus } from '../support/campus';

/** The parts of a Device that the runtime uses. */
function createDevice(campus: TestCampus) {
  const notifications = {
    pending: [] as readonly ScheduledNotice[],
    schedule: async (notices: readonly ScheduledNotice[]) => void (notifications.pending = notices),
    clear: async () => void (notifications.pending = []),
  };
  const device = {
    buildId: '1',
    serverUrl: campus.url,
    now: campus.clock.now,
    storage: { shared: createMemoryStore(), personal: createMemoryStore(), secrets: createMemoryStore() },
    signIn: { refreshTokenIn: 'secrets', takeLaunchReturn: async () => null },
    notifications,
  };
  return device as Device & typeof device;
}

function createNotice(channel: ScheduledNotice['channel'], at: number): ScheduledNotice {
  return { id: `${channel}-${at}`, channel, at, title: 'Time to leave', body: '', path: '/' };
}

async function launchAndGetConfigStatus(device: Device) {
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  const runtime = await startRuntime(device, []);
  expect((await runtime.renew(getConfig, {})).campus.shortName).toBe('Wrenfield');
  return fetchSpy.mock.settledResults.at(-1)?.value.status;
}

test('a persisted public reply is revalidated by ETag after a restart', async ({ campus }) => {
  const device = createDevice(campus);
  expect(await launchAndGetConfigStatus(device)).toBe(200);
  expect(await launchAndGetConfigStatus(device)).toBe(304);
});

test('a new build refetches a persisted reply in full', async ({ campus }) => {
  const device = createDevice(campus);
  await launchAndGetConfigStatus(device);
  expect(await launchAndGetConfigStatus({ ...device, buildId: '2' })).toBe(200);
});

test('an unchanged reply is not written to the store again', async ({ campus }) => {
  const device = createDevice(campus);
  await launchAndGetConfigStatus(device);
  const setSpy = vi.spyOn(device.storage.shared, 'set');

  await launchAndGetConfigStatus(device);

  expect(setSpy.mock.calls.join()).not.toContain('Wrenfield');
});

test('a restored reply has the time of its last revalidation', async ({ campus }) => {
  const device = createDevice(campus);
  const revalidatedAt = device.now() + HOUR;
  await launchAndGetConfigStatus(device);
  await launchAndGetConfigStatus({ ...device, now: () => revalidatedAt });

  const { client, publicCache } = await startRuntime(device, []);
  const copy = await client.fetchQuery(publicCache.optionsFor(getConfig, {}));

  expect(copy.fetchedAt).toBe(revalidatedAt);
});

test('a new build discards a persisted reply that fails its schema', async ({ campus }) => {
  const device = createDevice(campus);
  await launchAndGetConfigStatus(device);
  const store = device.storage.shared;
  const [key] = await store.keys();
  await store.set(key, (await store.get(key))!.replace('"shortName"', '"formerField"'));

  const runtime = await startRuntime({ ...device, buildId: '2' }, []);

  expect((await runtime.read(getConfig, {})).campus.shortName).toBe('Wrenfield');
});

test('sign-out cancels the scheduled notifications, and the next schedule omits them', async ({ campus }) => {
  const device = createDevice(campus);
  const { session, notices } = await startRuntime(device, []);
  await session.adopt((await campus.signIn('student')).tokens);
  await notices.set('classes', [createNotice('classes', campus.clock.now() + HOUR)]);
  expect(device.notifications.pending).toHaveLength(1);

  await session.signOut();
  expect(device.notifications.pending).toEqual([]);
  await notices.set('shuttles', []);
  expect(device.notifications.pending).toEqual([]);
});

test('a shuttle reminder has priority within the limit of 64 pending notifications', async ({ campus }) => {
  const device = createDevice(campus);
  const { notices } = await startRuntime(device, []);
  const now = campus.clock.now();
  const classNotices = Array.from({ length: 70 }, (_, index) =>
    createNotice('classes', now + (index + 1) * MINUTE),
  );
  const shuttleNotice = createNotice('shuttles', now + 9 * HOUR);

  await notices.set('classes', classNotices);
  await notices.set('shuttles', [shuttleNotice]);

  expect(device.notifications.pending).toEqual([shuttleNotice, ...classNotices.slice(0, 63)]);
});
