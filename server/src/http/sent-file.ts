import { ApiError } from '@campus/core/api/errors';
import type { FastifyRequest } from 'fastify';

/** The body of a call that `takesFile`, in chunks. One that is too large is refused before it is read. */
export async function* sentFile({ headers, raw }: FastifyRequest, limitMb: number): AsyncIterable<Buffer> {
  const refuseOver = (bytes: number): void => {
    if (bytes > limitMb * 2 ** 20)
      throw new ApiError('too_large', `That file is too large. The limit is ${limitMb} MB.`);
  };
  if (headers['content-type'] !== 'application/octet-stream')
    throw new ApiError('invalid_request', 'Send the file as application/octet-stream.');
  refuseOver(Number(headers['content-length']));
  let received = 0;
  for await (const chunk of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    received += chunk.length;
    refuseOver(received);
    yield chunk;
  }
}
