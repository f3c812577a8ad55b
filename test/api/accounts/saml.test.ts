import { inflateRawSync } from 'node:zlib';
import { HOUR, isoInstant } from '@campus/core/campus-time';
import { redeemSignInCode } from '@campus/core/features/accounts/sign-in-contract';
import { getSamlMetadata } from '@campus/core/features/accounts/sign-on-contract';
import { afterAll, describe, expect, test } from 'vitest';
import { sampleAccounts } from '../../../dev/sample-campus/accounts';
import {
  createSamlProvider,
  type SamlAnswer,
  shibbolethAttributes,
} from '../../../dev/stand-ins/sign-on/saml-provider';
import { startCampus } from '../../support/campus';
import { newSignIn, queryOf } from '../../support/sign-on-visit';
import { provider, PROVIDER_URL, PUBLIC_URL, serviceKeys, setUpSamlFiles } from './saml-setup';

const createIdentityProvider = await setUpSamlFiles();

async function startInstance(env: Record<string, string> = {}) {
  const instance = await startCampus({
    env: { PUBLIC_URL, ...env },
    services: { identity: await createIdentityProvider() },
  });
  afterAll(() => instance.close());
  return instance;
}

const firstInstance = await startInstance();
const secondInstance = await startInstance({ DATABASE_URL: firstInstance.context.settings.DATABASE_URL });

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
    const { postResponse } = await beginSignIn({
      signs: 'assertion',
      encrypts,
      cipher: 'AES_256',
      attributes,
    });
    expect(await postResponse()).toMatchObject({
      displayName: 'Zoë <b>O’Neil</b>',
      universityId: '00123',
      roles: ['student', 'staff'],
    });
  },
);

test('accepts a response in which the envelope and the assertion are both signed', async () => {
  const { xml, postResponse } = await beginSignIn({ signs: 'both', encrypts: false });
  expect(xml.match(/<ds:SignatureValue>/g)).toHaveLength(2);
  expect(await postResponse()).toMatchObject({ universityId: 'W1000001' });
});

describe.each([false, true])('the limit on XML tags (encrypted: %s)', (encrypts) => {
  async function signInWithGroups(groupCount: number) {
    const attributes = {
      ...shibbolethAttributes(sampleAccounts.student),
      groups: Array(groupCount).fill('a'),
    };
    return (await beginSignIn({ signs: 'assertion', encrypts, attributes })).postResponse();
  }

  test('allows 150 groups', async () => {
    expect(await signInWithGroups(150)).toMatchObject({ universityId: 'W1000001' });
  });

  test('refuses 750 groups', async () => {
    expect(await signInWithGroups(750)).toBe('failed');
  });
});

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
