import { type Persona, personas } from '@campus/core/access';
import type { SignInResult } from '@campus/core/features/accounts/session';
import { getPersonaAfterSignIn } from '@campus/core/features/welcome/persona';
import { useCallback, useEffect } from 'react';
import { type Runtime, useRuntime } from '../data';
import { type Router, useRouter } from '../shell/router';
import { toast } from '../ui';
import { pickedPersona } from './persona';

const complaints = {
  failed: 'Sign-in failed',
  unreachable: "Can't reach the server, so you aren't signed in.",
};

/** A sign-in's note, which outlasts the page: the screen that it began on, then any persona that was picked. */
const noteOf = (path: string, persona?: Persona): string => `${path} ${persona ?? ''}`;

async function signIn(runtime: Runtime, router: Router, persona?: Persona): Promise<void> {
  conclude(runtime, router, await runtime.session.signIn(noteOf(router.currentPath(), persona)));
}

function conclude(runtime: Runtime, router: Router, { outcome, note = '/' }: SignInResult): void {
  const { preferences, session } = runtime;
  const [startedOn = '/', picked] = note.split(' ');
  const persona = personas.find((name) => name === picked);
  const entersApp = outcome === 'signed-in' || (outcome === 'unreachable' && !!persona);

  if (entersApp) {
    const roles = session.state().profile?.roles ?? [];
    void preferences.set(
      pickedPersona,
      persona ?? getPersonaAfterSignIn(preferences.get(pickedPersona), roles),
    );
  }
  if (outcome === 'signed-in')
    void runtime.client.refetchQueries({ type: 'active', predicate: ({ state }) => !!state.error });
  router.openPath(entersApp && persona ? '/' : startedOn);
  if (outcome === 'failed' || outcome === 'unreachable') {
    toast.error(complaints[outcome], { label: 'Retry', onPress: () => signIn(runtime, router, persona) });
  }
}

/** Signs in and comes back to this screen or, given the persona that was picked, goes on to Home. */
export function useSignIn(): (persona?: Persona) => Promise<void> {
  const runtime = useRuntime();
  const router = useRouter();
  return useCallback((persona) => signIn(runtime, router, persona), [runtime, router]);
}

// Android remounts the app on the same runtime when it recreates the activity, as after a text size change.
const handledResults = new WeakSet<SignInResult>();

/** A browser leaves the page to sign in, and a phone may close the app meanwhile. This takes up the result. */
export function useLaunchSignIn(): void {
  const runtime = useRuntime();
  const router = useRouter();
  useEffect(() => {
    const result = runtime.launchSignIn;
    if (!result || handledResults.has(result)) return;
    handledResults.add(result);
    conclude(runtime, router, result);
  }, [runtime, router]);
}
