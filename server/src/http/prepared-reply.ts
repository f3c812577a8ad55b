import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { defaultHeaders } from './default-headers';
import { matchesEtag } from './etag';

type Encoding = 'br' | 'gzip' | 'identity';

interface RawResponse {
  status: number;
  headers: Record<string, string>;
  body?: Buffer;
}

/** Every response that a public body can need, complete with its headers. */
export interface PreparedReply extends Record<Encoding | 'notModified', RawResponse> {
  etag: string;
}

/** By Accept-Encoding header. Clients send only a few distinct values. */
const preferredEncodings = new LRUCache<string, Encoding>({
  max: 100,
  memoMethod: (header) => negotiate(header, ['br', 'gzip']) ?? 'identity',
});

export async function prepareReply(content: Buffer, mediaType: string, etag: string): Promise<PreparedReply> {
  const headers = { ...defaultHeaders, etag, 'cache-control': 'public, no-cache', vary: 'accept-encoding' };
  const buildResponse = (body: Buffer, encoding?: Encoding): RawResponse => ({
    status: 200,
    headers: {
      ...headers,
      'content-type': mediaType,
      'content-length': String(body.length),
      ...(encoding && { 'content-encoding': encoding }),
    },
    body,
  });
  const notModified = { status: 304, headers };
  const identity = buildResponse(content);
  if (mediaType.startsWith('image/')) return { etag, notModified, identity, br: identity, gzip: identity };

  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
    promisify(gzip)(content),
  ]);
  return {
    etag,
    notModified,
    identity,
    br: buildResponse(brotliBody, 'br'),
    gzip: buildResponse(gzipBody, 'gzip'),
  };
}

/** Bypasses `reply.send` and `onSend` hooks, which saves a tenth of the CPU time. `onResponse` hooks still run. */
export function sendPreparedReply(
  request: FastifyRequest,
  reply: FastifyReply,
  prepared: PreparedReply,
): void {
  const { status, headers, body } = matchesEtag(request, prepared.etag)
    ? prepared.notModified
    : prepared[preferredEncodings.memo(request.headers['accept-encoding'] ?? '')];
  reply.hijack().raw.writeHead(status, headers).end(body);
}
