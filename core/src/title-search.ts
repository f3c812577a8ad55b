import * as z from 'zod/mini';
import { requiredText } from './api/schemas';
import { searchText } from './search-text';

export const MAX_TITLE_MATCHES = 30;

export const titleQuery = z.object({ q: requiredText(100) });

/** Keeps the items whose title has a word starting with each word of `query`, ignoring case and accents. */
export function filterByTitle<Item extends { title: string }>(items: readonly Item[], query: string): Item[] {
  const prefixes = searchText(query).split(' ').filter(Boolean);
  if (prefixes.length === 0) return [];
  return items.filter((item) => {
    const title = ` ${searchText(item.title)}`;
    return prefixes.every((prefix) => title.includes(` ${prefix}`));
  });
}
