import type { Endpoint } from '@campus/core/api/endpoint';
import type { FastifyInstance } from 'fastify';
import { readFlags } from './content/flags';
import type { Context, Services } from './context';
import { listenForChanges } from './db/changes';
import { createHold } from './db/hold';
import { features } from './features';
import { createGate } from './features/accounts/gate';
import { createHttp } from './http/create-http';
import { describeApi } from './http/openapi';
import { serveRoutes } from './http/serve-routes';

export interface Server {
  http: FastifyInstance;
  context: Context;
  /** The endpoint table: everything that the features serve. */
  endpoints: readonly Endpoint[];
}

/** The API on a migrated database. The caller adds the pages, listens and runs the jobs. */
export async function createServer(services: Services): Promise<Server> {
  const { settings, db, pool, clock } = services;
  const http = await createHttp(settings);
  const changes = await listenForChanges(settings.DATABASE_URL);
  http.addHook('onClose', changes.close);

  const hold = createHold(changes, clock, http.log);
  const flags = hold({ tables: ['flags'], load: (now) => readFlags(db, now) });
  const context: Context = { ...services, features, changes, hold, flags, log: http.log };

  const routes = features.flatMap((feature) => feature.routes?.(context) ?? []);
  const endpoints = routes.map(({ endpoint }) => endpoint);
  await serveRoutes(http, routes, createGate(context), flags);

  let apiDescription: object | undefined;
  http.get('/openapi.json', () => (apiDescription ??= describeApi(endpoints)));
  http.get('/healthz', () => pool.query('').then(() => ({ status: 'ok' })));
  http.get('/', (_request, reply) => reply.redirect('/app/'));
  return { http, context, endpoints };
}
