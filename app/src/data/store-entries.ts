import type { ListableStore } from '../device/device';

/** The entries whose keys start with the prefix. What the store can't read comes back empty. */
export async function entriesUnder(store: ListableStore, prefix: string): Promise<[string, string][]> {
  const keys = await store.keys().catch(() => []);
  return Promise.all(
    keys
      .filter((key) => key.startsWith(prefix))
      .map(async (key) => [key, (await store.get(key).catch(() => null)) ?? '']),
  );
}
