import { type Persona, personas } from '@campus/core/access';
import { isForPersona } from '@campus/core/audience';
import { personaInForce } from '@campus/core/features/welcome/persona';
import { useMemo } from 'react';
import * as z from 'zod/mini';
import { preference, useCampus, usePreference } from '../data';
import { useSession } from './use-session';

export const pickedPersona = preference('persona', z.nullable(z.enum(personas)), null);

export function usePersona(): Persona {
  const [picked] = usePreference(pickedPersona);
  return personaInForce(picked, useSession().profile?.roles, useCampus());
}

/** True until someone picks a persona or signs in. */
export function useIsFirstLaunch(): boolean {
  const [picked] = usePreference(pickedPersona);
  return !useSession().profile && !picked;
}

/** The items that are meant for everyone, or for the persona in force. */
export function useForPersona<T extends { audiences: readonly Persona[] }>(
  items: readonly T[] | undefined,
): T[] {
  const persona = usePersona();
  return useMemo(() => items?.filter((item) => isForPersona(item, persona)) ?? [], [items, persona]);
}
