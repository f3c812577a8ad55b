import type { Client } from '../../api/client';
import { ApiError, hasCode } from '../../api/errors';
import { type Instant, MINUTE } from '../../campus-time';
import { getConfig } from '../config/contract';
import { serverClient } from './server-client';
import type { SessionHost } from './session-host';
import { type SessionState, sharedState } from './session-state';
import { type AccountState, sessionStore } from './session-store';
import {
  type Credential,
  endSession,
  type Program,
  redeemSignInCode,
  refreshSession,
  type Tokens,
} from './sign-in-contract';
import { finishSignIn, outcomeOf, type SignInResult, signInUrl } from './sign-in-flow';

export type { SessionState, SignInResult };

export interface Session {
  state: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  /** Calls any endpoint, renewing the session when need be. */
  call: Client;
  /** Finishes a sign-in that the program was started by, or else restores the last state with no network. */
  start: () => Promise<SignInResult | null>;
  signIn: (note?: string) => Promise<SignInResult>;
  /** Takes up a session that was opened some other way, such as by an e-mailed code. */
  adopt: (tokens: Tokens) => Promise<void>;
  /** Empties the personal store at once. With no network, the server is told when it next answers. */
  signOut: () => Promise<void>;
}

const signInAgain = (): ApiError => new ApiError('unauthenticated', 'Sign in again');

export function createSession(host: SessionHost, program: Program): Session {
  const cookie = host.signIn.refreshTokenIn === 'cookie' ? program : undefined;
  const store = sessionStore(host.storage);
  const state = sharedState(store, cookie && new BroadcastChannel(host.signIn.returnUrl));
  const callAsGuest = serverClient(host.serverUrl, program);
  let access: { userId: string; call: Client; renewAt: Instant } | undefined;
  let refreshing: Promise<void> | undefined;
  let tellingSignOut: Promise<void> | undefined;
  let signOutMayBeUntold = true;

  const credential = async (): Promise<Credential> =>
    cookie ? { cookie } : { refreshToken: await store.refreshToken.get() };

  /** Stops work begun for someone who has since signed out, so that no late reply reaches the next person. */
  function requireUser(userId: string | undefined): void {
    const { status, profile } = state.get();
    if (status !== 'signed-in' || profile.id !== userId) throw signInAgain();
  }

  async function become(account: AccountState): Promise<void> {
    state.show(account);
    await state.save(account);
  }

  async function keep({ accessToken, expiresInSeconds, refreshToken, profile }: Tokens): Promise<void> {
    access = {
      userId: profile.id,
      call: serverClient(host.serverUrl, program, accessToken),
      renewAt: host.now() + expiresInSeconds * 1000 - MINUTE,
    };
    await Promise.all([store.refreshToken.set(refreshToken), become({ status: 'signed-in', profile })]);
  }

  async function refresh(): Promise<void> {
    const { profile } = state.get();
    if (!profile || (await store.signedOut.get().catch(() => false))) {
      state.show(undefined);
      return;
    }
    const tokens = await callAsGuest(refreshSession, await credential()).catch((error: unknown) => {
      if (!hasCode(error, 'unauthenticated')) throw error;
    });
    requireUser(profile.id);
    await (tokens?.profile.id === profile.id ? keep(tokens) : become({ status: 'expired', profile }));
  }

  async function clientOf(userId: string | undefined, refused?: Client): Promise<Client> {
    requireUser(userId);
    if (!access || access.userId !== userId || access.call === refused || access.renewAt <= host.now())
      await (refreshing ??= refresh().finally(() => (refreshing = undefined)));
    requireUser(userId);
    if (!access) throw signInAgain();
    return access.call;
  }

  async function sendSignOut(): Promise<void> {
    if ((await store.signedOut.get().catch(() => undefined)) === 'untold') {
      await callAsGuest(endSession, await credential());
      await Promise.all([store.refreshToken.set(undefined), store.signedOut.set('told')]);
    }
    signOutMayBeUntold = false;
  }

  const tellSignOut = (): Promise<void> =>
    (tellingSignOut ??= sendSignOut().finally(() => (tellingSignOut = undefined)));
  const tryTellingSignOut = (): Promise<void> => tellSignOut().catch(() => void (signOutMayBeUntold = true));
  const wipe = (): Promise<void> => host.storage.personal.clear().catch(() => undefined);

  async function adopt(tokens: Tokens): Promise<void> {
    const last = await store.account.get().catch(() => undefined);
    if (last?.profile.id !== tokens.profile.id) await wipe();
    await store.signedOut.set(undefined);
    await keep(tokens);
  }

  const finish = (returnLink: string): Promise<SignInResult | null> =>
    finishSignIn(store, returnLink, (proof) =>
      callAsGuest(redeemSignInCode, { ...proof, cookie }).then(adopt),
    );

  return {
    state: state.get,
    subscribe: state.subscribe,
    adopt,
    async call(endpoint, input, options) {
      if (endpoint.access === 'public') {
        if (signOutMayBeUntold) void tryTellingSignOut();
        return callAsGuest(endpoint, input, options);
      }
      const userId = state.get().profile?.id;
      const client = await clientOf(userId);
      const output = await client(endpoint, input, options).catch(async (error: unknown) => {
        if (!hasCode(error, 'unauthenticated')) throw error;
        return (await clientOf(userId, client))(endpoint, input, options);
      });
      requireUser(userId);
      return output;
    },
    async start() {
      const returnLink = await host.signIn.takeLaunchReturn();
      const result = returnLink ? await finish(returnLink).catch(() => null) : null;
      if (result?.outcome !== 'signed-in') await state.load();
      return result;
    },
    async signIn(note) {
      try {
        // Asking first keeps the user here, and off the browser's error page, when the server is out of reach.
        const [{ offers }] = await Promise.all([callAsGuest(getConfig, {}), tellSignOut()]);
        if (!offers.signIn) return { outcome: 'failed', note };
        const returnLink = await host.signIn.open(await signInUrl(host, store, note));
        if (!returnLink) return { outcome: 'cancelled', note };
        return (await finish(returnLink)) ?? { outcome: 'failed', note };
      } catch (error) {
        return { outcome: outcomeOf(error), note };
      }
    },
    async signOut() {
      access = undefined;
      state.show(undefined);
      await Promise.all([store.signedOut.set('untold'), state.save(undefined), wipe()]);
      await tryTellingSignOut();
    },
  };
}
