import { type RoleAccess, rolesAllow } from '@campus/core/access';
import type { SessionState } from '@campus/core/features/accounts/session';
import { useMemo, useSyncExternalStore } from 'react';
import { useRuntime } from '../data';

export function useSession(): SessionState & { can: (access: RoleAccess) => boolean } {
  const { session } = useRuntime();
  const state = useSyncExternalStore(session.subscribe, session.state);
  return useMemo(
    () => ({ ...state, can: (access) => !!state.profile && rolesAllow(state.profile.roles, access) }),
    [state],
  );
}
