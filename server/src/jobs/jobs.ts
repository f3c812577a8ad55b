import { dateAt, instantOf } from '@campus/core/campus-time';
import { Logger, run, runMigrations, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { acquireLock, inTransaction } from '../db/database';

/** Work that one instance does in the background. A failed run is tried again later. */
export interface Job {
  /** Lower case, with underscores. */
  name: string;
  repeats?: 'every-minute' | 'hourly' | 'nightly';
  /** Also runs when a server starts. */
  atStart?: boolean;
  run: (context: Context) => Promise<void>;
}

const NIGHTLY_CAMPUS_TIME = '03:00';

export async function migrateJobQueue(pgPool: pg.Pool): Promise<void> {
  await inTransaction(pgPool, async ({ db }) => {
    // The queue's own migrator fails when two instances create its schema together.
    await acquireLock(db, 'job queue');
    await runMigrations({ pgPool, logger: new Logger(() => () => undefined) });
  });
}

export async function runJobs(context: Context): Promise<Runner> {
  const { campus, clock, features, log, pool } = context;
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const night = new Date(instantOf(campus.zone, dateAt(campus.zone, clock.now()), NIGHTLY_CAMPUS_TIME));
  const cron = {
    'every-minute': '* * * * *',
    hourly: '0 * * * *',
    nightly: `${night.getUTCMinutes()} ${night.getUTCHours()} * * *`,
  };
  const runner = await run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[String(level) === 'error' ? 'error' : 'debug'](message)),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => job.run(context)])),
    crontab:
      jobs
        .map(({ name, repeats }) => (repeats ? `${cron[repeats]} ${name} ?max=3&jobKey=${name}\n` : ''))
        .join('') || '\n',
  });
  for (const { name } of jobs.filter(({ atStart }) => atStart))
    await runner.addJob(name, {}, { jobKey: name, maxAttempts: 3 });
  return runner;
}
