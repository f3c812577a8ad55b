import { answerOidc } from '@campus/core/features/accounts/sign-on-contract';
import * as openid from 'openid-client';
import * as z from 'zod/mini';
import { secureUrl, SetupError } from '../../settings';
import type { IdentityProvider } from '../identity';
import { claimSettings, claimValues, identityOf } from './claims';
import { providerDetails, reasonOf, saysCancelled, SIGN_ON_TIMEOUT_MS } from './provider-details';

export const oidcSettings = z.extend(claimSettings, {
  OIDC_ISSUER: secureUrl,
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string(),
  OIDC_CLIENT_AUTH: z._default(z.enum(['basic', 'post']), 'basic'),
  OIDC_SCOPES: z._default(z.string(), 'openid profile email'),
});
type OidcSettings = z.infer<typeof oidcSettings>;

function discover(settings: OidcSettings): Promise<openid.Configuration> {
  const issuer = new URL(settings.OIDC_ISSUER);
  const authenticate =
    settings.OIDC_CLIENT_AUTH === 'post' ? openid.ClientSecretPost : openid.ClientSecretBasic;
  return openid
    .discovery(issuer, settings.OIDC_CLIENT_ID, undefined, authenticate(settings.OIDC_CLIENT_SECRET), {
      timeout: SIGN_ON_TIMEOUT_MS / 1000,
      // The settings allow plain HTTP on localhost alone.
      execute: issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
    })
    .catch((error: Error) => {
      throw new SetupError(
        `Can't read the OpenID configuration of ${settings.OIDC_ISSUER}: ${reasonOf(error)}. OIDC_ISSUER must be the provider's "issuer", exactly.`,
      );
    });
}

function isClientRejection(error: unknown): boolean {
  if (error instanceof openid.WWWAuthenticateChallengeError) return true;
  return (
    error instanceof openid.ResponseBodyError &&
    ['invalid_client', 'unauthorized_client'].includes(error.error)
  );
}

/** Redeems a code that was never issued. A provider that accepts the client answers `invalid_grant`. */
async function checkClientCredentials(provider: openid.Configuration, redirectUri: string): Promise<void> {
  try {
    await openid.genericGrantRequest(provider, 'authorization_code', {
      code: 'campus-doctor',
      code_verifier: openid.randomPKCECodeVerifier(),
      redirect_uri: redirectUri,
    });
  } catch (error) {
    if (isClientRejection(error))
      throw new SetupError(
        'The provider rejected the client. Compare OIDC_CLIENT_ID, OIDC_CLIENT_SECRET and OIDC_CLIENT_AUTH with its registration.',
      );
    if (!(error instanceof openid.ResponseBodyError)) throw error;
  }
}

export function oidcProvider(settings: OidcSettings, publicUrl: string): IdentityProvider {
  const redirectUri = publicUrl + answerOidc.path;
  const configuration = providerDetails(() => discover(settings));

  return {
    sessionDays: settings.SIGN_ON_DAYS,
    async signInUrl({ state, secret }, forceLogin) {
      const challenge = await openid.calculatePKCECodeChallenge(secret);
      return openid.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        scope: settings.OIDC_SCOPES,
        state,
        nonce: challenge,
        code_challenge: challenge,
        code_challenge_method: 'S256',
        ...(forceLogin && { prompt: 'login' }),
      }).href;
    },
    async identify({ state, secret }, answer) {
      if (answer.error) {
        const explanation = [answer.error, answer.error_subcode, answer.error_description].join(' ');
        if (saysCancelled(explanation)) return 'cancelled';
        throw new Error(`Sign-on answered ${answer.error}.`);
      }
      const provider = await configuration();
      const tokens = await openid.authorizationCodeGrant(
        provider,
        new URL(`${redirectUri}?${new URLSearchParams(answer).toString()}`),
        {
          expectedState: state,
          expectedNonce: await openid.calculatePKCECodeChallenge(secret),
          pkceCodeVerifier: secret,
        },
      );
      const claims = tokens.claims();
      const [subject] = claimValues(claims ?? {}, [settings.SIGN_ON_SUBJECT_CLAIM ?? 'sub']);
      if (!claims || !subject)
        throw new Error('The ID token lacks the claim that SIGN_ON_SUBJECT_CLAIM names.');

      const identity = identityOf(settings, claims.iss, subject, claims);
      const complete = identity.universityId && identity.roles.length > 0;
      if (complete || !provider.serverMetadata().userinfo_endpoint) return identity;
      // Shibboleth releases claims here, and not in the ID token.
      const more = await openid.fetchUserInfo(provider, tokens.access_token, claims.sub);
      return identityOf(settings, claims.iss, subject, { ...more, ...claims });
    },
    async check() {
      const provider = await discover(settings);
      await checkClientCredentials(provider, redirectUri);
      const { issuer } = provider.serverMetadata();
      return `OpenID Connect at ${issuer}, which must allow the redirect address ${redirectUri}`;
    },
  };
}
