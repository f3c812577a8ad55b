import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR } from '@campus/core/campus-time';
import { getTimetable } from '@campus/core/features/shuttles/contract';
import { timetableFindings } from '@campus/server/features/shuttles/findings';
import { shuttlesImport } from '@campus/server/features/shuttles/import-kind';
import type { ImportKind } from '@campus/server/imports/import-kind';
import { runImport } from '@campus/server/imports/run-import';
import { withTemporaryFile } from '@campus/server/imports/temporary-file';
import { expect, onTestFinished, test } from 'vitest';
import { sampleCampusDirectory } from '../../../dev/sample-server';
import { seedTimetable } from '../../scenarios/shuttles';
import { campusWith } from '../../support/api-test';
import { MONDAY_MORNING, type TestCampus } from '../../support/campus';
import { buildFeed, type FeedFiles, zipFeed } from '../../support/gtfs';

const JOB_NAME = 'load_gtfs_folder';

async function startCampusWithGtfsDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'campus-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(sampleCampusDirectory, directory, { recursive: true });
  await mkdir(join(directory, 'gtfs'));
  async function writeFeed(files: FeedFiles) {
    for (const [name, text] of Object.entries(files))
      await writeFile(join(directory, 'gtfs', name), text ?? '');
  }
  return { campus: await campusWith({ env: { CAMPUS_DIR: directory } }), writeFeed };
}

/** The job compares upload times with file change times, which come from the system's clock. */
async function uploadAt(campus: TestCampus, systemTime: number, startTime: string) {
  campus.clock.set(systemTime);
  await seedTimetable(campus, [startTime]);
  campus.clock.set(MONDAY_MORNING);
}

async function getStartHours(campus: TestCampus) {
  const { routes } = await campus.guest(getTimetable, {});
  return routes[0]?.patterns[0]?.runs[0]?.starts.map((seconds) => seconds / 3600);
}

async function countBlockedImports({ context }: TestCampus) {
  const { rowCount } = await context.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
  );
  return rowCount;
}

test("the job loads the campus's gtfs directory, and again when it changes", async () => {
  const { campus, writeFeed } = await startCampusWithGtfsDirectory();
  for (const hour of [8, 9]) {
    await writeFeed(buildFeed([`${hour}:00`]));
    await campus.runJob(JOB_NAME);
    expect(await getStartHours(campus)).toEqual([hour]);
  }
});

test('unchanged files never undo an upload, even when a deployment rewrites them', async () => {
  const { campus, writeFeed } = await startCampusWithGtfsDirectory();
  await writeFeed(buildFeed(['08:00']));
  await campus.runJob(JOB_NAME);
  await uploadAt(campus, Date.now() - HOUR, '10:00');
  await writeFeed(buildFeed(['08:00']));
  await campus.runJob(JOB_NAME);
  expect(await getStartHours(campus)).toEqual([10]);
});

test('files that changed before an upload do not undo it', async () => {
  const { campus, writeFeed } = await startCampusWithGtfsDirectory();
  await writeFeed(buildFeed(['08:00']));
  await uploadAt(campus, Date.now() + HOUR, '10:00');
  await campus.runJob(JOB_NAME);
  expect(await getStartHours(campus)).toEqual([10]);
});

test('a job that starts during an upload does not undo it', async () => {
  const { campus, writeFeed } = await startCampusWithGtfsDirectory();
  await writeFeed(buildFeed(['08:00']));
  let job: Promise<void> | undefined;
  const kind: ImportKind = {
    ...shuttlesImport,
    async store(importing) {
      job = campus.runJob(JOB_NAME);
      await expect.poll(() => countBlockedImports(campus), { timeout: 10_000 }).toBe(1);
      return shuttlesImport.store(importing);
    },
  };

  campus.clock.set(Date.now() + HOUR);
  await withTemporaryFile('upload.zip', zipFeed(buildFeed(['10:00'])), (file) =>
    runImport(campus.context, { kind, file, actor: 'Editor', report: () => undefined }),
  );
  await job;
  campus.clock.set(MONDAY_MORNING);
  expect(await getStartHours(campus)).toEqual([10]);
});

test('files that changed after an upload replace it', async () => {
  const { campus, writeFeed } = await startCampusWithGtfsDirectory();
  await uploadAt(campus, Date.now() - HOUR, '10:00');
  await writeFeed(buildFeed(['08:00']));
  await campus.runJob(JOB_NAME);
  expect(await getStartHours(campus)).toEqual([8]);
});

test('an incomplete directory leaves the timetable in place and is reported to editors', async () => {
  const { campus, writeFeed } = await startCampusWithGtfsDirectory();
  await writeFeed(buildFeed(['08:00']));
  await campus.runJob(JOB_NAME);
  await writeFeed(buildFeed(['09:00'], { 'stops.txt': '' }));
  await campus.runJob(JOB_NAME);
  expect(await getStartHours(campus)).toEqual([8]);
  expect(await timetableFindings(campus.context)).toMatchObject([
    { detail: expect.stringContaining('lacks stops.txt') },
  ]);
});
