import { execFileSync } from 'node:child_process';
import { addPicture } from '@campus/core/features/media/contract';
import sharp from 'sharp';
import { expect } from 'vitest';
import { seedDirectory } from '../../../dev/sample-campus/directory/seed';
import { seedCheckIn } from '../../scenarios/check-in';
import { seedGuestHome } from '../../scenarios/home';
import { seedSchedule } from '../../scenarios/schedule';
import { seedTimetable } from '../../scenarios/shuttles';
import { campusWith, test } from '../../support/api-test';
import { createDatabase } from '../../support/databases';

async function restoreBackup(sourceUrl: string) {
  const targetUrl = await createDatabase({ migrated: false });
  const dump = execFileSync('pg_dump', [sourceUrl]);
  execFileSync('psql', ['--set=ON_ERROR_STOP=1', '--single-transaction', '--file=-', targetUrl], {
    input: dump,
  });
  return targetUrl;
}

test('a restored pg_dump serves the same responses, pictures included', async ({ campus }) => {
  for (const seed of [seedGuestHome, seedSchedule, seedTimetable, seedCheckIn]) await seed(campus);
  await seedDirectory(campus.context);
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const picture = await (await campus.signIn('admin'))(addPicture, {}, { file: new Blob([png]) });
  const headers = (await campus.signIn('student')).headers();

  const restored = await campusWith({
    env: { DATABASE_URL: await restoreBackup(campus.context.settings.DATABASE_URL) },
  });

  for (const path of [
    '/news',
    '/events',
    '/buildings',
    '/shuttles',
    '/directory?q=library',
    '/me/schedule',
    '/me/points',
    picture.url,
  ]) {
    const [expected, actual] = await Promise.all(
      [campus, restored].map(({ url }) => fetch(url + path, { headers })),
    );
    expect(actual.status, path).toBe(200);
    expect(await actual.arrayBuffer(), path).toStrictEqual(await expected.arrayBuffer());
  }
});
