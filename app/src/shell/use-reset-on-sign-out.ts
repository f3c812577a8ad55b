import { useEffect } from 'react';
import { useRuntime } from '../data';
import { useRouter } from './router';
import { tabs } from './tabs';

/** Drops every tab's stack when a user leaves, so that the next one can't go back through their screens. */
export function useResetOnSignOut(): void {
  const { session } = useRuntime();
  const { container } = useRouter();
  useEffect(() => {
    let previousUserId = session.state().profile?.id;
    return session.subscribe(() => {
      const userId = session.state().profile?.id;
      if (previousUserId && userId !== previousUserId)
        container.resetRoot({ routes: [{ name: tabs[0].stack }] });
      previousUserId = userId;
    });
  }, [session, container]);
}
