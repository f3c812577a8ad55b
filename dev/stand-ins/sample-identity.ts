import type { Identity } from '@campus/server/services/identity';
import { claimSettings, identityOf } from '@campus/server/services/sign-on/claims';
import type { SampleAccount } from '../sample-campus/accounts';
import { claimsOf, SAMPLE_DOMAIN, SIGN_ON_PATH } from './sign-on/claims';

/** The identity that the server derives for `account` when it signs in through the sample sign-on. */
export function createSampleIdentity(
  { PUBLIC_URL }: { PUBLIC_URL: string },
  account: SampleAccount,
): Identity {
  const mapping = claimSettings.parse({ SIGN_ON_DOMAINS: SAMPLE_DOMAIN });
  return identityOf(mapping, PUBLIC_URL + SIGN_ON_PATH, account.subject, claimsOf(account));
}
