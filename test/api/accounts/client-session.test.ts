import { DAY, HOUR } from '@campus/core/campus-time';
import { getProfile } from '@campus/core/features/accounts/contract';
import { getConfig } from '@campus/core/features/config/contract';
import { randomSecret } from '@campus/server/features/accounts/secrets';
import { describe, expect, vi } from 'vitest';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { visitSignOn } from '../../support/sign-on-visit';
import {
  disconnectNetwork,
  failNetwork,
  interceptFetch,
  type Interceptor,
  restoreNetwork,
  signInOnPhone,
} from './session-client';

const maya = { displayName: 'Maya Okafor' };

describe('refresh', () => {
  test('five calls that get 401 together share one refresh', async ({ campus }) => {
    const { session } = await signInOnPhone(campus);
    const refreshSpy = interceptFetch('/auth/refresh', (sendRequest) => sendRequest());
    campus.clock.advance(HOUR);

    const profiles = await Promise.all(Array.from({ length: 5 }, () => session.call(getProfile, {})));
    expect(profiles).toMatchObject(Array(5).fill(maya));
    expect(refreshSpy).toHaveBeenCalledOnce();
  });

  test.for<[string, Interceptor]>([
    ['a network failure', failNetwork],
    ['a lost response', (sendRequest) => sendRequest().then(failNetwork)],
    ['a 503', async () => Response.json({ code: 'unavailable', message: 'Unavailable' }, { status: 503 })],
    ['a captive portal’s 401', async () => new Response('<h1>Log in to the Wi-Fi</h1>', { status: 401 })],
  ])('the session survives %s', async ([, interceptor], { campus }) => {
    const { session } = await signInOnPhone(campus);
    campus.clock.advance(HOUR);
    interceptFetch('/auth/refresh', interceptor);
    await expect(session.call(getProfile, {})).rejects.not.toMatchObject({ code: 'unauthenticated' });

    restoreNetwork();
    campus.clock.advance(HOUR);
    expect(await session.call(getProfile, {})).toMatchObject(maya);
  });

  test('the server’s refusal expires the session, also after a restart', async ({ campus }) => {
    const { session, launchApp } = await signInOnPhone(campus);
    campus.clock.advance(30 * DAY);
    await expect(session.call(getProfile, {})).rejects.toThrow('Sign in again');
    expect((await launchApp()).state()).toMatchObject({ status: 'expired', profile: maya });
  });

  test('the session survives a locked secure store', async ({ campus }) => {
    const { session, storage } = await signInOnPhone(campus);
    campus.clock.advance(HOUR);
    vi.spyOn(storage.secrets, 'get').mockRejectedValueOnce(new Error('Keychain locked'));
    await expect(session.call(getProfile, {})).rejects.toThrow('Keychain locked');
    expect(await session.call(getProfile, {})).toMatchObject(maya);
  });

  test('the session survives several rotations on a full disk', async ({ campus }) => {
    const { session, storage } = await signInOnPhone(campus);
    vi.spyOn(storage.secrets, 'set').mockRejectedValue(new Error('Disk full'));
    for (let rotation = 0; rotation < 3; rotation++) {
      campus.clock.advance(HOUR);
      expect(await session.call(getProfile, {})).toMatchObject(maya);
    }
  });
});

describe('sign-out', () => {
  test('drops a response that arrives afterwards', async ({ campus }) => {
    const { session } = await signInOnPhone(campus);
    interceptFetch('/me', (sendRequest) => sendRequest().finally(session.signOut));
    await expect(session.call(getProfile, {})).rejects.toThrow('Sign in again');
  });

  test('clears the personal store while offline', async ({ campus }) => {
    const { session, storage } = await signInOnPhone(campus);
    disconnectNetwork();
    await session.signOut();
    expect(storage.personal.values.size).toBe(0);
  });

  test('made offline reaches the server after the next launch', async ({ campus }) => {
    const { session, storage, launchApp } = await signInOnPhone(campus);
    disconnectNetwork();
    await session.signOut();
    restoreNetwork();

    await (await launchApp()).call(getConfig, {});
    await expect.poll(() => storage.secrets.values.size).toBe(0);
    expect(await campus.db.selectFrom('sessions').select('id').execute()).toEqual([]);
  });

  test('makes the provider authenticate the next user', async ({ campus }) => {
    const { session, openBrowser } = await signInOnPhone(campus);
    await session.signOut();
    await session.signIn();
    expect(openBrowser.mock.calls.map(([url]) => url.includes('prompt=login'))).toEqual([false, true]);
  });
});

describe('sign-in', () => {
  /** The lecturer starts a sign-in on the student's phone, and the app is killed while the browser is open. */
  async function interruptSignIn(campus: TestCampus) {
    const phone = await signInOnPhone(campus);
    phone.openBrowser.mockResolvedValue(null);
    await phone.session.signIn('staff');
    const returnLink = await visitSignOn(phone.openBrowser.mock.lastCall![0], { account: 'helen.zhao' });
    return { ...phone, returnLink };
  }

  test('completes on a cold start from the return link', async ({ campus }) => {
    const { launchApp, returnLink } = await interruptSignIn(campus);
    const session = await launchApp(returnLink);
    expect(session.launchResult).toEqual({ outcome: 'signed-in', note: 'staff' });
    expect(await session.call(getProfile, {})).toMatchObject({ displayName: 'Helen Zhao' });
  });

  test('ignores a return link with a foreign state', async ({ campus }) => {
    const { launchApp, returnLink } = await interruptSignIn(campus);
    const session = await launchApp(returnLink.replace(/state=[^&]+/, `state=${randomSecret()}`));
    expect(session.state().profile).toMatchObject(maya);
  });

  test('by another user clears the personal store', async ({ campus }) => {
    const { launchApp, returnLink, storage } = await interruptSignIn(campus);
    await storage.personal.set('schedule', 'Monday');
    await launchApp(returnLink);
    expect(await storage.personal.get('schedule')).toBeNull();
  });

  test('by the same user keeps the personal store', async ({ campus }) => {
    const { session, storage } = await signInOnPhone(campus);
    await storage.personal.set('schedule', 'Monday');
    await session.signIn();
    expect(await storage.personal.get('schedule')).toBe('Monday');
  });

  test('opens no browser when the server is unreachable', async ({ campus }) => {
    const { session, openBrowser } = await signInOnPhone(campus);
    openBrowser.mockClear();
    disconnectNetwork();
    expect((await session.signIn()).outcome).toBe('unreachable');
    expect(openBrowser).not.toHaveBeenCalled();
  });
});
