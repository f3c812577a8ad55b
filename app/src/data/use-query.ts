import type { RoleAccess } from '@campus/core/access';
import type { Endpoint, Input, Output } from '@campus/core/api/endpoint';
import { hasCode, UnreachableError } from '@campus/core/api/errors';
import type { Instant } from '@campus/core/campus-time';
import { keepPreviousData, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { withdrawsCopy } from './cache';
import { useVerdict } from './use-campus';
import { useObservable, useRuntime } from './use-runtime';

const OUTAGE_RETRY_INTERVAL_MS = 30_000;

/** A device that is offline is left out: it refetches when it reconnects. */
const isOutage = (error: unknown): boolean =>
  onlineManager.isOnline() && (error instanceof UnreachableError || hasCode(error, 'unavailable'));

export interface Query<T> {
  /** The last good copy. It outlasts a failed refresh. */
  data: T | undefined;
  /** Why the latest fetch failed. */
  error: Error | null;
  updatedAt: Instant | undefined;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface QueryOptions {
  enabled?: boolean;
  /** For search as you type: nothing is stored, and the previous result stays until the next comes. */
  transient?: boolean;
}

export function useCached<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  { enabled = true, transient }: QueryOptions = {},
): Query<Output<E>> {
  const { publicCache, personalCache, clock } = useRuntime();
  const personal = useObservable(personalCache);
  const cache = endpoint.access === 'public' ? publicCache : personal;
  const result = useQuery({
    ...cache.optionsFor(endpoint, input),
    enabled,
    refetchInterval: ({ state }) => isOutage(state.error) && OUTAGE_RETRY_INTERVAL_MS,
    ...(transient && { persister: undefined, gcTime: 0, placeholderData: keepPreviousData }),
  });
  const { data, error, refetch } = result;
  const expired = useSyncExternalStore(
    clock.subscribe,
    () => !!data && cache.hasExpired(endpoint, data, clock.get()),
  );
  useEffect(() => {
    if (expired && enabled) void refetch();
  }, [expired, enabled, refetch]);

  const copy = enabled && !expired && !withdrawsCopy(error) ? data : undefined;
  return {
    data: copy?.value,
    updatedAt: copy?.fetchedAt,
    error,
    refetch,
    // Read on demand, so that only callers who use it are drawn again when it changes.
    get isFetching() {
      return result.isFetching;
    },
  };
}

/** Stays idle while the endpoint's flag is off, or the person's roles don't reach it. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  { enabled = true, transient }: QueryOptions = {},
): Query<Output<E>> {
  const open = useVerdict()(endpoint) === 'open';
  return useCached(endpoint, input, { enabled: enabled && open, transient });
}

type UseEndpoint<Kind extends Endpoint> = <E extends Kind>(
  endpoint: E,
  input: Input<E>,
  options?: QueryOptions,
) => Query<Output<E>>;

export const usePublic: UseEndpoint<Endpoint<'public'>> = useEndpoint;
export const usePersonal: UseEndpoint<Endpoint<RoleAccess>> = useEndpoint;
