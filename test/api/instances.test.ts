import { isoInstant } from '@campus/core/campus-time';
import {
  endSession,
  redeemSignInCode,
  refreshSession,
} from '@campus/core/features/accounts/sign-in-contract';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import { newsContent } from '@campus/core/features/news/content';
import { openDatabase } from '@campus/server/db/database';
import { migrate } from '@campus/server/db/migrate';
import { features } from '@campus/server/features/index';
import { type Job, runJobs } from '@campus/server/jobs/jobs';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getTokenStatus } from '../support/access-token';
import { campusWith } from '../support/api-test';
import type { TestCampus } from '../support/campus';
import { createDatabase } from '../support/databases';
import { newSignIn, queryOf, visitSignOn } from '../support/sign-on-visit';

async function startTwoInstances() {
  const first = await campusWith({});
  const { DATABASE_URL, PUBLIC_URL } = first.context.settings;
  return [first, await campusWith({ env: { DATABASE_URL, PUBLIC_URL } })] as const;
}

async function startJobRunners(instances: readonly TestCampus[], ...jobs: Job[]) {
  const runners = await Promise.all(
    instances.map(({ context }) => runJobs({ ...context, features: [{ jobs }] })),
  );
  for (const runner of runners) onTestFinished(() => runner.stop());
  return runners;
}

async function waitForEmptyQueue({ db }: TestCampus) {
  await expect
    .poll(async () => (await sql`select id from graphile_worker.jobs`.execute(db)).rows)
    .toEqual([]);
}

test('a sign-in begun on one instance ends on another', async () => {
  const [first, second] = await startTwoInstances();
  const { path, verifier } = newSignIn(`${first.url}/app/`);
  const callbackUrl = await visitSignOn(first.url + path, { account: 'diego.ramos' }, /oidc\/callback\?/);
  const { code = '' } = queryOf(await visitSignOn(callbackUrl.replace(first.url, second.url), {}));

  const tokens = await first.guest(redeemSignInCode, { code, verifier });
  expect((await second.guest(refreshSession, tokens)).profile.displayName).toBe('Diego Ramos');
});

// The clocks are frozen in the next two tests, so only a change signal can invalidate the second instance's cache.
test('a sign-out on one instance reaches the other', async () => {
  const [first, second] = await startTwoInstances();
  const { tokens } = await first.signIn('student');
  expect(await getTokenStatus(second, tokens.accessToken)).toBe(200);

  await first.guest(endSession, tokens);
  await expect.poll(() => getTokenStatus(second, tokens.accessToken)).toBe(401);
});

test('an article published on one instance reaches the other', async () => {
  const [first, second] = await startTwoInstances();
  const getArticles = async () => (await second.http.inject('/news')).json().items;
  expect(await getArticles()).toEqual([]);

  const fields = { title: 'Library extends hours', publishedAt: isoInstant(first.clock.now()) };
  await (
    await first.signIn('editor')
  )(editingEndpoints(newsContent).create, { draft: false, fields });
  await expect.poll(getArticles).toMatchObject([{ title: fields.title }]);
});

test('each queued job runs once', async () => {
  const instances = await startTwoInstances();
  const expected = Array.from({ length: 20 }, (_, index) => `job_${index}`);
  const completed: string[] = [];
  const jobs = expected.map((name): Job => ({ name, run: async () => void completed.push(name) }));
  const [runner] = await startJobRunners(instances, ...jobs);

  for (const name of expected) await runner!.addJob(name, {});
  await waitForEmptyQueue(instances[0]);
  expect(completed.toSorted()).toEqual(expected.toSorted());
});

test('a repeating job runs once when both instances schedule it', async () => {
  const instances = await startTwoInstances();
  // The scheduler reads the system clock, and checks it again after each 50 ms until the minute starts.
  const minuteStart = new Date().setSeconds(0, 0);
  vi.setSystemTime(minuteStart - 50);
  onTestFinished(() => void vi.useRealTimers());
  const run = vi.fn<Job['run']>();
  const runners = await startJobRunners(instances, { name: 'tick', repeats: 'every-minute', run });

  const scheduled = runners.map(
    ({ events }) => new Promise((resolve) => events.once('cron:scheduled', resolve)),
  );
  vi.setSystemTime(minuteStart);
  await Promise.all(scheduled);
  await waitForEmptyQueue(instances[0]);
  expect(run).toHaveBeenCalledOnce();
});

test('instances that start together apply each migration once', async () => {
  const url = await createDatabase({ migrated: false });
  const databases = [openDatabase(url), openDatabase(url), openDatabase(url)] as const;
  for (const { pool } of databases) onTestFinished(() => pool.end());

  await Promise.all(databases.map((database) => migrate(database, features)));
  const { rows } = await databases[0].pool.query('select name from kysely_migration');
  const expected = features.flatMap(({ migrations = {} }) => Object.keys(migrations));
  expect(rows.map(({ name }) => name).sort()).toEqual(expected.sort());
});
