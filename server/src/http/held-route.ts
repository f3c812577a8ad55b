import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Endpoint, Output, ValidInput } from '@campus/core/api/endpoint';
import { ApiError } from '@campus/core/api/errors';
import type { Instant } from '@campus/core/campus-time';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import type { TableName } from '../db/changes';
import type { Hold } from '../db/hold';
import { computeEtag, matchesEtag } from './etag';
import { JSON_MEDIA_TYPE, type Route } from './route';

const INPUTS_HELD_PER_ROUTE = 200;

/** By Accept-Encoding header. Clients send only a few distinct values. */
const preferredEncodings = new LRUCache<string, 'br' | 'gzip' | 'identity'>({
  max: 100,
  memoMethod: (header) => negotiate(header, ['br', 'gzip']) ?? 'identity',
});

interface HeldReply {
  etag: string;
  identity: Buffer;
  br?: Buffer;
  gzip?: Buffer;
}

async function encode(endpoint: Endpoint, output: unknown, last: HeldReply | undefined): Promise<HeldReply> {
  const identity = Buffer.from(
    endpoint.produces ? (output as string | Uint8Array) : JSON.stringify(endpoint.output.parse(output)),
  );
  const etag = computeEtag(identity);
  if (last?.etag === etag) return last;
  if (endpoint.produces?.startsWith('image/')) return { etag, identity };
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(identity, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
    promisify(gzip)(identity),
  ]);
  return { etag, identity, br, gzip: gzipped };
}

/** A public reply that is built and compressed once, and sent with an ETag until one of its tables changes. */
export function heldRoute<E extends Endpoint<'public'>>(
  { hold }: { hold: Hold },
  endpoint: E,
  tables: readonly TableName[],
  load: (input: ValidInput<E>, now: Instant) => Output<E> | Promise<Output<E>>,
): Route {
  const holdReply = (input: ValidInput<E>): (() => Promise<HeldReply | ApiError>) =>
    hold<HeldReply | ApiError>({
      tables,
      async load(now, last) {
        try {
          return await encode(endpoint, await load(input, now), last instanceof ApiError ? undefined : last);
        } catch (error) {
          // "Not found" is an answer. As a failure, it would keep the last copy of a deleted record in service.
          if (error instanceof ApiError) return error;
          throw error;
        }
      },
    });
  const replies = new LRUCache<string, () => Promise<HeldReply | ApiError>, object>({
    max: INPUTS_HELD_PER_ROUTE,
    memoMethod: (_key, _stale, { context }) => holdReply(context as ValidInput<E>),
  });
  const type = endpoint.produces ?? JSON_MEDIA_TYPE;

  return {
    endpoint,
    async handle({ input, request, reply }) {
      const held = await replies.memo(JSON.stringify(input), { context: input })();
      if (held instanceof ApiError) throw held;
      reply.headers({ etag: held.etag, 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
      if (matchesEtag(request, held.etag)) return reply.code(304).send();
      const encoding = held.br
        ? preferredEncodings.memo(request.headers['accept-encoding'] ?? '')
        : 'identity';
      if (encoding !== 'identity') reply.header('content-encoding', encoding);
      reply.type(type);
      return held[encoding];
    },
  };
}
