import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { ListableStore, Store } from '../device';

const KEY_NAME = 'personal-store.key';

// The types allow base64 here, but Android's native code takes only bytes.
const decodeSealedData = (base64: string): AESSealedData =>
  AESSealedData.fromCombined(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));

/** Encrypts each value with AES-GCM, under a key that never leaves this phone's secure store. */
export function createEncryptedStore(backingStore: ListableStore, secrets: Store): ListableStore {
  let key: AESEncryptionKey | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Encryption is asynchronous, and a `set` that starts before `clear` must not finish after it.
  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function loadKey(): Promise<AESEncryptionKey> {
    const storedKey = await secrets.get(KEY_NAME);
    if (storedKey) return AESEncryptionKey.import(storedKey, 'base64');
    const newKey = await AESEncryptionKey.generate();
    await backingStore.clear();
    await secrets.set(KEY_NAME, await newKey.encoded('base64'));
    return newKey;
  }

  return {
    get: (name) =>
      enqueueOperation(async () => {
        key ??= await loadKey();
        const sealed = await backingStore.get(name);
        return sealed && new TextDecoder().decode(await aesDecryptAsync(decodeSealedData(sealed), key));
      }),
    set: (name, value) =>
      enqueueOperation(async () => {
        key ??= await loadKey();
        const sealed = await aesEncryptAsync(new TextEncoder().encode(value), key);
        await backingStore.set(name, await sealed.combined('base64'));
      }),
    remove: (name) => enqueueOperation(() => backingStore.remove(name)),
    keys: () => enqueueOperation(backingStore.keys),
    clear: () =>
      enqueueOperation(async () => {
        // Deleting the key also makes data left in SQLite's free pages unreadable.
        key = undefined;
        await Promise.all([secrets.remove(KEY_NAME), backingStore.clear()]);
      }),
  };
}
