import type * as z from 'zod/mini';
import type { DeviceStorage, Unsubscribe } from '../device/device';
import { observable } from './observable';
import { entriesUnder } from './store-entries';

const PREFIX = 'preference.';

/** A small value that the device remembers. */
export interface Preference<T> {
  key: string;
  schema: z.ZodMiniType<T>;
  fallback: T;
  /** A personal one is forgotten whenever someone signs out, or another person signs in. */
  scope: 'shared' | 'personal';
}

/* @__NO_SIDE_EFFECTS__ */
export function preference<T>(
  name: string,
  schema: z.ZodMiniType<T>,
  fallback: NoInfer<T>,
  scope: Preference<T>['scope'] = 'shared',
): Preference<T> {
  return { key: PREFIX + name, schema, fallback, scope };
}

export interface Preferences {
  get: <T>(preference: Preference<T>) => T;
  /** Takes effect at once. If the store refuses it, it lasts until the app closes. */
  set: <T>(preference: Preference<T>, value: NoInfer<T>) => Promise<void>;
  subscribe: (listener: () => void) => Unsubscribe;
  forgetPersonal: () => void;
}

function parse<T>({ schema, fallback }: Preference<T>, text: string | undefined): T {
  if (!text) return fallback;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return fallback;
  }
}

export async function loadPreferences(storage: DeviceStorage): Promise<Preferences> {
  const [shared, personal] = await Promise.all([
    entriesUnder(storage.shared, PREFIX),
    entriesUnder(storage.personal, PREFIX),
  ]);
  // Stored text stays as it is until a caller brings the schema to read it by.
  const entries: Record<'shared' | 'personal', Map<string, string | { value: unknown }>> = {
    shared: new Map(shared),
    personal: new Map(personal),
  };
  const changes = observable<void>(undefined);
  // A tab with a stale value would overwrite the other tab's change at its next write.
  storage.otherTabs?.subscribe(({ scope, key, text }) => {
    entries[scope].set(key, text);
    changes.set();
  });

  return {
    subscribe: changes.subscribe,
    get<T>(preference: Preference<T>) {
      const entry = entries[preference.scope].get(preference.key);
      if (typeof entry === 'object') return entry.value as T;
      const value = parse(preference, entry);
      entries[preference.scope].set(preference.key, { value });
      return value;
    },
    set({ key, scope }, value) {
      entries[scope].set(key, { value });
      changes.set();
      const text = JSON.stringify(value) ?? '';
      storage.otherTabs?.send({ scope, key, text });
      return storage[scope].set(key, text).catch(console.warn);
    },
    forgetPersonal() {
      entries.personal.clear();
      changes.set();
    },
  };
}
