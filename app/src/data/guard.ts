import { type Access, isEditorAccess, type Role, rolesAllow } from '@campus/core/access';
import type { Config } from '@campus/core/features/config/contract';
import type { Flag } from '@campus/core/flags';

/** What a screen, a card or an endpoint needs before it is shown or called. */
export interface Guard {
  access?: Access;
  flag?: Flag;
  /** One of the campus's own systems, which it may not have connected. */
  offer?: keyof Config['offers'];
}

/** `off`: the campus doesn't have it. `locked`: it needs a sign-in. `denied`: the account's roles don't reach it. */
export type Verdict = 'open' | 'off' | 'locked' | 'denied';

export function verdictOn(
  { access = 'public', flag, offer }: Guard,
  { flags, offers }: Pick<Config, 'flags' | 'offers'>,
  roles: readonly Role[] | undefined,
): Verdict {
  if ((flag && !flags[flag]) || (offer && !offers[offer])) return 'off';
  if (access === 'public') return 'open';
  if (!roles) return offers.signIn ? 'locked' : 'off';
  return !isEditorAccess(access) && rolesAllow(roles, access) ? 'open' : 'denied';
}
