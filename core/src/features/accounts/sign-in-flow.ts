import { pathOf } from '../../api/client';
import { hasCode, UnreachableError } from '../../api/errors';
import type { SessionHost } from './session-host';
import type { SessionStore } from './session-store';
import { beginSignIn } from './sign-in-contract';

export type SignInOutcome = 'signed-in' | 'cancelled' | 'failed' | 'unreachable';

export interface SignInResult {
  outcome: SignInOutcome;
  /** What the caller gave to `signIn`. It outlasts the page or process that began the sign-in. */
  note: string | undefined;
}

export const outcomeOf = (error: unknown): SignInOutcome =>
  error instanceof UnreachableError || hasCode(error, 'unavailable') ? 'unreachable' : 'failed';

/** Notes a new attempt, and returns the address that begins it. */
export async function signInUrl(host: SessionHost, store: SessionStore, note?: string): Promise<string> {
  const state = host.randomToken();
  const verifier = host.randomToken();
  await store.attempt.set({ state, verifier, note });
  const path = pathOf(beginSignIn, {
    returnUrl: host.signIn.returnUrl,
    state,
    challenge: await host.sha256(verifier),
    // Sign-on may still remember whoever signed out here, and would let the next person in as them.
    prompt: (await store.signedOut.get().catch(() => true)) ? 'login' : undefined,
  });
  return host.serverUrl + path;
}

/** Ends the attempt that a return link answers. A link that answers no attempt of ours gives null. */
export async function finishSignIn(
  store: SessionStore,
  returnLink: string,
  redeem: (proof: { code: string; verifier: string }) => Promise<void>,
): Promise<SignInResult | null> {
  const query = new URLSearchParams(returnLink.split(/[?#]/)[1]);
  const attempt = await store.attempt.get();
  if (attempt?.state !== query.get('state')) return null;
  await store.attempt.set(undefined);

  const { verifier, note } = attempt;
  const code = query.get('code');
  if (!code) return { outcome: query.get('error') === 'cancelled' ? 'cancelled' : 'failed', note };
  return { outcome: await redeem({ code, verifier }).then(() => 'signed-in' as const, outcomeOf), note };
}
