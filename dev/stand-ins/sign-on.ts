import type { Services } from '@campus/server/context';
import type { Settings } from '@campus/server/settings';
import type { FastifyInstance } from 'fastify';

export interface SampleSignOn {
  identity: Services['identity'];
  /** Adds the provider's own pages to the server, so that everything is on one address. */
  mount: (http: FastifyInstance) => Promise<void>;
}

export function createSampleSignOn(settings: Settings): Promise<SampleSignOn> {
  void settings;
  return Promise.resolve({ identity: null, mount: () => Promise.resolve() });
}
