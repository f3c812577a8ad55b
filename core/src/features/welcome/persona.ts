import { type Persona, type Role, roles } from '../../access';
import type { Config } from '../config/contract';

const personaOfRoles = (held: readonly Role[]): Persona =>
  roles.find((role) => held.includes(role)) ?? 'guest';

/** For a sign-in that didn't start at the picker. An earlier pick stays if it is one of `accountRoles`. */
export function getPersonaAfterSignIn(picked: Persona | null, accountRoles: readonly Role[]): Persona {
  return accountRoles.find((role) => role === picked) ?? personaOfRoles(accountRoles);
}

export const leadsToSignIn = (persona: Persona): boolean => persona === 'student' || persona === 'staff';

/** A pick that can't apply for now reads as a guest's. It is kept, so it applies again when it can. */
export function personaInForce(
  picked: Persona | null,
  held: readonly Role[] | undefined,
  { flags, offers }: Pick<Config, 'flags' | 'offers'>,
): Persona {
  const persona = picked ?? personaOfRoles(held ?? []);
  if (persona === 'alumni' && !flags.alumniPersona) return 'guest';
  return leadsToSignIn(persona) && offers.signIn && !held ? 'guest' : persona;
}
