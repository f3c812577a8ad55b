import type { IdentityProvider } from '@campus/server/services/identity';
import type { Settings } from '@campus/server/settings';
import type { FastifyInstance } from 'fastify';

export type SignOnProtocol = 'oidc' | 'saml';

export interface SampleSignOn {
  identity: IdentityProvider;
  /** Adds the provider's own pages to the server, so that everything is on one address. */
  mount: (http: FastifyInstance) => Promise<void>;
}

/** A real provider of either protocol, and the server's real client of it. */
export async function createSampleSignOn(
  { PUBLIC_URL }: Settings,
  protocol: SignOnProtocol = 'oidc',
): Promise<SampleSignOn> {
  return protocol === 'saml'
    ? (await import('./sign-on/saml')).sampleSaml(PUBLIC_URL)
    : (await import('./sign-on/oidc')).sampleOidc(PUBLIC_URL);
}
