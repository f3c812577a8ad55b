import { createReadStream } from 'node:fs';
import type { Db } from '../../db/database';

const CHUNK_BYTES = 1024 * 1024;

/** Stores the file at `path` in PostgreSQL, so that any instance can serve the upload's next request. */
export async function storeChunks(db: Db, uploadId: string, path: string): Promise<void> {
  let chunkIndex = 0;
  for await (const bytes of createReadStream(path, { highWaterMark: CHUNK_BYTES }) as AsyncIterable<Buffer>)
    await db.insertInto('uploadChunks').values({ uploadId, chunkIndex: chunkIndex++, bytes }).execute();
}

/** One query per chunk bounds memory use. */
export async function* readChunks(db: Db, uploadId: string): AsyncIterable<Buffer> {
  const query = db.selectFrom('uploadChunks').select('bytes').where('uploadId', '=', uploadId);
  for (let chunkIndex = 0; ; chunkIndex++) {
    const chunk = await query.where('chunkIndex', '=', chunkIndex).executeTakeFirst();
    if (!chunk) return;
    yield chunk.bytes;
  }
}
