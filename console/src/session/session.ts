import { createSession, type SessionState } from '@campus/core/features/accounts/session';
import type { SessionHost } from '@campus/core/features/accounts/session-host';
import { createSessionCrypto } from '@campus/core/features/accounts/web-crypto';
import { useSyncExternalStore } from 'react';
import { type BrowserStore, personalStore, sharedStore, tabStore } from './browser-store';

function toAsyncStore(store: BrowserStore): SessionHost['storage']['personal'] {
  const defer = <T>(work: () => T): Promise<T> => Promise.resolve().then(work);
  return {
    get: (key) => defer(() => store.get(key)),
    set: (key, value) => defer(() => store.set(key, value)),
    remove: (key) => defer(() => store.remove(key)),
    clear: () => defer(() => store.keys().forEach(store.remove)),
  };
}

const host: SessionHost = {
  serverUrl: location.origin,
  now: () => Date.now(),
  ...createSessionCrypto(crypto),
  signIn: {
    returnUrl: `${location.origin}/console/`,
    refreshTokenIn: 'cookie',
    open: (url) => new Promise(() => location.assign(url)),
    takeLaunchReturn() {
      const link = new URL(location.href);
      if (!link.searchParams.has('state')) return Promise.resolve(null);
      history.replaceState(null, '', link.pathname);
      return Promise.resolve(link.href);
    },
  },
  storage: {
    shared: toAsyncStore(sharedStore),
    personal: toAsyncStore(personalStore),
    secrets: toAsyncStore(tabStore),
  },
};

export const session = createSession(host, 'console');

export const useSession = (): SessionState => useSyncExternalStore(session.subscribe, session.state);
