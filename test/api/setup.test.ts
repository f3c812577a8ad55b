import { spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zoneName } from '@campus/server/cli/arguments';
import { readCampus } from '@campus/server/campus-directory';
import { createCampusDirectory } from '@campus/server/features/setup/create-campus-directory';
import { runChecks } from '@campus/server/features/setup/run-checks';
import { expect, onTestFinished } from 'vitest';
import { sampleAccounts } from '../../dev/sample-campus/accounts';
import { seedShuttles } from '../../dev/sample-campus/shuttles/seed';
import {
  DATA_STRUCTURES,
  importClasses,
  importEnrollments,
  seedSchedule,
  seedTerm,
} from '../scenarios/schedule';
import { test } from '../support/api-test';
import { serveOnLoopback } from '../support/loopback-server';

const initOptions = {
  name: 'Avonside',
  zone: 'Europe/London',
  center: '51.45, -2.6',
  color: '#7A1F3D',
  locale: 'en-GB',
  currency: 'GBP',
};

async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'campus-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Doctor's results by subject, each as "status: message". */
async function runDoctor({ context }, overrides = {}, studentId?: string) {
  const { DATABASE_URL, PUBLIC_URL, CAMPUS_DIR, SECRET_KEY } = context.settings;
  const environment = { DATABASE_URL, PUBLIC_URL, CAMPUS_DIR, SECRET_KEY, ...overrides };
  const results = {};
  for await (const { subject, status, message } of runChecks({
    environment,
    withStore: (run) => run(context),
    studentId,
  })) {
    results[subject] = `${status}: ${message}`;
  }
  return results;
}

test('init does not overwrite an existing campus', async () => {
  const directory = await createTemporaryDirectory();
  await createCampusDirectory(directory, initOptions);
  await expect(createCampusDirectory(directory, { ...initOptions, name: 'Other' })).rejects.toThrow(
    'already exists',
  );
  expect(await readFile(join(directory, 'campus.json'), 'utf8')).toContain('Avonside');
});

test('init names each invalid option', async () => {
  const options = { ...initOptions, color: 'red', center: '51.45' };
  await expect(createCampusDirectory(await createTemporaryDirectory(), options)).rejects.toThrow(
    /brandColor.*\n.*center\.lng/,
  );
});

test.for(['EST', 'BST', 'IST'])('--zone refuses the abbreviation %s', (abbreviation) => {
  expect(() => zoneName(abbreviation)).toThrow('not an abbreviation');
});

test('campus.json refuses a zone abbreviation', async () => {
  const options = { ...initOptions, zone: 'EST' };
  await expect(createCampusDirectory(await createTemporaryDirectory(), options)).rejects.toThrow(
    /timeZone.*abbreviation/,
  );
});

test('campus.json is rejected if an emergency number is not dialable', async () => {
  const directory = await createTemporaryDirectory();
  await createCampusDirectory(directory, initOptions);
  const configPath = join(directory, 'campus.json');
  const config = JSON.parse(await readFile(configPath, 'utf8'));
  await writeFile(
    configPath,
    JSON.stringify({ ...config, emergencyNumbers: [{ name: 'Police', phone: '911 (24h)' }] }),
  );
  await expect(readCampus(directory, Date.now())).rejects.toThrow('emergencyNumbers: Each "phone"');
});

test('doctor reports an invalid setting once', async ({ campus }) => {
  expect(await runDoctor(campus, { SECRET_KEY: 'changeme' })).toMatchObject({
    Settings: expect.stringMatching(/^failed.*SECRET_KEY: is too weak/s),
    'Sign-on': 'failed: Fix "Settings" first.',
  });
});

test('doctor reports an adapter whose token is rejected', async ({ campus }) => {
  const BILLING_URL = await serveOnLoopback((_request, response) => response.writeHead(401).end());
  const results = await runDoctor(campus, { BILLING_SOURCE: 'http', BILLING_URL, BILLING_TOKEN: 'wrong' });
  expect(results.Billing).toMatch(/^failed: BILLING_URL .* 401.*docs\/adapters.md/s);
});

test('the bundled command line loads our adapters', ({ campus }) => {
  const env = { CAMPUS_DIR: campus.context.settings.CAMPUS_DIR, BILLING_SOURCE: 'http' };
  const { stdout } = spawnSync(process.execPath, ['server/run-cli.js', 'doctor'], { env, encoding: 'utf8' });
  // Only the loaded adapter reads BILLING_URL.
  expect(stdout).toContain('BILLING_URL: is not set');
});

test('doctor reports a corrupt base map', async ({ campus }) => {
  const CAMPUS_DIR = await createTemporaryDirectory();
  await createCampusDirectory(CAMPUS_DIR, initOptions);
  await writeFile(join(CAMPUS_DIR, 'map.json'), '{');
  expect((await runDoctor(campus, { CAMPUS_DIR })).Map).toMatch(/^failed.*campus -- map/);
});

test('doctor reports an expired timetable', async ({ campus }) => {
  await seedShuttles(campus.context);
  expect((await runDoctor(campus)).Timetable).toMatch(/^ok/);
  campus.clock.set('2030-01-01');
  expect((await runDoctor(campus)).Timetable).toMatch(/^failed.*ran out/);
});

test('doctor reports classes with no dates', async ({ campus }) => {
  await importClasses(campus, [DATA_STRUCTURES]);
  expect((await runDoctor(campus)).Classes).toMatch(/^failed: Term 202710 has classes with no dates/);
});

test('doctor reports enrollments whose term code matches no class', async ({ campus }) => {
  await seedTerm(campus);
  await importClasses(campus, [DATA_STRUCTURES]);
  await importEnrollments(campus, [{ account: 'student', crn: '101' }], 'Spring 2027');
  expect((await runDoctor(campus)).Classes).toMatch(/^failed: 0 of 1 enrollments/);
});

test('doctor looks up --student in the enrollments', async ({ campus }) => {
  await seedSchedule(campus);
  expect((await runDoctor(campus, {}, sampleAccounts.student.universityId)).Classes).toMatch(/^ok.*is in 2/);
  expect((await runDoctor(campus, {}, 'W0')).Classes).toMatch(/^failed: W0 is in no section/);
});
