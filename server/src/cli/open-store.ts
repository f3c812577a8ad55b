import { readCampus } from '../campus-directory';
import type { Store } from '../context';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import type { Feature } from '../feature';
import { systemClock } from '../services/clock';
import { readEnvironment, storageSettings } from '../settings';

/** Runs a command's work on the campus and the database that settings name. */
export type WithStore = <T>(work: (store: Store) => Promise<T>) => Promise<T>;

export function storeOpener(features: readonly Feature[]): WithStore {
  return async (work) => {
    const settings = readEnvironment(storageSettings, process.env);
    const campus = await readCampus(settings.CAMPUS_DIR, systemClock.now());
    const database = openDatabase(settings.DATABASE_URL);
    try {
      await migrate(database, features);
      return await work({ ...database, campus, clock: systemClock });
    } finally {
      await database.pool.end();
    }
  };
}
