import { hash } from 'node:crypto';
import type { FastifyRequest, onSendHookHandler } from 'fastify';

export const computeEtag = (body: string | Buffer): string => `W/"${hash('sha1', body, 'base64url')}"`;

export const matchesEtag = ({ headers }: FastifyRequest, etag: string): boolean =>
  headers['if-none-match']?.includes(etag) ?? false;

/** Adds an ETag to a successful text response, and answers 304 if the client has it. Cache-Control is unchanged. */
export const handleConditionalGet: onSendHookHandler = (request, reply, payload, done) => {
  if (reply.statusCode !== 200 || typeof payload !== 'string') return done(null, payload);
  const etag = computeEtag(payload);
  reply.header('etag', etag);
  if (!matchesEtag(request, etag)) return done(null, payload);
  reply.code(304);
  // Fastify's automatic HEAD route fails on a null payload.
  done(null, '');
};
