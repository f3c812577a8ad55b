import * as z from 'zod/mini';
import { profile } from './contract';
import type { SessionHost, Store } from './session-host';

interface Slot<T> {
  get: () => Promise<T | undefined>;
  set: (value: T | undefined) => Promise<void>;
}

/** A stored value. While the store refuses it, it is kept in memory, so a full disk doesn't end a session. */
function slot<T>(store: Store, key: string, schema: z.ZodMiniType<T>): Slot<T> {
  let unsaved: { value: T | undefined } | undefined;
  return {
    async get() {
      if (unsaved) return unsaved.value;
      const text = await store.get(key);
      if (!text) return undefined;
      try {
        return schema.parse(JSON.parse(text));
      } catch {
        return undefined;
      }
    },
    async set(value) {
      try {
        await (value === undefined ? store.remove(key) : store.set(key, JSON.stringify(value)));
        unsaved = undefined;
      } catch {
        unsaved = { value };
      }
    },
  };
}

const account = z.object({ status: z.enum(['signed-in', 'expired']), profile });
export type AccountState = z.infer<typeof account>;

const attempt = z.object({ state: z.string(), verifier: z.string(), note: z.optional(z.string()) });

export interface SessionStore {
  account: Slot<AccountState>;
  refreshToken: Slot<string>;
  /** The sign-in that the browser is away on. */
  attempt: Slot<z.infer<typeof attempt>>;
  /** Set from a sign-out until the next sign-in. It says whether the server has heard. */
  signedOut: Slot<'untold' | 'told'>;
}

export function sessionStore({ shared, personal, secrets }: SessionHost['storage']): SessionStore {
  return {
    account: slot(personal, 'session.account', account),
    refreshToken: slot(secrets, 'session.refresh-token', z.string()),
    attempt: slot(secrets, 'session.attempt', attempt),
    signedOut: slot(shared, 'session.signed-out', z.enum(['untold', 'told'])),
  };
}
