import type { ListableStore } from '../device/device';

async function listKeys(store: ListableStore): Promise<string[]> {
  try {
    return await store.keys();
  } catch {
    return [];
  }
}

/** The entries whose keys start with the prefix. What the store can't read comes back empty. */
export async function entriesUnder(store: ListableStore, prefix: string): Promise<[string, string][]> {
  const keys = await listKeys(store);
  return Promise.all(
    keys
      .filter((key) => key.startsWith(prefix))
      .map(async (key) => [key, (await store.get(key).catch(() => null)) ?? '']),
  );
}
