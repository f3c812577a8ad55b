import type { Endpoint, Input, Output } from '@campus/core/api/endpoint';
import { hasCode } from '@campus/core/api/errors';
import { DAY, type Instant } from '@campus/core/campus-time';
import type { Session } from '@campus/core/features/accounts/session';
import { type FetchQueryOptions, hashKey, type QueryClient } from '@tanstack/react-query';
import {
  experimental_createQueryPersister as createPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import type { Device, ListableStore } from '../device/device';
import { type Copy, fetchCopy } from './fetch-copy';
import { createIncrementalQueryStorage, createQueryStorage, type QueryStorage } from './query-storage';
import { entriesUnder } from './store-entries';

const lifetimes = { day: DAY, year: 365 * DAY, kept: Infinity };

export interface CacheSetup {
  device: Device;
  session: Session;
  client: QueryClient;
  store: ListableStore;
  /** Part of every key, so that one person never reads another's copies, even if erasing them failed. */
  owner: string;
  lifetimeOf: (endpoint: Endpoint) => keyof typeof lifetimes;
}

/** Replies in memory and on disk. Each is stored apart, so a start reads only what its screen shows. */
export interface Cache {
  optionsFor: <E extends Endpoint>(
    endpoint: E,
    input: Input<E>,
  ) => Pick<FetchQueryOptions<Copy<Output<E>>>, 'queryKey' | 'queryFn' | 'persister'>;
  hasExpired: (endpoint: Endpoint, copy: Copy, now: Instant) => boolean;
  renew: <E extends Endpoint>(endpoint: E, input: Input<E>) => Promise<Output<E>>;
  /** Erases expired copies from the disk. */
  sweep: () => Promise<void>;
  /** Forgets everything, and never writes again. */
  close: () => void;
}

/** These refusals are answers, so they replace the last copy. */
export const withdrawsCopy = (error: unknown): boolean =>
  hasCode(error, 'not_found') || hasCode(error, 'forbidden');

export function createCache(setup: CacheSetup): Cache {
  const { device, client, store, owner, lifetimeOf } = setup;
  let closed = false;

  // Personal replies are small, and `sweep` needs their exact age.
  const queries = owner === 'public' ? createIncrementalQueryStorage(store) : createQueryStorage(store);
  const storage: QueryStorage = {
    getItem: queries.getItem,
    setItem: async (key, query) => (closed ? undefined : queries.setItem(key, query).catch(console.warn)),
    removeItem: (key) => queries.removeItem(key).catch(console.warn),
  };
  const prefixOf = (lifetime: string): string => `reply.${owner}.${lifetime}`;

  const hasExpired: Cache['hasExpired'] = (endpoint, { fetchedAt }, now) =>
    now - fetchedAt >= lifetimes[lifetimeOf(endpoint)];

  /** Throws for a copy that has expired or that this version can't read, and the persister then erases it. */
  function validateStored(endpoint: Endpoint, stored: PersistedQuery): PersistedQuery {
    const copy = stored.state.data as Copy;
    if (!Number.isFinite(copy.fetchedAt)) throw new Error('fetchedAt is not a timestamp.');
    if (hasExpired(endpoint, copy, device.now())) throw new Error('The copy has expired.');
    // This build validated its own copies when it fetched them, and validation costs far more than parsing.
    if (copy.readBy !== device.buildId) copy.value = endpoint.output.parse(copy.value);
    return stored;
  }

  const persisterOf = (endpoint: Endpoint): ReturnType<typeof createPersister> =>
    createPersister({
      storage,
      prefix: prefixOf(lifetimeOf(endpoint)),
      maxAge: Infinity,
      refetchOnRestore: 'always',
      serialize: (query) => query,
      deserialize: (query) => validateStored(endpoint, query),
    });

  const optionsFor: Cache['optionsFor'] = (endpoint, input) => ({
    queryKey: [endpoint.path, owner, input],
    persister: persisterOf(endpoint).persisterFn,
    queryFn: ({ queryKey }) =>
      fetchCopy(setup, endpoint, input, client.getQueryData(queryKey)).catch(async (error: unknown) => {
        if (withdrawsCopy(error))
          await storage.removeItem(`${prefixOf(lifetimeOf(endpoint))}-${hashKey(queryKey)}`);
        throw error;
      }),
  });

  return {
    optionsFor,
    hasExpired,
    async renew(endpoint, input) {
      const options = optionsFor(endpoint, input);
      const { queryKey } = options;
      const persister = persisterOf(endpoint);
      // With no copy in memory, a fetch would settle for the one on disk.
      if (!client.getQueryData(queryKey)) {
        const stored = await persister.retrieveQuery<Copy>(hashKey(queryKey));
        client.setQueryData<Copy>(queryKey, (held) => held ?? stored);
      }
      const { value } = await client.fetchQuery({ ...options, staleTime: 0 });
      if (!closed) await persister.persistQueryByKey(queryKey, client);
      return value;
    },
    async sweep() {
      for (const lifetime of ['day', 'year'] as const) {
        const prefix = prefixOf(lifetime);
        const entries = (): Promise<[string, string][]> => entriesUnder(store, prefix);
        await createPersister({
          storage: { getItem: store.get, setItem: store.set, removeItem: storage.removeItem, entries },
          prefix,
          maxAge: lifetimes[lifetime],
        }).persisterGc();
      }
    },
    close() {
      closed = true;
      client.removeQueries({ predicate: ({ queryKey }) => queryKey[1] === owner });
    },
  };
}
