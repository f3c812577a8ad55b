import { join } from 'node:path';
import { programs } from '@campus/core/features/accounts/sign-in-contract';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';

// Both React Native for Web and the console's components write their styles into the page.
const pagePolicy = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' https: data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the built app under /app/ and the built console under /console/. */
export async function serveBuiltPages(http: FastifyInstance, projectRoot: string): Promise<void> {
  for (const program of programs) {
    const isAsset = (url: string): boolean => url.startsWith(`/${program}/assets/`);
    await http.register(
      async (pages) => {
        await pages.register(staticFiles, {
          root: join(projectRoot, program, 'dist'),
          preCompressed: true,
          cacheControl: false,
        });
        pages.addHook('onSend', async ({ url }, reply) => {
          const immutable = isAsset(url) && reply.statusCode < 400;
          reply.header('content-security-policy', pagePolicy);
          reply.header(
            'cache-control',
            immutable ? 'public, max-age=31536000, immutable' : 'public, no-cache',
          );
        });
        pages.setNotFoundHandler(({ method, url }, reply) => {
          if (method !== 'GET' || isAsset(url)) throw notFound();
          return reply.sendFile('index.html');
        });
      },
      { prefix: `/${program}` },
    );
  }
}
