import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import * as z from 'zod/mini';
import { type Environment, readEnvironment, secureUrl, type Settings, SetupError } from '../../settings';
import type { IdentityProvider } from '../identity';
import { claimSettings } from './claims';
import { samlProvider, type SamlSetup } from './saml';
import { isAddress } from './saml-metadata';

const samlSettings = z.extend(claimSettings, {
  SAML_METADATA: z
    .string()
    .check(
      z.refine(
        (source) => !isAddress(source) || secureUrl.safeParse(source).success,
        'must be a file or an https:// address',
      ),
    ),
  SAML_KEY_FILE: z.optional(z.string()),
});

async function readKeys(path: string): Promise<SamlSetup['keys']> {
  try {
    const pem = await readFile(path);
    const [key, certificate] = [createPrivateKey(pem), new X509Certificate(pem)];
    if (!certificate.checkPrivateKey(key)) throw new Error('the certificate is for another key');
    return {
      privateKey: String(key.export({ type: 'pkcs8', format: 'pem' })),
      certificate: certificate.toString(),
    };
  } catch (error) {
    throw new SetupError(
      `SAML_KEY_FILE must hold a private key and its certificate: ${(error as Error).message}\n` +
        'Make one with: openssl req -x509 -newkey rsa:3072 -nodes -days 3650 -subj /CN=campus -keyout - > saml.pem',
    );
  }
}

export async function samlFromSettings(
  { PUBLIC_URL, CAMPUS_DIR }: Pick<Settings, 'PUBLIC_URL' | 'CAMPUS_DIR'>,
  environment: Environment,
): Promise<IdentityProvider> {
  const {
    SAML_METADATA: source,
    SAML_KEY_FILE: keyFile,
    ...claims
  } = readEnvironment(samlSettings, environment);
  const setup = {
    metadata: isAddress(source) ? source : resolve(CAMPUS_DIR, source),
    keys: keyFile ? await readKeys(resolve(CAMPUS_DIR, keyFile)) : undefined,
  };
  return samlProvider(claims, setup, PUBLIC_URL);
}
