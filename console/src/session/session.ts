import { createSession, type SessionState } from '@campus/core/features/accounts/session';
import type { SessionHost } from '@campus/core/features/accounts/session-host';
import { useSyncExternalStore } from 'react';
import * as z from 'zod/mini';
import { type BrowserStore, personalStore, sharedStore, tabStore } from './browser-store';

const { uint8ArrayToBase64url } = z.core.util;

function promising(store: BrowserStore): SessionHost['storage']['personal'] {
  const soon = <T>(work: () => T): Promise<T> => Promise.resolve().then(work);
  return {
    get: (key) => soon(() => store.get(key)),
    set: (key, value) => soon(() => store.set(key, value)),
    remove: (key) => soon(() => store.remove(key)),
    clear: () => soon(() => store.keys().forEach(store.remove)),
  };
}

const host: SessionHost = {
  serverUrl: location.origin,
  now: () => Date.now(),
  randomToken: () => uint8ArrayToBase64url(crypto.getRandomValues(new Uint8Array(32))),
  sha256: async (text) =>
    uint8ArrayToBase64url(
      new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))),
    ),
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
    shared: promising(sharedStore),
    personal: promising(personalStore),
    secrets: promising(tabStore),
  },
};

export const session = createSession(host, 'console');

export const useSession = (): SessionState => useSyncExternalStore(session.subscribe, session.state);
