import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accessTokens } from '@campus/server/features/accounts/access-tokens';
import { afterAll, beforeAll, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { queryOnce } from '../../dev/postgres';
import rootManifest from '../../package.json';
import { SECRET_KEY } from '../support/campus';
import { createDatabase } from '../support/databases';
import { freePort } from '../support/free-port';
import { startServerProcess } from '../support/server-process';

// A copy of the built product with no dev/, test/ or dev dependencies, serving a second campus.
const installDirectory = mkdtempSync(join(tmpdir(), 'campus-production-'));
const CAMPUS_DIR = join(installDirectory, 'campus');
const INSTALL_TIMEOUT_MS = 600_000;
const resourceRows = [
  ['Group', 'Title', 'URL'],
  ['Library', 'Catalog', 'https://library.avonside.example'],
];
let settings;

function runNpm(args: string[], env = {}) {
  return spawnSync('npm', args, {
    cwd: installDirectory,
    encoding: 'utf8',
    env: { ...process.env, ...settings, ...env },
  });
}

beforeAll(async () => {
  for (const name of [
    'package.json',
    'package-lock.json',
    'tsconfig.base.json',
    ...rootManifest.workspaces,
  ]) {
    cpSync(name, join(installDirectory, name), {
      recursive: true,
      filter: (path) => !/node_modules|app.generated/.test(path),
    });
  }
  execFileSync(
    'npm',
    'ci --omit=dev -w server -w adapters --prefer-offline --no-audit --loglevel=error'.split(' '),
    { cwd: installDirectory },
  );
  const initOptions =
    '--name Avonside --zone Europe/London --locale en-GB --currency gbp --center 51.45,-2.6';
  expect(runNpm(['run', 'campus', '--', 'init', CAMPUS_DIR, ...initOptions.split(' ')]).status).toBe(0);
  settings = {
    CAMPUS_DIR,
    SECRET_KEY,
    DATABASE_URL: await createDatabase({ migrated: false }),
    PUBLIC_URL: 'https://app.avonside.example',
  };
}, INSTALL_TIMEOUT_MS);
afterAll(() => rmSync(installDirectory, { recursive: true }));

test('serves the campus that init created, with no university system connected', async () => {
  const { url } = await startServerProcess(settings, installDirectory);
  expect(await (await fetch(`${url}/config`)).json()).toMatchObject({
    campus: { name: 'Avonside', currency: 'GBP' },
    zone: { name: 'Europe/London' },
    offers: { signIn: false, courses: false, billing: false },
  });
});

test('serves the app, the console and the public API', async () => {
  const { url } = await startServerProcess(settings, installDirectory);
  for (const path of [
    '/',
    '/app/news',
    '/console/',
    '/healthz',
    '/openapi.json',
    '/news',
    '/events',
    '/buildings',
    '/shuttles',
  ]) {
    expect((await fetch(url + path)).status, path).toBe(200);
  }
});

test('loads the adapters that settings name', async () => {
  const adapterSettings = {
    COURSE_SOURCE: 'canvas',
    CANVAS_URL: 'https://canvas.avonside.example',
    CANVAS_TOKEN: 'token',
    BILLING_SOURCE: 'http',
    BILLING_URL: 'https://bursar.avonside.example',
    BILLING_TOKEN: 'token',
  };
  const { url } = await startServerProcess({ ...settings, ...adapterSettings }, installDirectory);
  expect((await (await fetch(`${url}/config`)).json()).offers).toMatchObject({
    courses: true,
    billing: true,
  });
});

test('serves metrics on METRICS_PORT only', async () => {
  const METRICS_PORT = String(await freePort());
  const { url } = await startServerProcess({ ...settings, METRICS_PORT }, installDirectory);
  expect((await fetch(`${url}/metrics`)).status).toBe(404);
  expect(await (await fetch(`http://localhost:${METRICS_PORT}/metrics`)).text()).toMatch(
    /http_request_duration_seconds_count\{.*status="404"\} 1/,
  );
});

test('the server reads an uploaded workbook in its worker thread', async () => {
  expect(runNpm(['run', 'campus', '--', 'grant', 'A1', 'admin']).status).toBe(0);
  const [{ id: userId }] = await queryOnce(
    settings.DATABASE_URL,
    `insert into users (issuer, subject, university_id, display_name, roles, persona, created_at, signed_in_at)
     values ('test', 'admin', 'A1', 'Admin', '{staff}', 'staff', now(), now()) returning id`,
  );
  const viewer = { userId, sessionId: randomUUID(), universityId: 'A1', roles: ['staff' as const] };
  const accessToken = accessTokens(settings).issue(viewer, Date.now() + INSTALL_TIMEOUT_MS);
  const { url } = await startServerProcess(settings, installDirectory);

  const response = await fetch(`${url}/uploads/resources?fileName=links.xlsx`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/octet-stream' },
    body: await writeWorkbook(resourceRows).toBuffer(),
  });
  expect((await response.json()).table.headers).toContainEqual({ name: 'Title', sample: 'Catalog' });
});

test('the command reads a workbook in its worker thread', async () => {
  const path = join(installDirectory, 'links.xlsx');
  await writeWorkbook(resourceRows).toFile(path);
  expect(runNpm(['run', 'campus', '--', 'preview', 'resources', path]).stdout).toContain('"title":"Catalog"');
});

test('exits cleanly on SIGTERM', async () => {
  const server = await startServerProcess(settings, installDirectory);
  expect(await server.stop('SIGTERM')).toBe(0);
});

test.each([
  [{ SECRET_KEY: 'changeme' }, 'SECRET_KEY: is too weak'],
  [{ PUBLIC_URL: 'http://app.avonside.example' }, 'PUBLIC_URL: must use https://'],
  [{ DATABASE_URL: '' }, 'DATABASE_URL: is not set'],
])('npm start refuses %j', (invalidSettings, expectedMessage) => {
  expect(runNpm(['start'], invalidSettings)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('doctor passes a campus that serves only guests', () => {
  expect(runNpm(['run', 'campus', '--', 'doctor'])).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/ok +Database.*\noff +Sign-on/),
  });
});
