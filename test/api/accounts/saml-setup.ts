import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { identityFromSettings } from '@campus/server/services/identity';
import { afterAll } from 'vitest';
import { createSamlProvider, makeKeyPair } from '../../../dev/stand-ins/sign-on/saml-provider';

// Nothing is requested from these URLs: the tests inject each message directly.
export const PUBLIC_URL = 'https://app.wrenfield.example';
export const PROVIDER_URL = 'https://idp.wrenfield.example';

export const serviceKeys = await makeKeyPair();
export const provider = createSamlProvider(PROVIDER_URL, await makeKeyPair());

/** Writes the SAML files to a directory that lasts for the test file, and returns a factory that reads them. */
export async function setUpSamlFiles() {
  const directory = await mkdtemp(join(tmpdir(), 'saml-'));
  afterAll(() => rm(directory, { recursive: true }));
  // Entra ID's metadata file starts with a byte-order mark.
  await writeFile(join(directory, 'idp.xml'), `\uFEFF<?xml version="1.0"?>\r\n${provider.metadata}`);
  await writeFile(join(directory, 'saml.pem'), `${serviceKeys.privateKey}\n${serviceKeys.certificate}`);

  return (environment: object = {}) =>
    identityFromSettings(
      { PUBLIC_URL, CAMPUS_DIR: directory },
      {
        SAML_METADATA: 'idp.xml',
        SAML_KEY_FILE: 'saml.pem',
        SIGN_ON_DOMAINS: 'wrenfield.example',
        SIGN_ON_ID_CLAIM: 'eduPersonUniqueId, employeeid',
        ...environment,
      },
    );
}
