import type { PersistedQuery } from '@tanstack/react-query-persist-client';
import type { Store } from '../device/device';
import type { Copy } from './fetch-copy';

export interface QueryStorage {
  getItem: (key: string) => Promise<PersistedQuery | null>;
  setItem: (key: string, query: PersistedQuery) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

type Revalidation = Pick<Copy, 'etag' | 'fetchedAt'>;

const getCopy = (query: PersistedQuery): Copy => query.state.data as Copy;
const getRevalidationKey = (key: string): string => `revalidation.${key}`;

/** Stores each query as one JSON entry. */
export function createQueryStorage(store: Store): QueryStorage {
  return {
    getItem: async (key) => JSON.parse((await store.get(key)) ?? 'null') as PersistedQuery | null,
    setItem: (key, query) => store.set(key, JSON.stringify(query)),
    removeItem: (key) => store.remove(key),
  };
}

/**
 * Like `createQueryStorage`, but a 304 response writes only its time, in a second entry.
 * Otherwise each launch and refresh would serialize and rewrite every reply, over 1 MB on a large campus.
 */
export function createIncrementalQueryStorage(store: Store): QueryStorage {
  const queries = createQueryStorage(store);
  const storedCopies = new Map<string, Copy>();

  return {
    async getItem(key) {
      const [query, json] = await Promise.all([queries.getItem(key), store.get(getRevalidationKey(key))]);
      if (!query) return null;
      const copy = getCopy(query);
      const revalidation = JSON.parse(json ?? 'null') as Revalidation | null;
      if (revalidation && revalidation.etag === copy.etag)
        copy.fetchedAt = Math.max(copy.fetchedAt, revalidation.fetchedAt);
      storedCopies.set(key, copy);
      return query;
    },
    async setItem(key, query) {
      const { etag, fetchedAt, readBy } = getCopy(query);
      const stored = storedCopies.get(key);
      if (etag && etag === stored?.etag && readBy === stored.readBy)
        return store.set(getRevalidationKey(key), JSON.stringify({ etag, fetchedAt }));
      await queries.setItem(key, query);
      storedCopies.set(key, getCopy(query));
    },
    async removeItem(key) {
      storedCopies.delete(key);
      await Promise.all([queries.removeItem(key), store.remove(getRevalidationKey(key))]);
    },
  };
}
