import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inflateRawSync } from 'node:zlib';
import { HOUR, isoInstant } from '@campus/core/campus-time';
import { redeemSignInCode } from '@campus/core/features/accounts/sign-in-contract';
import { getSamlMetadata } from '@campus/core/features/accounts/sign-on-contract';
import { identityFromSettings } from '@campus/server/services/identity';
import { parseSamlMetadata } from '@campus/server/services/sign-on/saml-metadata';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sampleAccounts } from '../../../dev/sample-campus/accounts';
import {
  createSamlProvider,
  makeKeyPair,
  type SamlAnswer,
  shibbolethAttributes,
} from '../../../dev/stand-ins/sign-on/saml-provider';
import { startCampus, type TestCampus } from '../../support/campus';
import { newSignIn, queryOf } from '../../support/sign-on-visit';

// Nothing is requested from these addresses: the tests inject each message directly.
const PUBLIC_URL = 'https://app.wrenfield.example';
const PROVIDER_URL = 'https://idp.wrenfield.example';
const [providerKeys, serviceKeys] = await Promise.all([makeKeyPair(), makeKeyPair()]);
const provider = createSamlProvider(PROVIDER_URL, providerKeys);
let campusDirectory: string;
let firstInstance: TestCampus;
let secondInstance: TestCampus;

const createIdentityProvider = (environment: object = {}) =>
  identityFromSettings(
    { PUBLIC_URL, CAMPUS_DIR: campusDirectory },
    {
      SAML_METADATA: 'idp.xml',
      SAML_KEY_FILE: 'saml.pem',
      SIGN_ON_DOMAINS: 'wrenfield.example',
      SIGN_ON_ID_CLAIM: 'eduPersonUniqueId, employeeid',
      ...environment,
    },
  );

beforeAll(async () => {
  campusDirectory = await mkdtemp(join(tmpdir(), 'saml-'));
  // Entra ID's metadata file starts with a byte-order mark.
  await writeFile(join(campusDirectory, 'idp.xml'), `\uFEFF<?xml version="1.0"?>\r\n${provider.metadata}`);
  await writeFile(join(campusDirectory, 'saml.pem'), `${serviceKeys.privateKey}\n${serviceKeys.certificate}`);
  firstInstance = await startCampus({
    env: { PUBLIC_URL },
    services: { identity: await createIdentityProvider() },
  });
  const { DATABASE_URL } = firstInstance.context.settings;
  secondInstance = await startCampus({
    env: { PUBLIC_URL, DATABASE_URL },
    services: { identity: await createIdentityProvider() },
  });
});
afterAll(() =>
  Promise.all([firstInstance.close(), secondInstance.close(), rm(campusDirectory, { recursive: true })]),
);

/** Starts on one instance. `postResponse` posts to the other, and returns the profile or the error code. */
async function beginSignIn(answer: Partial<SamlAnswer> = {}, signer = provider) {
  const { path, verifier } = newSignIn(`${PUBLIC_URL}/app/`);
  const request = queryOf((await firstInstance.http.inject(path)).headers.location);
  const response = await signer.answer({
    request,
    serviceMetadata: String(await firstInstance.guest(getSamlMetadata, {})),
    attributes: shibbolethAttributes(sampleAccounts.student),
    ...answer,
  });
  const xml = Buffer.from(response, 'base64').toString();
  async function postResponse(responseXml = xml, instance = secondInstance) {
    const payload = {
      RelayState: request.RelayState,
      SAMLResponse: Buffer.from(responseXml).toString('base64'),
    };
    const reply = await instance.http.inject({ method: 'POST', url: '/auth/saml/callback', payload });
    const { code, error } = queryOf(reply.headers.location);
    return code ? (await firstInstance.guest(redeemSignInCode, { code, verifier })).profile : error;
  }
  return { xml, postResponse };
}

test("accepts Shibboleth's format: a signed response around an encrypted assertion", async () => {
  const { xml, postResponse } = await beginSignIn();
  expect(xml).toContain('EncryptedAssertion');
  expect(xml).not.toContain('Maya');
  expect(await postResponse()).toMatchObject({
    displayName: 'Maya Okafor',
    universityId: 'W1000001',
    roles: ['student'],
  });
});

test.each([false, true])(
  "accepts Entra ID's format: a signed assertion with app roles (encrypted: %s)",
  async (encrypts) => {
    const attributes = {
      'http://schemas.microsoft.com/identity/claims/objectidentifier': '5d0f6c1e-0000-4000-8000-000000000001',
      'http://schemas.microsoft.com/identity/claims/displayname': 'Zoë <b>O’Neil</b>',
      'http://schemas.microsoft.com/ws/2008/06/identity/claims/role': ['Student', 'Staff'],
      employeeid: '00123',
    };
    const { postResponse } = await beginSignIn({ signs: 'assertion', encrypts, attributes });
    expect(await postResponse()).toMatchObject({
      displayName: 'Zoë <b>O’Neil</b>',
      universityId: '00123',
      roles: ['student', 'staff'],
    });
  },
);

async function signInWithNameId(format: string) {
  const tags = { NameIDFormat: `urn:oasis:names:tc:SAML:2.0:nameid-format:${format}`, NameID: 'lee' };
  return (await beginSignIn({ attributes: { displayName: 'Lee' }, tags })).postResponse();
}

