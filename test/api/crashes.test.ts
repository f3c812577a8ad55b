import { DAY, MINUTE } from '@campus/core/campus-time';
import { type CrashReport, reportCrash } from '@campus/core/features/crashes/contract';
import { listFindings } from '@campus/core/features/data-health/contract';
import { listCrashes, MAX_STORED_CRASHES } from '@campus/server/features/crashes/crash-store';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import type { TestCampus } from '../support/campus';

const report: CrashReport = {
  errorName: 'TypeError',
  component: 'Billing',
  frames: ['BillingScreen billing.js:1:200'],
  platform: 'ios',
  appVersion: '1.0.0',
};

const postReport = (campus: TestCampus, payload: object) =>
  campus.http.inject({ method: 'POST', url: '/crashes', payload });

async function listCrashFindings(campus: TestCampus, account: 'admin' | 'editor') {
  const client = await campus.signIn(account);
  const { items } = await client(listFindings, {});
  return items.filter(({ key }) => key.startsWith('crash '));
}

test('identical reports are counted in one row', async ({ campus }) => {
  await Promise.all([1, 2, 3].map(() => campus.guest(reportCrash, report)));
  expect(await listCrashes(campus.context)).toMatchObject([{ report, reportCount: 3 }]);
});

test('a field outside the contract is not stored', async ({ campus }) => {
  await postReport(campus, { ...report, message: 'No bill for Maya Okafor' });
  const [crash] = await listCrashes(campus.context);
  expect(crash?.report).toEqual(report);
});

test('free text in a stack frame is refused', async ({ campus }) => {
  const response = await postReport(campus, { ...report, frames: ['maya.okafor@wrenfield.example'] });
  expect(response.statusCode).toBe(400);
});

test('an address can send 60 reports a minute', async ({ campus }) => {
  for (let count = 0; count < 60; count++) expect((await postReport(campus, report)).statusCode).toBe(200);
  expect((await postReport(campus, report)).statusCode).toBe(429);
});

test('a new crash evicts an older one once the table is full', async ({ campus }) => {
  const lastReportedAt = new Date(campus.clock.now() - MINUTE);
  const rows = Array.from({ length: MAX_STORED_CRASHES }, (_, index) => ({
    fingerprint: String(index),
    report,
    reportCount: 1,
    lastReportedAt,
  }));
  await campus.db.insertInto('crashes').values(rows).execute();

  await campus.guest(reportCrash, { ...report, component: 'Map' });

  const crashes = await listCrashes(campus.context);
  expect(crashes).toHaveLength(MAX_STORED_CRASHES);
  expect(crashes.map((crash) => crash.report.component)).toContain('Map');
});

test('a crash is erased 30 days after its last report', async ({ campus }) => {
  await campus.guest(reportCrash, report);
  campus.clock.advance(DAY);
  await campus.guest(reportCrash, { ...report, component: 'Map' });

  campus.clock.advance(29 * DAY);
  await campus.runJob('erase_expired_crashes');

  expect(await listCrashes(campus.context)).toMatchObject([{ report: { component: 'Map' } }]);
});

test('a recent crash is a data-health finding for admins only', async ({ campus }) => {
  await campus.guest(reportCrash, report);
  expect(await listCrashFindings(campus, 'admin')).toMatchObject([
    { title: 'TypeError in Billing, version 1.0.0 on iOS' },
  ]);
  expect(await listCrashFindings(campus, 'editor')).toEqual([]);
});
