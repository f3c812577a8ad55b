import { buffer } from 'node:stream/consumers';
import { addPicture, getPicture, PICTURE_LIMIT_MB } from '@campus/core/features/media/contract';
import type { Feature } from '../../feature';
import { notFound } from '../../http/errors';
import { route } from '../../http/route';
import { sentFile } from '../../http/sent-file';
import { createPictures, storePicture } from './store-picture';

export const media: Feature = {
  migrations: { '0701-pictures': { up: createPictures } },
  routes: ({ db }) => [
    route(getPicture, async ({ input, reply }) => {
      const { webp } = await db
        .selectFrom('pictures')
        .select('webp')
        .where('id', '=', input.id)
        .executeTakeFirstOrThrow(notFound);
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return webp;
    }),
    route(addPicture, async ({ request }) => ({
      url: await storePicture(db, await buffer(sentFile(request, PICTURE_LIMIT_MB))),
    })),
  ],
};