test('a persistent NameID keys an account', async () => {
  expect(await signInWithNameId('persistent')).toMatchObject({ displayName: 'Lee', roles: [] });
});

test.each(['transient', 'emailAddress'])('a NameID of format %s cannot key an account', async (format) => {
  expect(await signInWithNameId(format)).toBe('failed');
});

/** Signature wrapping: inserts an unsigned assertion for another user before the signed one. */
function prependForgedAssertion(xml: string) {
  return xml.replace(/<saml:Assertion .*<\/saml:Assertion>/s, (assertion) => {
    const forged = removeSignature(assertion).replace('W1000001', 'W2000003').replace(' ID="_', ' ID="_0');
    return forged + assertion;
  });
}

const removeSignature = (xml: string) => xml.replace(/<ds:Signature[ >].*<\/ds:Signature>/s, '');

describe.each(['response', 'assertion'] as const)('with the %s signed', (signs) => {
  const unencrypted = { signs, encrypts: false };
  const [past, future] = [isoInstant(Date.now() - HOUR), isoInstant(Date.now() + HOUR)];

  test.each([
    ['expired', { ConditionsNotOnOrAfter: past }],
    ['past its subject confirmation deadline', { SubjectConfirmationDataNotOnOrAfter: past }],
    ['not yet valid', { ConditionsNotBefore: future }],
    ['for another audience', { Audience: 'https://other.example' }],
    ['for another recipient', { SubjectRecipient: 'https://other.example' }],
    ['for another destination', { Destination: 'https://other.example' }],
    ['from another issuer', { Issuer: 'https://other.example' }],
    ['unsolicited', { InResponseTo: undefined }],
  ])('an assertion that is %s is refused', async (_, tags) => {
    expect(await (await beginSignIn({ ...unencrypted, tags })).postResponse()).toBe('failed');
  });

  test.each<[string, (xml: string) => string]>([
    ['altered', (xml) => xml.replace('W1000001', 'W2000003')],
    ['unsigned', removeSignature],
    ['wrapped around a forged assertion', prependForgedAssertion],
    ['truncated', (xml) => xml.slice(0, 900)],
  ])('a response that is %s is refused', async (_, alterXml) => {
    const { xml, postResponse } = await beginSignIn(unencrypted);
    expect(await postResponse(alterXml(xml))).toBe('failed');
  });

  test('another key’s signature is refused', async () => {
    expect(
      await (await beginSignIn(unencrypted, createSamlProvider(PROVIDER_URL, serviceKeys))).postResponse(),
    ).toBe('failed');
  });

  test('a replayed response is refused', async () => {
    const { postResponse } = await beginSignIn(unencrypted);
    expect(await postResponse()).toMatchObject({ universityId: 'W1000001' });
    expect(await postResponse()).toBe('failed');
  });

  test('a response posted to two instances concurrently is accepted once', async () => {
    const { xml, postResponse } = await beginSignIn(unencrypted);
    const results = await Promise.all([postResponse(xml, firstInstance), postResponse(xml, secondInstance)]);
    expect(results.filter((result) => result === 'failed')).toHaveLength(1);
  });

  test('a response replayed in a new attempt is refused', async () => {
    const { xml } = await beginSignIn(unencrypted);
    expect(await (await beginSignIn(unencrypted)).postResponse(xml)).toBe('failed');
  });

  test('a replayed response is refused even with the new attempt’s InResponseTo on its envelope', async () => {
    const [previous, next] = [await beginSignIn(unencrypted), await beginSignIn(unencrypted)];
    const inResponseTo = /InResponseTo="[^"]+"/;
    const readdressed = previous.xml.replace(inResponseTo, inResponseTo.exec(next.xml)![0]);
    expect(await next.postResponse(readdressed)).toBe('failed');
  });
});

test('prompt=login sets ForceAuthn in the request', async () => {
  const reply = await firstInstance.http.inject(newSignIn(`${PUBLIC_URL}/app/`, 'login').path);
  const { SAMLRequest = '' } = queryOf(reply.headers.location);
  expect(inflateRawSync(Buffer.from(SAMLRequest, 'base64')).toString()).toContain('ForceAuthn="true"');
});

test('the configuration check names the metadata URL to register', async () => {
  expect(await (await createIdentityProvider())!.check()).toContain(`${PUBLIC_URL}/auth/saml/metadata`);
});

test('the configuration check reports a missing metadata file', async () => {
  const identity = await createIdentityProvider({ SAML_METADATA: 'missing.xml' });
  await expect(identity!.check()).rejects.toThrow(/which SAML_METADATA names/);
});

test.each([
  [{ SAML_METADATA: 'http://idp.example/' }, /must be a file or an https:/],
  [{ SAML_KEY_FILE: 'idp.xml' }, /SAML_KEY_FILE must hold/],
  [{ OIDC_ISSUER: PROVIDER_URL }, /Keep one kind/],
])('the setting %j is reported as %s', async (environment, message) => {
  await expect(createIdentityProvider(environment)).rejects.toThrow(message);
});

test.each([
  ['a whole federation', `<all>${provider.metadata.repeat(2)}</all>`],
  ['no identity provider', '<html/>'],
])('metadata that describes %s is refused', (message, xml) => {
  expect(() => parseSamlMetadata(xml)).toThrow(message);
});
