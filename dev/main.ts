import { openDatabase } from '@campus/server/db/database';
import { migrate } from '@campus/server/db/migrate';
import { features } from '@campus/server/features/index';
import { runJobs } from '@campus/server/jobs/jobs';
import { systemClock } from '@campus/server/services/clock';
import { readEnvironment, serverSettings, SetupError } from '@campus/server/settings';
import { claimDatabase } from './claim-database';
import { serveLivePages } from './live-pages';
import { databaseUrl, ensureDatabase } from './postgres';
import { seedSampleCampus } from './sample-campus/seed';
import { createSampleServer, sampleCampusDirectory } from './sample-server';
import { printingMailer } from './stand-ins/mailer';
import { mountSampleNewsSite } from './stand-ins/news-site';

// Often enough that a game is always open for check-in.
const RESEED_INTERVAL_MS = 30 * 60_000;

async function start(): Promise<void> {
  const DATABASE_URL = process.env.DATABASE_URL || databaseUrl('campus_dev');
  const PORT = process.env.PORT || '3000';
  await ensureDatabase(DATABASE_URL);
  const database = openDatabase(DATABASE_URL);
  const settings = readEnvironment(serverSettings, {
    LOG_LEVEL: 'warn',
    FEED_ALLOWED_HOSTS: 'localhost',
    ...process.env,
    DATABASE_URL,
    PORT,
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://localhost:${PORT}`,
    CAMPUS_DIR: sampleCampusDirectory,
    SECRET_KEY: await claimDatabase(database.pool),
  });
  await migrate(database, features);

  const { http, context } = await createSampleServer(
    { ...database, settings, clock: systemClock, mailer: printingMailer },
    process.env.SIGN_ON === 'saml' ? 'saml' : 'oidc',
  );
  serveLivePages(http);
  await mountSampleNewsSite({ http, context });
  await seedSampleCampus(context);
  await http.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new SetupError(`${error.message}\nChoose another port, such as: PORT=3001 npm run dev`);
  });
  await runJobs(context);
  setInterval(() => void seedSampleCampus(context).catch(console.error), RESEED_INTERVAL_MS);

  console.log(`
${context.campus.profile.name} is running. The sign-in page offers the sample accounts.

  App      ${settings.PUBLIC_URL}/app/
  Console  ${settings.PUBLIC_URL}/console/
  API      ${settings.PUBLIC_URL}/openapi.json
`);
}

await start().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
