import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { campusSystem } from '../../../app/src/device/native/campus-system';
import { createStorage } from '../../../app/src/device/native/storage';
import { createMemoryStore } from '../support/memory-store';

let mockDisk;

jest.mock('expo', () => ({ requireNativeModule: () => ({ excludeFromBackup: jest.fn() }) }));
jest.mock('expo-crypto', () => jest.requireActual('../support/expo-crypto'));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));
jest.mock('expo-sqlite/kv-store', () => ({
  SQLiteStorage: jest.fn((name) => {
    const { get, set, remove, keys, clear } = mockDisk[name];
    return { getItem: get, setItem: set, removeItem: remove, getAllKeys: keys, clear };
  }),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn((key) => mockDisk.keychain.get(key)),
  setItemAsync: jest.fn((key, value) => mockDisk.keychain.set(key, value)),
  deleteItemAsync: jest.fn((key) => mockDisk.keychain.remove(key)),
}));

beforeEach(() => {
  mockDisk = { shared: createMemoryStore(), personal: createMemoryStore(), keychain: createMemoryStore() };
});

test('keeps secrets in the secure store, for this device only', async () => {
  await createStorage().secrets.set('refresh-token', 'abc');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refresh-token', 'abc', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('writes no personal value to disk in plain text', async () => {
  await createStorage().personal.set('billing', 'balance 12345');
  const storedValue = mockDisk.personal.entries.get('billing');
  expect(storedValue + atob(storedValue)).not.toContain('balance 12345');
});

test('reads a personal value after a restart', async () => {
  await createStorage().personal.set('profile', 'Zoë 王');
  expect(await createStorage().personal.get('profile')).toBe('Zoë 王');
});

test('discards personal values whose encryption key is lost', async () => {
  await createStorage().personal.set('profile', 'Zoë');
  await mockDisk.keychain.clear();
  expect(await createStorage().personal.get('profile')).toBeNull();
});

test('keeps personal values while the keychain is locked', async () => {
  await createStorage().personal.set('profile', 'Zoë');
  const { personal } = createStorage();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(personal.get('profile')).rejects.toThrow('not allowed');
  expect(await personal.get('profile')).toBe('Zoë');
});

test('clear erases the key and a write that is still in flight', async () => {
  const { personal } = createStorage();
  await Promise.all([personal.set('profile', 'Zoë'), personal.clear()]);
  expect([...mockDisk.personal.entries, ...mockDisk.keychain.entries]).toEqual([]);
});

test('excludes the database directory from iOS backups', () => {
  createStorage();
  expect(campusSystem.excludeFromBackup.mock.calls).toEqual(
    Platform.select({ ios: [['/Documents/SQLite']], android: [] }),
  );
});
