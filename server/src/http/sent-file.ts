import { ApiError } from '@campus/core/api/errors';
import { refuseLargeFile } from '@campus/core/content/file-limit';
import type { FastifyRequest } from 'fastify';

/** The body of a call that `takesFile`, in chunks. One that is too large is refused before it is read. */
export async function* sentFile({ headers, raw }: FastifyRequest, limitMb: number): AsyncIterable<Buffer> {
  if (headers['content-type'] !== 'application/octet-stream')
    throw new ApiError('invalid_request', 'Send the file as application/octet-stream.');
  refuseLargeFile(Number(headers['content-length']), limitMb);
  let received = 0;
  for await (const chunk of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    received += chunk.length;
    refuseLargeFile(received, limitMb);
    yield chunk;
  }
}
