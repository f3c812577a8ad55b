import { randomBytes } from 'node:crypto';
import { openDatabase } from '@campus/server/db/database';
import { migrate } from '@campus/server/db/migrate';
import { features } from '@campus/server/features/index';
import { administer, databaseUrl, queryOnce } from '../../dev/postgres';

const unique = () => randomBytes(4).toString('hex');

/** Global set-up: migrates the template that each test's database is cloned from. Returns the clean-up. */
export default async function createTemplate() {
  const template = `campus_test_${unique()}`;
  await administer(`create database ${template}`);
  const database = openDatabase(databaseUrl(template));
  await migrate(database, features).finally(() => database.pool.end());
  process.env.TEST_TEMPLATE_DATABASE = template;

  // Each drop waits for a checkpoint. Left to the end and sent together, they share one.
  return async () => {
    const made = await queryOnce(
      databaseUrl('postgres'),
      `select datname from pg_database where starts_with(datname, '${template}')`,
    );
    while (made.length > 0) {
      await Promise.all(
        made.splice(0, 10).map(({ datname }) => administer(`drop database ${datname} with (force)`)),
      );
    }
  };
}

/** The address of a new database, which lasts until the run ends. */
export async function createDatabase({ migrated = true } = {}) {
  const template = process.env.TEST_TEMPLATE_DATABASE;
  const name = `${template}_${unique()}`;
  await administer(`create database ${name} template ${migrated ? template : 'template0'}`);
  return databaseUrl(name);
}
