import { createSession } from '@campus/core/features/accounts/session';
import type { SessionHost } from '@campus/core/features/accounts/session-host';
import { digest, randomSecret } from '@campus/server/features/accounts/secrets';
import { onTestFinished, vi } from 'vitest';
import type { TestCampus } from '../../support/campus';
import { visitSignOn } from '../../support/sign-on-visit';

export type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response>;

const realFetch = fetch;
export const restoreNetwork = () => void vi.unstubAllGlobals();
export const failNetwork = () => Promise.reject(new TypeError('Network request failed'));

/** Passes requests whose URL ends with `suffix` to `interceptor`, until the test ends. */
export function interceptFetch(suffix: string, interceptor: Interceptor) {
  const spy = vi.fn(interceptor);
  vi.stubGlobal('fetch', (url: string, request: RequestInit) =>
    String(url).endsWith(suffix) ? spy(() => realFetch(url, request)) : realFetch(url, request),
  );
  onTestFinished(restoreNetwork);
  return spy;
}

export const disconnectNetwork = () => interceptFetch('', failNetwork);

function createMemoryStore() {
  const values = new Map<string, string>();
  return {
    values,
    get: async (key: string) => values.get(key) ?? null,
    set: async (key: string, value: string) => void values.set(key, value),
    remove: async (key: string) => void values.delete(key),
    clear: async () => values.clear(),
  };
}

/** Signs the student in as a phone does. Its clock is frozen, so only a 401 tells it that a token has expired. */
export async function signInOnPhone(campus: TestCampus) {
  const storage = {
    shared: createMemoryStore(),
    personal: createMemoryStore(),
    secrets: createMemoryStore(),
  };
  const openBrowser = vi.fn<SessionHost['signIn']['open']>((url) =>
    visitSignOn(url, { account: 'maya.okafor' }),
  );

  async function launchApp(returnLink: string | null = null) {
    const host: SessionHost = {
      serverUrl: campus.url,
      now: () => 0,
      randomToken: randomSecret,
      sha256: async (text) => digest(text),
      storage,
      signIn: {
        returnUrl: 'example.wrenfield.campus://signed-in',
        refreshTokenIn: 'secrets',
        open: openBrowser,
        takeLaunchReturn: async () => returnLink,
      },
    };
    const session = createSession(host, 'app');
    return { ...session, launchResult: await session.start() };
  }

  const session = await launchApp();
  const { outcome } = await session.signIn();
  if (outcome !== 'signed-in') throw new Error(`Expected outcome "signed-in", got "${outcome}"`);
  return { session, storage, openBrowser, launchApp };
}
