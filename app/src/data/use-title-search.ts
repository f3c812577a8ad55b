import type { Endpoint } from '@campus/core/api/endpoint';
import type { Page } from '@campus/core/api/paging';
import type { titleQuery } from '@campus/core/api/title-search';
import { createTextSearch } from '@campus/core/text-search';
import { useMemo } from 'react';
import type * as z from 'zod/mini';
import { type Query, usePublic } from './use-query';

/**
 * Searches `firstPage` on the device, and also calls `searchEndpoint` if the server holds further pages.
 * Returns undefined while there are no matches and a request is pending.
 */
export function useTitleSearch<Item extends { title: string }>(
  firstPage: Query<Page<NoInfer<Item>>>,
  searchEndpoint: Endpoint<'public', typeof titleQuery, z.ZodMiniType<{ items: Item[] }>>,
  query: string,
): Item[] | undefined {
  const hasMorePages = !!firstPage.data?.next;
  const remote = usePublic(searchEndpoint, { q: query }, { enabled: hasMorePages, transient: true });
  const candidates = remote.data?.items ?? firstPage.data?.items;
  const search = useMemo(() => createTextSearch(candidates ?? [], ({ title }) => [title]), [candidates]);
  const matches = useMemo(() => search(query), [search, query]);
  return matches.length === 0 && (firstPage.isFetching || remote.isFetching) ? undefined : matches;
}
