/** Keys under one prefix in the browser's storage, which the console shares with the app. */
export interface BrowserStore {
  get: (key: string) => string | null;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  keys: () => string[];
}

function browserStore(storage: Storage, name: string): BrowserStore {
  const prefix = `console.${name}.`;
  return {
    get: (key) => storage.getItem(prefix + key),
    set: (key, value) => storage.setItem(prefix + key, value),
    remove: (key) => storage.removeItem(prefix + key),
    keys: () =>
      Object.keys(storage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
  };
}

export const sharedStore = browserStore(localStorage, 'shared');
/** Emptied at sign-out, and when someone else signs in. */
export const personalStore = browserStore(localStorage, 'personal');
export const tabStore = browserStore(sessionStorage, 'tab');
