import { parseSamlMetadata } from '@campus/server/services/sign-on/saml-metadata';
import { expect, test } from 'vitest';
import { provider, PROVIDER_URL, PUBLIC_URL, setUpSamlFiles } from './saml-setup';

const createIdentityProvider = await setUpSamlFiles();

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
