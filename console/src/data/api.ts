import type { Client } from '@campus/core/api/client';
import { UnreachableError } from '@campus/core/api/errors';
import { getConfig } from '@campus/core/features/config/contract';
import { QueryClient } from '@tanstack/react-query';
import { session } from '../session/session';

export const api: Client = session.call;

export const queryClient = new QueryClient({
  defaultOptions: {
    // With no network, a call should fail and say so, not wait in silence.
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && error instanceof UnreachableError,
    },
    mutations: { networkMode: 'always' },
  },
});

// Nothing that one person was shown may be left for the next.
let userId: string | undefined;
session.subscribe(() => {
  if (userId === session.state().profile?.id) return;
  userId = session.state().profile?.id;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== getConfig.path });
});
