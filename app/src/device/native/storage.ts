import * as SecureStore from 'expo-secure-store';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import type { DeviceStorage, ListableStore, Store } from '../device';
import { campusSystem } from './campus-system';
import { createEncryptedStore } from './encrypted-store';

// The background task runs while the phone is locked.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secrets: Store = {
  get: (key) => SecureStore.getItemAsync(key, keychainOptions),
  set: (key, value) => SecureStore.setItemAsync(key, value, keychainOptions),
  remove: (key) => SecureStore.deleteItemAsync(key, keychainOptions),
};

function openDatabaseStore(name: string): ListableStore {
  const database = new SQLiteStorage(name);
  return {
    get: (key) => database.getItem(key),
    set: (key, value) => database.setItem(key, value),
    remove: (key) => database.removeItem(key),
    keys: () => database.getAllKeys(),
    clear: () => database.clear(),
  };
}

export function createStorage(): DeviceStorage {
  if (Platform.OS === 'ios') campusSystem.excludeFromBackup(defaultDatabaseDirectory as string);
  return {
    shared: openDatabaseStore('shared'),
    personal: createEncryptedStore(openDatabaseStore('personal'), secrets),
    secrets,
  };
}
