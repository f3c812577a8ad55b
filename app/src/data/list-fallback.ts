import { withdrawsCopy } from './cache';
import type { Query } from './use-query';

/** Fills a detail query from the cached list, so that an item opens at once and offline. The newer copy wins. */
export function applyListFallback<Item extends { id: string }>(
  detail: Query<Item>,
  list: Query<{ items: Item[] }>,
  id: string,
): Query<Item> {
  const listed = list.data?.items.find((item) => item.id === id);
  const isListNewer = (list.updatedAt ?? 0) > (detail.updatedAt ?? 0);
  return listed && isListNewer && !withdrawsCopy(detail.error)
    ? { ...detail, data: listed, updatedAt: list.updatedAt }
    : detail;
}
