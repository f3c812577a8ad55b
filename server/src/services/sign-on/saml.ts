import { answerSaml, getSamlMetadata } from '@campus/core/features/accounts/sign-on-contract';
import {
  generateServiceProviderMetadata,
  type Profile,
  SAML,
  type SamlConfig,
  SamlStatusError,
  ValidateInResponseTo,
} from '@node-saml/node-saml';
import { SetupError } from '../../settings';
import type { IdentityProvider, SignOnAttempt } from '../identity';
import { type Claims, type ClaimSettings, claimValues, identityOf } from './claims';
import { providerDetails, saysCancelled } from './provider-details';
import { checkEncryptedTagCount, checkTagCount } from './saml-limits';
import { elementsNamed, parseXml, readSamlMetadata } from './saml-metadata';

export interface SamlSetup {
  /** The address or file of the provider's metadata. */
  metadata: string;
  /** In PEM. The provider encrypts assertions for these, and they sign our requests. */
  keys: { privateKey: string; certificate: string } | undefined;
}

const LASTING_IDS = ['subject-id', 'pairwise-id', 'oid', 'eduPersonUniqueId'];
const requestIdOf = ({ secret }: SignOnAttempt): string => `_${secret}`;

function subjectOf(
  { SIGN_ON_SUBJECT_CLAIM: named }: ClaimSettings,
  profile: Profile,
  claims: Claims,
): string {
  const persistent = profile.nameIDFormat?.endsWith(':persistent') ? ['NameID'] : [];
  const names = named ? [named] : [...LASTING_IDS, ...persistent];
  const [subject] = claimValues({ ...claims, NameID: profile.nameID }, names);
  if (!subject) throw new Error(`The assertion has no lasting id. Release one of: ${names.join(', ')}.`);
  return subject;
}

/** The library only warns of a wrong recipient, and lets an assertion name no request. */
function confirms(profile: Profile, recipient: string, requestId: string): boolean {
  return elementsNamed(parseXml(profile.getAssertionXml?.() ?? ''), 'SubjectConfirmationData').some(
    (data) => data.getAttribute('Recipient') === recipient && data.getAttribute('InResponseTo') === requestId,
  );
}

export function samlProvider(
  settings: ClaimSettings,
  { metadata, keys }: SamlSetup,
  publicUrl: string,
): IdentityProvider {
  const provider = providerDetails(() => readSamlMetadata(metadata));
  const ourselves = {
    issuer: publicUrl + getSamlMetadata.path,
    callbackUrl: publicUrl + answerSaml.path,
    identifierFormat: null,
    privateKey: keys?.privateKey,
    decryptionPvk: keys?.privateKey,
    signatureAlgorithm: 'sha256',
    digestAlgorithm: 'sha256',
  } as const;

  async function exchange(attempt: SignOnAttempt, options: Partial<SamlConfig>): Promise<SAML> {
    const { entityId, signInUrl, certificates } = await provider();
    return new SAML({
      ...ourselves,
      idpIssuer: entityId,
      entryPoint: signInUrl,
      idpCert: certificates.map(String),
      acceptedClockSkewMs: 60_000,
      disableRequestedAuthnContext: true,
      generateUniqueId: () => requestIdOf(attempt),
      validateInResponseTo: ValidateInResponseTo.always,
      // An assertion must name its attempt, which the database lets end once, so none can be replayed.
      rejectReplayedAssertions: false,
      ...options,
    });
  }

  async function verify(attempt: SignOnAttempt, SAMLResponse: string): Promise<Profile> {
    const xml = Buffer.from(SAMLResponse, 'base64').toString();
    checkTagCount(xml);
    const response = parseXml(xml).documentElement;
    if (
      !response ||
      (response.getAttribute('Destination') ?? ourselves.callbackUrl) !== ourselves.callbackUrl
    )
      throw new Error('The response is addressed to another service.');
    // Shibboleth signs the response and Entra ID the assertion. One of the two must be signed.
    const signed = elementsNamed(response, 'Signature').some(({ parentNode }) => parentNode === response);
    if (!signed && keys) await checkEncryptedTagCount(response, keys.privateKey);
    const saml = await exchange(attempt, { wantAuthnResponseSigned: signed, wantAssertionsSigned: !signed });
    await saml.cacheProvider.saveAsync(requestIdOf(attempt), new Date().toISOString());

    const { profile } = await saml.validatePostResponseAsync({ SAMLResponse });
    if (!profile || !confirms(profile, ourselves.callbackUrl, requestIdOf(attempt)))
      throw new Error('The assertion answers another request or another service.');
    return profile;
  }

  return {
    sessionDays: settings.SIGN_ON_DAYS,
    signInUrl: async (attempt, forceAuthn) =>
      (await exchange(attempt, { forceAuthn })).getAuthorizeUrlAsync(attempt.state, {}),
    async identify(attempt, { SAMLResponse = '' }) {
      try {
        const profile = await verify(attempt, SAMLResponse);
        const claims = (profile.attributes ?? {}) as Claims;
        return identityOf(settings, profile.issuer, subjectOf(settings, profile, claims), claims);
      } catch (error) {
        if (error instanceof SamlStatusError && saysCancelled(error.xmlStatus)) return 'cancelled';
        throw error;
      }
    },
    metadata: () =>
      generateServiceProviderMetadata({
        ...ourselves,
        wantAssertionsSigned: false,
        decryptionCert: keys?.certificate,
        publicCerts: keys?.certificate,
      }),
    async check() {
      const { entityId, certificates } = await readSamlMetadata(metadata);
      if (certificates.every(({ validTo }) => new Date(validTo) < new Date()))
        throw new SetupError(`The signing certificates of ${entityId} have expired. Renew SAML_METADATA.`);
      return `SAML at ${entityId}, which must be given our metadata at ${ourselves.issuer}`;
    },
  };
}
