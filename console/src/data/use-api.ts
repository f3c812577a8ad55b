import type { Endpoint, Input, Output } from '@campus/core/api/endpoint';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useToast } from '../ui/use-toast';
import { api, queryClient } from './api';

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: Omit<UseQueryOptions<Output<E>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Output<E>> {
  return useQuery({ ...options, queryKey: [endpoint.path, input], queryFn: () => api(endpoint, input) });
}

/** A reply that the shell waits for before it shows any page. */
export function useLoaded<E extends Endpoint>(endpoint: E): Output<E> {
  const { data } = useApiQuery(endpoint, {} as Input<E>, { staleTime: Infinity });
  if (!data) throw new Error(`${endpoint.path} has not been loaded.`);
  return data;
}

/** A change. A failure is shown, and whatever is on the page is then read again. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { done }: { done?: string | ((output: Output<E>, input: Input<E>) => string) } = {},
): UseMutationResult<Output<E>, Error, Input<E>> {
  const toast = useToast();
  return useMutation({
    mutationFn: (input) => api(endpoint, input),
    onSuccess: (output, input) => done && toast(typeof done === 'string' ? done : done(output, input)),
    onError: (error) => toast(error),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
