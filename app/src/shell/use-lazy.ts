import { useQuery } from '@tanstack/react-query';
import type { Query } from '../data';
import { UnreachableError } from '@campus/core/api/errors';
import type { Lazy } from './feature';
import { useHost } from './host';

/** Fetches code once for each name. Suspense would do too, but it holds a fallback on show for 300 ms. */
export function useLazy<T>(name: string, { load, loaded }: Lazy<T>): Query<{ loaded: T }> {
  const { reload } = useHost();
  const { data, error, isFetching, refetch } = useQuery<{ loaded: T }>({
    queryKey: ['code', name],
    queryFn: async () => ({ loaded: await load() }),
    initialData: loaded === undefined ? undefined : { loaded },
    staleTime: (query) => (query.state.data ? 'static' : 0),
    structuralSharing: false,
  });
  return {
    data,
    error: error && new UnreachableError(error),
    isFetching,
    updatedAt: undefined,
    refetch: reload ? () => Promise.resolve(reload()) : refetch,
  };
}
