import type { Endpoint, Input, Output } from '@campus/core/api/endpoint';
import type { Page } from '@campus/core/api/paging';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type * as z from 'zod/mini';
import { type Query, type QueryOptions, usePublic } from './use-query';
import { useRuntime } from './use-runtime';

type PagedEndpoint = Endpoint<'public', z.ZodMiniObject, z.ZodMiniType<Page<{ id: string }>>>;

export interface Pagination {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreError: Error | null;
  loadMore: () => void;
}

export interface Pages<Reply extends Page<unknown>> extends Pagination {
  firstPage: Query<Reply>;
  items: Reply['items'] | undefined;
}

/** A cursor-paged list. Only the first page is persisted, so the device's store stays bounded. */
export function usePages<E extends PagedEndpoint>(
  endpoint: E,
  input: Input<E>,
  options?: QueryOptions,
): Pages<Output<E>> {
  const { api } = useRuntime();
  const firstPage = usePublic(endpoint, input, options);
  const firstItems = firstPage.data?.items;
  const firstCursor = firstPage.data?.next ?? null;
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    // A refresh that moves `firstCursor` discards the later pages, which would no longer adjoin the first.
    queryKey: [endpoint.path, 'later-pages', input, firstCursor],
    queryFn: ({ pageParam }): Promise<Page<{ id: string }>> => api(endpoint, { ...input, after: pageParam }),
    initialPageParam: firstCursor,
    getNextPageParam: ({ next }) => next,
    // Idle until `loadMore` is called. From then on, a refresh also refetches the loaded pages.
    enabled: ({ state }) => state.data !== undefined,
    gcTime: 0,
  });
  const items = useMemo(() => {
    const loaded = firstItems?.concat(data?.pages.flatMap((page) => page.items) ?? []);
    return loaded && [...new Map(loaded.map((item) => [item.id, item])).values()];
  }, [firstItems, data]);
  const hasMore = data ? hasNextPage : firstCursor !== null;

  return {
    firstPage,
    items,
    hasMore,
    isLoadingMore: isFetching,
    loadMoreError: error,
    loadMore() {
      if (hasMore && !isFetching) void fetchNextPage();
    },
  };
}
