import { type Migration, Migrator } from 'kysely';
import type { Feature } from '../feature';
import { migrateJobQueue } from '../jobs/jobs';
import { SetupError } from '../settings';
import type { Database } from './database';

/** Brings the database up to date. The migrator's lock makes instances that start together take turns. */
export async function migrate({ db, pool }: Database, features: readonly Feature[]): Promise<void> {
  await pool.query('').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Can't use the database that DATABASE_URL names: ${error.message || error.code}`);
  });
  const migrations: Record<string, Migration> = Object.fromEntries(
    features.flatMap((feature) => Object.entries(feature.migrations ?? {})),
  );
  const { error } = await new Migrator({
    db,
    // Each feature has its own range of numbers, so a new migration may sort before one that has run.
    allowUnorderedMigrations: true,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
  await migrateJobQueue(pool);
}
