import { ApiError } from '@campus/core/api/errors';
import { MINUTE } from '@campus/core/campus-time';
import type { Flags } from '@campus/core/flags';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { notFound } from './errors';
import { handleConditionalGet } from './etag';
import { admit, type Gate } from './gate';
import { readRawInput } from './raw-input';
import type { Route } from './route';
import { validate } from './validate';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

const CALLS_PER_USER_PER_MINUTE = 1200;

type Limit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

function perMinute(
  http: FastifyInstance,
  max: number,
  keyGenerator?: (request: FastifyRequest) => string,
): Limit {
  const count = http.createRateLimit({ max, timeWindow: MINUTE, ...(keyGenerator && { keyGenerator }) });
  return async (request, reply) => {
    const usage = await count(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw new ApiError('rate_limited', 'Too many requests. Try again in a minute.');
  };
}

/** Puts each route behind its endpoint's flag, access rule, rate limit and input schema, in that order. */
export async function serveRoutes(
  http: FastifyInstance,
  routes: Route[],
  gate: Gate,
  flags: () => Promise<Flags>,
): Promise<void> {
  await http.register(rateLimit, { global: false });
  http.decorateRequest('userId', '');
  // A file stays unread in `request.raw` until its handler, which runs after the gate, wants it.
  http.addContentTypeParser('application/octet-stream', (_request, _payload, done) => done(null));
  http.removeContentTypeParser('text/plain');
  const limitUser = perMinute(http, CALLS_PER_USER_PER_MINUTE, (request) => request.userId);

  for (const { endpoint, handle, limitPerAddress } of routes) {
    const { method, path, access, flag } = endpoint;
    const limitAddress = limitPerAddress && perMinute(http, limitPerAddress);
    http.route({
      method,
      url: path,
      onSend: method === 'GET' && access !== 'public' ? [handleConditionalGet] : [],
      async handler(request, reply) {
        if (flag && !(await flags())[flag]) throw notFound();
        const caller = access === 'public' ? undefined : await admit(gate, request, access);
        if (caller) {
          request.userId = caller.viewer.userId;
          await limitUser(request, reply);
        }
        if (limitAddress) await limitAddress(request, reply);
        const input = validate(endpoint.input, readRawInput(request));
        return handle({ input, request, reply, ...caller });
      },
    });
  }
}
