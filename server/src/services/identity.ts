import type { Role } from '@campus/core/access';
import { type Environment, readEnvironment, type Settings, SetupError } from '../settings';

/** A person as sign-on describes them. Issuer and subject key the account; e-mail never does. */
export interface Identity {
  issuer: string;
  subject: string;
  displayName: string;
  email: string | null;
  universityId: string | null;
  roles: Role[];
}

/** One trip to sign-on. It is kept in the database, so any instance can end it, and only once. */
export interface SignOnAttempt {
  /** Travels with the browser, and comes back with the answer. */
  state: string;
  /** Stays with us, and binds the answer to this attempt. */
  secret: string;
}

/** The university's single sign-on. */
export interface IdentityProvider {
  /** How long a sign-in lasts, which is also how long roles can outlive someone's leaving. */
  sessionDays: number;
  signInUrl: (attempt: SignOnAttempt, forceLogin: boolean) => Promise<string>;
  /** Verifies the fields that the browser brought back, and rejects unless they answer this attempt. */
  identify: (attempt: SignOnAttempt, answer: Record<string, string>) => Promise<Identity | 'cancelled'>;
  /** Our own SAML metadata. */
  metadata?: () => string;
  /** Describes the working connection, or rejects with a `SetupError` that says how to mend it. */
  check: () => Promise<string>;
}

/** Null where no sign-on is set. The provider is not contacted yet, so guests are served while it is down. */
export async function identityFromSettings(
  settings: Pick<Settings, 'PUBLIC_URL' | 'CAMPUS_DIR'>,
  environment: Environment,
): Promise<IdentityProvider | null> {
  const oidc = environment.OIDC_ISSUER || environment.OIDC_CLIENT_ID || environment.OIDC_CLIENT_SECRET;
  const saml = environment.SAML_METADATA || environment.SAML_KEY_FILE;
  if (oidc && saml) throw new SetupError('Both OIDC_ and SAML_ settings are present. Keep one kind.');
  if (saml) return (await import('./sign-on/saml-settings')).samlFromSettings(settings, environment);
  if (!oidc) return null;
  const { oidcProvider, oidcSettings } = await import('./sign-on/oidc');
  return oidcProvider(readEnvironment(oidcSettings, environment), settings.PUBLIC_URL);
}
