import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createServer, type ViteDevServer } from 'vite';
import { projectRoot } from './sample-server';

// The app starts from the dev entry, which hands in a location that can be set by hand.
const programs = {
  app: { root: 'dev/app', config: 'app/vite.config.mts' },
  console: { root: 'console', config: 'console/vite.config.ts' },
};

/** Serves the app and the console from their sources, with hot reload. */
export function serveLivePages(http: FastifyInstance): void {
  for (const [program, { root, config }] of Object.entries(programs)) {
    let vite: Promise<ViteDevServer> | undefined;
    http.get(`/${program}`, (_request, reply) => reply.redirect(`/${program}/`));
    http.get(`/${program}/*`, async (request, reply) => {
      vite ??= createServer({
        configFile: join(projectRoot, config),
        root: join(projectRoot, root),
        cacheDir: join(projectRoot, 'node_modules/.vite', program),
        server: { middlewareMode: true, hmr: { server: http.server } },
      });
      const { middlewares } = await vite;
      middlewares(request.raw, reply.hijack().raw);
    });
  }
}
