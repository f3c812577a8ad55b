import { hash } from 'node:crypto';
import { ApiError } from '@campus/core/api/errors';
import { type Kysely, sql } from 'kysely';
import type { Db } from '../../db/database';

const LONGEST_SIDE = 1280;
const MEGAPIXEL_LIMIT = 110;
const TIME_LIMIT_SECONDS = 20;

declare module '../../db/database' {
  interface Tables {
    pictures: { id: string; webp: Buffer };
  }
}

export async function createPictures(db: Kysely<unknown>): Promise<void> {
  await sql`create table pictures (id text primary key, webp bytea not null)`.execute(db);
}

/** sharp keeps no metadata unless asked to, so a photograph loses its camera's position here. */
async function toWebp(bytes: Uint8Array): Promise<Buffer> {
  // Most processes never convert a picture, and the library is large.
  const { default: sharp } = await import('sharp');
  return sharp(bytes, { autoOrient: true, limitInputPixels: MEGAPIXEL_LIMIT * 1e6 })
    .timeout({ seconds: TIME_LIMIT_SECONDS })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer();
}

/** Stores a picture and returns its path. The same bytes get the same path, and are converted only once. */
export async function storePicture(db: Db, bytes: Uint8Array): Promise<string> {
  const id = hash('sha256', bytes, 'base64url').slice(0, 22);
  if (!(await db.selectFrom('pictures').select('id').where('id', '=', id).executeTakeFirst())) {
    const webp = await toWebp(bytes).catch(() => {
      throw new ApiError(
        'refused',
        `That picture can't be read. Use a JPEG, PNG, WebP, GIF or SVG of up to ${MEGAPIXEL_LIMIT} megapixels.`,
      );
    });
    await db
      .insertInto('pictures')
      .values({ id, webp })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return `/media/${id}`;
}
