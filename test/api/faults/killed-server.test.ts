import { createClient } from '@campus/core/api/client';
import { MINUTE } from '@campus/core/campus-time';
import { postCheckIn } from '@campus/core/features/check-in/contract';
import { createUploadEndpoints } from '@campus/core/features/uploads/contract';
import { expect, test } from 'vitest';
import { AT_VENUE, countCheckIns, seedOpenGame } from '../../scenarios/check-in';
import { seedTimetable } from '../../scenarios/shuttles';
import { campusWith } from '../../support/api-test';
import { buildFeed, zipFeed } from '../../support/gtfs';
import { startServerProcess } from '../../support/server-process';
import { someone } from '../../support/sign-in';
import { sendUpload } from '../../support/uploads';

const STUDENT_COUNT = 150;

/** A server process to kill, and an in-process instance on the same database that seeds and inspects it. */
async function startInstances() {
  const campus = await campusWith({ now: Date.now() });
  return { campus, server: await startServerProcess({ DATABASE_URL: campus.context.settings.DATABASE_URL }) };
}

function createClientFor(server, user) {
  return createClient((path, request) =>
    fetch(server.url + path, { ...request, headers: { ...request.headers, ...user.headers() } }),
  );
}

test('a server killed during a check-in rush loses no confirmed check-in, and retries double none', async () => {
  const { campus, server } = await startInstances();
  const attempt = { eventId: (await seedOpenGame(campus)).gameId, ...AT_VENUE };
  const students = await Promise.all(Array.from({ length: STUDENT_COUNT }, () => campus.signIn(someone())));

  const confirmedUserIds = [];
  await Promise.allSettled(
    students.map(async (student) => {
      const { status, userId } = await createClientFor(server, student)(postCheckIn, attempt);
      if (status === 'confirmed') confirmedUserIds.push(userId);
      await server.stop('SIGKILL');
    }),
  );
  const storedRows = await campus.db.selectFrom('checkIns').select('userId').execute();
  expect(confirmedUserIds).not.toEqual([]);
  expect(storedRows.map(({ userId }) => userId)).toEqual(expect.arrayContaining(confirmedUserIds));

  await Promise.all(students.map((student) => student(postCheckIn, attempt)));
  expect(await countCheckIns(campus)).toBe(STUDENT_COUNT);
});

test('a server killed during an import applies none of it, and the upload can be applied again', async () => {
  const { campus, server } = await startInstances();
  const { pool } = campus.context;
  const readRoutes = () => campus.db.selectFrom('shuttleRoutes').selectAll().execute();
  await seedTimetable(campus);
  const originalRoutes = await readRoutes();
  const editor = await campus.signIn('admin');
  const kind = { name: 'shuttles', area: 'shuttles' } as const;
  const upload = await sendUpload(editor, kind, 'summer.zip', zipFeed(buildFeed(['08:00'])));
  await upload.check();

  // The import writes shuttle_import last, so this lock pauses it with its routes already written.
  const lockHolder = await pool.connect();
  await lockHolder.query('begin; lock shuttle_import in share mode');
  const request = createClientFor(server, editor)(createUploadEndpoints(kind).apply, {
    id: upload.id,
    confirmRemoval: false,
  }).catch(() => 'failed');
  const blockedQuery = "select from pg_locks where relation = 'shuttle_import'::regclass and not granted";
  await expect.poll(async () => (await pool.query(blockedQuery)).rowCount).toBe(1);
  await server.stop('SIGKILL');
  lockHolder.release(true);

  expect(await request).toBe('failed');
  expect(await readRoutes()).toEqual(originalRoutes);
  campus.clock.set(Date.now() + MINUTE);
  expect(await upload.apply()).toMatchObject({ applied: true });
});
