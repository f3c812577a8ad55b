import { randomUUID } from 'node:crypto';
import { isoInstant, MINUTE } from '@campus/core/campus-time';
import escapeHtml from 'escape-html';
import samlify from 'samlify';
import { generate } from 'selfsigned';
import { claimsOf, type Person, SAMPLE_DOMAIN } from './claims';

const { Constants, IdentityProvider, SamlLib, ServiceProvider } = samlify;
const { binding } = Constants.namespace;

// Its requests come only from our own server, so they are not checked against the XML schema.
samlify.setSchemaValidator({ validate: () => Promise.resolve('skipped') });

export interface KeyPair {
  privateKey: string;
  certificate: string;
}

export async function makeKeyPair(): Promise<KeyPair> {
  const made = await generate([{ name: 'commonName', value: SAMPLE_DOMAIN }], { algorithm: 'sha256' });
  return { privateKey: made.private, certificate: made.cert };
}

type Attributes = Record<string, string | string[] | undefined>;

export function shibbolethAttributes(person: Person): Attributes {
  const claims = claimsOf(person);
  return {
    'urn:oasis:names:tc:SAML:attribute:subject-id': `${person.subject}@${SAMPLE_DOMAIN}`,
    'urn:oid:2.16.840.1.113730.3.1.241': claims.displayName,
    'urn:oid:0.9.2342.19200300.100.1.3': claims.mail,
    'urn:oid:1.3.6.1.4.1.5923.1.1.1.13': claims.eduPersonUniqueId,
    'urn:oid:1.3.6.1.4.1.5923.1.1.1.1': claims.eduPersonAffiliation,
  };
}

function attributeStatement(attributes: Attributes): string {
  const elements = Object.entries(attributes).map(([name, values = []]) => {
    const items = [values]
      .flat()
      .map((value) => `<saml:AttributeValue>${escapeHtml(value)}</saml:AttributeValue>`);
    return `<saml:Attribute Name="${name}">${items.join('')}</saml:Attribute>`;
  });
  return `<saml:AttributeStatement>${elements.join('')}</saml:AttributeStatement>`;
}

export interface SamlAnswer {
  /** The query that the browser brought. */
  request: Record<string, string>;
  serviceMetadata: string;
  attributes: Attributes;
  /** The default is Shibboleth's way: a signed response around an encrypted assertion. */
  signs?: 'response' | 'assertion' | 'both';
  encrypts?: boolean;
  cipher?: 'AES_128_GCM' | 'AES_256';
  /** Values for samlify's template, in place of the right ones. */
  tags?: Record<string, string | undefined>;
}

export interface SamlProvider {
  metadata: string;
  /** The response, in base64. */
  answer: (answer: SamlAnswer) => Promise<string>;
}

export function createSamlProvider(url: string, { privateKey, certificate }: KeyPair): SamlProvider {
  const buildProvider = (encryption: object = {}): samlify.IdentityProviderInstance =>
    IdentityProvider({
      entityID: url,
      privateKey,
      signingCert: certificate,
      ...encryption,
      singleSignOnService: [{ Binding: binding.redirect, Location: `${url}/accounts` }],
      singleLogoutService: [{ Binding: binding.redirect, Location: `${url}/accounts` }],
    });

  return {
    metadata: buildProvider().getMetadata(),
    async answer({
      request,
      serviceMetadata,
      attributes,
      signs = 'response',
      encrypts = true,
      cipher = 'AES_128_GCM',
      tags,
    }) {
      // samlify signs what the service's metadata asks for, where real providers follow their own settings.
      const metadata = serviceMetadata
        .replace(/ (AuthnRequestsSigned|WantAssertionsSigned)="\w+"/g, '')
        .replace('<SPSSODescriptor', `$& WantAssertionsSigned="${signs !== 'response'}"`);
      const service = ServiceProvider({ metadata, wantMessageSigned: signs !== 'assertion' });
      const idp = buildProvider({
        isAssertionEncrypted: encrypts,
        dataEncryptionAlgorithm: Constants.algorithms.encryption.data[cipher],
      });
      const { extract } = await idp.parseLoginRequest(service, 'redirect', { query: request });
      const recipient = String(service.entityMeta.getAssertionConsumerService('post'));
      const [id, now, soon] = [
        `_${randomUUID()}`,
        isoInstant(Date.now()),
        isoInstant(Date.now() + 5 * MINUTE),
      ];
      const values = {
        ID: id,
        AssertionID: `_${randomUUID()}`,
        InResponseTo: String(extract.request?.id),
        Issuer: url,
        Audience: service.entityMeta.getEntityID(),
        Destination: recipient,
        SubjectRecipient: recipient,
        IssueInstant: now,
        ConditionsNotBefore: now,
        ConditionsNotOnOrAfter: soon,
        SubjectConfirmationDataNotOnOrAfter: soon,
        StatusCode: Constants.StatusCode.Success,
        NameIDFormat: Constants.namespace.format.transient,
        NameID: randomUUID(),
        AuthnStatement: '',
        ...tags,
      };
      const { context } = await idp.createLoginResponse(
        service,
        { extract },
        'post',
        {},
        {
          encryptThenSign: true,
          customTagReplacement: (template) => ({
            id,
            context: SamlLib.replaceTagsByValue(template, values).replace('{AttributeStatement}', () =>
              attributeStatement(attributes),
            ),
          }),
        },
      );
      return context;
    },
  };
}
