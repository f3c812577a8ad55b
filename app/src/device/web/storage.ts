import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { DeviceStorage, ListableStore, Store, StoreChange } from '../device';

/** A browser that forbids storage throws at once, and a `Store` must reject instead. */
const attempt = <T>(work: () => T | Promise<T>): Promise<T> => Promise.resolve().then(work);

function database(name: string): ListableStore {
  const store = createStore(name, 'entries');
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => attempt(() => set(key, value, store)),
    remove: (key) => attempt(() => del(key, store)),
    keys: () => attempt(() => keys<string>(store)),
    clear: () => attempt(() => clear(store)),
  };
}

// The console shares the tab's storage, so the app's keys carry its name.
const secrets: Store = {
  get: (key) => attempt(() => sessionStorage.getItem(`app.${key}`)),
  set: (key, value) => attempt(() => sessionStorage.setItem(`app.${key}`, value)),
  remove: (key) => attempt(() => sessionStorage.removeItem(`app.${key}`)),
};

const channel = new BroadcastChannel('app-storage');

export const storage: DeviceStorage = {
  shared: database('app-shared'),
  personal: database('app-personal'),
  secrets,
  otherTabs: {
    send: (change) => channel.postMessage(change),
    subscribe: (listener) =>
      channel.addEventListener('message', ({ data }: MessageEvent<StoreChange>) => listener(data)),
  },
};
