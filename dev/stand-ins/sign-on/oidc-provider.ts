import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Provider, { type Adapter, type AdapterPayload, type ClientMetadata } from 'oidc-provider';
import { sampleAccounts } from '../../sample-campus/accounts';
import { claimsOf, type Person, SIGN_ON_PATH } from './claims';

const HOUR_S = 3600;

/** It forgets sessions, so that the page offers every account at each sign-in. */
function memoryAdapter(model: string): Adapter {
  const records = new Map<string, AdapterPayload>();
  const nothing = (): Promise<undefined> => Promise.resolve(undefined);
  return {
    upsert: (id, payload) => Promise.resolve(void (model === 'Session' || records.set(id, payload))),
    find: (id) => Promise.resolve(records.get(id)),
    consume: (id) => Promise.resolve(void records.set(id, { ...records.get(id), consumed: true })),
    destroy: (id) => Promise.resolve(void records.delete(id)),
    findByUid: nothing,
    findByUserCode: nothing,
    revokeByGrantId: nothing,
  };
}

export function createOidcProvider(
  issuer: string,
  client: ClientMetadata,
  people: Map<string, Person>,
): Provider {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return new Provider(issuer, {
    adapter: memoryAdapter,
    clients: [{ ...client, id_token_signed_response_alg: 'ES256' }],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { openid: ['sub'], profile: Object.keys(claimsOf(sampleAccounts.student)) },
    features: { devInteractions: { enabled: false } },
    interactions: { url: (_context, { uid }) => `${SIGN_ON_PATH}/accounts/${uid}` },
    ttl: { AccessToken: HOUR_S, Grant: HOUR_S, IdToken: HOUR_S, Interaction: HOUR_S, Session: HOUR_S },
    expiresWithSession: () => false,
    findAccount(_context, sub) {
      const person = people.get(sub);
      return person && { accountId: sub, claims: () => ({ sub, ...claimsOf(person) }) };
    },
    // A university's own app needs no consent page.
    async loadExistingGrant({ oidc }) {
      const grant = new oidc.provider.Grant({
        clientId: client.client_id,
        accountId: oidc.session?.accountId,
      });
      grant.addOIDCScope('openid profile');
      await grant.save();
      return grant;
    },
  });
}
