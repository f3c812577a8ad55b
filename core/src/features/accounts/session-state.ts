import type { AccountState, SessionStore } from './session-store';

/** `expired` keeps the person's cached data, and asks them to sign in again. */
export type SessionState = { status: 'starting' | 'guest'; profile: null } | AccountState;

export interface SharedState {
  get: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  /** Changes this tab alone. No account means a guest. */
  show: (account: AccountState | undefined) => void;
  /** Stores the account, and has the browser's other tabs take it up. */
  save: (account: AccountState | undefined) => Promise<void>;
  load: () => Promise<void>;
}

export function sharedState(store: SessionStore, otherTabs: BroadcastChannel | undefined): SharedState {
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'starting', profile: null };

  function show(account: AccountState | undefined): void {
    const next: SessionState = account ?? { status: 'guest', profile: null };
    if (JSON.stringify(next) === JSON.stringify(state)) return;
    state = next;
    for (const listener of listeners) listener();
  }

  const load = async (): Promise<void> => show(await store.account.get().catch(() => undefined));
  otherTabs?.addEventListener('message', ({ data }) => show((data as AccountState | null) ?? undefined));

  return {
    get: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    show,
    load,
    async save(account) {
      await store.account.set(account);
      otherTabs?.postMessage(account ?? null);
    },
  };
}
