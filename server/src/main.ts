import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { readCampus } from './campus-directory';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { features } from './features';
import { serveBuiltPages } from './http/built-pages';
import { runJobs } from './jobs/jobs';
import { createServer } from './server';
import { systemClock as clock } from './services/clock';
import { identityFromSettings } from './services/identity';
import { billingFromSettings, coursesFromSettings } from './services/load-adapters';
import { mailerFromSettings } from './services/mailer';
import { readEnvironment, serverSettings, SetupError } from './settings';

async function start(): Promise<void> {
  const settings = readEnvironment(serverSettings, process.env);
  const campus = await readCampus(settings.CAMPUS_DIR, clock.now());
  const database = openDatabase(settings.DATABASE_URL);
  await migrate(database, features);

  const { http, context } = await createServer({
    ...database,
    settings,
    campus,
    clock,
    identity: await identityFromSettings(settings, process.env),
    courses: await coursesFromSettings(process.env, { campus, clock }),
    billing: await billingFromSettings(process.env, { campus, clock }),
    mailer: mailerFromSettings(process.env),
  });
  if (settings.METRICS_PORT) {
    const { createMetricsServer } = await import('./http/metrics');
    await createMetricsServer(http, database.pool).listen({
      host: settings.METRICS_HOST,
      port: settings.METRICS_PORT,
    });
  }
  await serveBuiltPages(http, join(import.meta.dirname, '../..'));
  const jobs = await runJobs(context);

  closeWithGrace({ delay: 20_000 }, async ({ err }) => {
    if (err) http.log.error({ err }, 'stopping after an error');
    await Promise.all([http.close(), jobs.stop()]);
    await database.pool.end();
  });
  await http.listen({ host: settings.HOST, port: settings.PORT });
}

await start().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
