import type { SampleAccount } from '../../sample-campus/accounts';

export const SAMPLE_DOMAIN = 'wrenfield.example';
export const SIGN_ON_PATH = '/sign-on';

export type Person = Omit<SampleAccount, 'label'>;

/** What the sample sign-on says about a person, in either protocol. */
export function claimsOf(account: Person): Record<string, string | string[]> {
  return {
    displayName: account.name,
    mail: account.email,
    eduPersonUniqueId: `${account.universityId}@${SAMPLE_DOMAIN}`,
    eduPersonAffiliation: account.affiliations,
  };
}
