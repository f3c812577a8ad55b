import { randomUUID } from 'node:crypto';
import { createClient } from '@campus/core/api/client';
import type { ContentType } from '@campus/core/content/content-type';
import type { Flag } from '@campus/core/flags';
import type { ContentName } from '@campus/server/content/content-table';
import type { Services } from '@campus/server/context';
import { openDatabase } from '@campus/server/db/database';
import { serveBuiltPages } from '@campus/server/http/built-pages';
import { readEnvironment, serverSettings } from '@campus/server/settings';
import { addRecord } from '../../dev/add-record';
import { type Contents, type ImportOptions, importText } from '../../dev/import-text';
import { createSampleServer, projectRoot, sampleCampusDirectory } from '../../dev/sample-server';
import type { SignOnProtocol } from '../../dev/stand-ins/sign-on';
import { controlledClock } from './clock';
import { createDatabase } from './databases';
import { freePort } from './free-port';
import { type Account, signIn } from './sign-in';

/** When tests start: a Monday at 09:00 on campus, which is in New York's zone. */
export const MONDAY_MORNING = '2027-03-08T09:00:00-05:00';
export const SECRET_KEY = 'a key that only tests use, 7f3a9c1e5b2d';

export interface CampusOptions {
  now?: string | number;
  /** Settings to add or replace. Another campus's DATABASE_URL makes a second instance of it. */
  env?: Record<string, string>;
  /** Services to hand in, in place of the stand-ins. */
  services?: Partial<Services>;
  /** Also serves the built app and console. */
  pages?: boolean;
  signOn?: SignOnProtocol;
}

/** Starts the real server on loopback, with an empty database of its own and a controlled clock. */
export async function startCampus({
  now = MONDAY_MORNING,
  env,
  services,
  pages,
  signOn,
}: CampusOptions = {}) {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const settings = readEnvironment(serverSettings, {
    DATABASE_URL: env?.DATABASE_URL ?? (await createDatabase()),
    PUBLIC_URL: url,
    CAMPUS_DIR: sampleCampusDirectory,
    SECRET_KEY,
    LOG_LEVEL: 'error',
    ...env,
  });
  const database = openDatabase(settings.DATABASE_URL);
  const clock = controlledClock(now);
  const server = await createSampleServer({ ...database, settings, clock, ...services }, signOn);
  const { http, context } = server;
  if (pages) await serveBuiltPages(http, projectRoot);
  await http.listen({ host: '127.0.0.1', port });

  return {
    ...server,
    url,
    clock,
    db: database.db,
    guest: createClient((path, request) => fetch(url + path, request)),
    signIn: (account: Account) => signIn(server, account),
    import: (kind: string, fileName: string, contents: Contents, options?: ImportOptions) =>
      importText(context, kind, fileName, contents, options),
    publish: <Fields extends object>(type: ContentType<ContentName, Fields>, fields: NoInfer<Fields>) =>
      addRecord(context, type, randomUUID(), fields),
    async setFlag(name: Flag, enabled: boolean) {
      await database.db
        .updateTable('flags')
        .set({ edits: { name, enabled } })
        .where('id', '=', name)
        .execute();
      await context.changes.caughtUp();
    },
    async runJob(name: string) {
      const job = context.features
        .flatMap(({ jobs = [] }) => jobs)
        .find((candidate) => candidate.name === name);
      await job!.run(context);
      await context.changes.caughtUp();
    },
    async close() {
      const closed = http.close();
      http.server.closeAllConnections();
      await closed;
      await database.pool.end();
    },
  };
}

export type TestCampus = Awaited<ReturnType<typeof startCampus>>;
