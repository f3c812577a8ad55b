import type { Endpoint, Input, Output } from '@campus/core/api/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { toast } from '../ui';
import { useRuntime } from './use-runtime';

interface SendOptions {
  /** What the call changes. They are fetched again before `send` resolves. */
  refreshes?: readonly Endpoint[];
  /** The caller shows `error` itself, so there is no toast. */
  quiet?: boolean;
}

export interface Sender<E extends Endpoint> {
  /** Resolves with undefined if the call fails. */
  send: (input: Input<E>) => Promise<Output<E> | undefined>;
  busy: boolean;
  error: Error | null;
}

export function useSend<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], quiet }: SendOptions = {},
): Sender<E> {
  const { api, invalidate } = useRuntime();
  const { mutateAsync, isPending, error } = useMutation({
    // Nothing is queued: with no network a call fails at once.
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (input: Input<E>) => api(endpoint, input),
    onSuccess: () => invalidate(refreshes),
    onError: ({ message }) => quiet || toast.error(message),
  });
  const send = useCallback((input: Input<E>) => mutateAsync(input).catch(() => undefined), [mutateAsync]);
  return { send, busy: isPending, error };
}
