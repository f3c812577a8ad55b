import { getBilling } from '@campus/core/features/billing/contract';
import { getConfig } from '@campus/core/features/config/contract';
import { getCourses } from '@campus/core/features/courses/contract';
import { billingFromSettings } from '@campus/server/services/load-adapters';
import { expect, vi } from 'vitest';
import { withFile } from '../../dev/import-text';
import { putSampleRecord } from '../../dev/stand-ins/sources';
import { campusWith, test } from '../support/api-test';

const account = { balanceCents: 12_345, updatedAt: '2027-03-08T05:00:00.000Z', transactions: [] };

test("a grade that is not released is absent from the API's reply", async ({ campus }) => {
  const course = {
    id: '1',
    code: 'CS 240',
    title: 'Data Structures',
    term: 'Spring',
    grade: 'B+',
    externalUrl: 'https://learn.example/1',
  };
  await putSampleRecord(campus.context, 'courses', 'W1000001', [course]);
  const student = await campus.signIn('student');

  const reply = await campus.http.inject({ url: '/me/courses', headers: await student.headers() });
  expect(reply.json().items).toHaveLength(1);
  expect(reply.body).not.toContain('grade');
  expect(reply.headers['cache-control']).toBe('private, no-store');
});

test('billing has the last ten transactions, and staff with no account have none', async ({ campus }) => {
  const transactions = Array.from({ length: 12 }, (_, day) => ({
    id: `t${day}`,
    postedAt: `2027-02-${day + 10}`,
    description: 'Printing',
    amountCents: 50,
  }));
  await putSampleRecord(campus.context, 'billing', 'W1000002', { ...account, transactions });

  const { account: shown } = await (await campus.signIn('studentEmployee'))(getBilling, {});
  expect(shown.transactions).toEqual(transactions.slice(2).reverse());
  expect(await (await campus.signIn('lecturer'))(getBilling, {})).toEqual({ account: null });
});

test('an upstream that hangs gives 503 after 8 seconds, and the next call tries again', async () => {
  const accountOf = vi
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue(account);
  const campus = await campusWith({ services: { billing: { accountOf } } });
  const student = await campus.signIn('student');

  const hanging = student(getBilling, {});
  await expect.poll(() => accountOf).toHaveBeenCalled();
  campus.clock.advance(7999);
  expect(accountOf.mock.calls[0][1].aborted).toBe(false);
  campus.clock.advance(1);
  await expect(hanging).rejects.toMatchObject({ code: 'unavailable' });
  expect(await student(getBilling, {})).toEqual({ account });
});

test('calls for one person share a request for half a minute, and never with another person', async () => {
  const accountOf = vi.fn().mockResolvedValue(account);
  const campus = await campusWith({ services: { billing: { accountOf } } });
  const [maya, diego] = [await campus.signIn('student'), await campus.signIn('studentEmployee')];

  await Promise.all([maya, maya, maya, diego].map((person) => person(getBilling, {})));
  expect(accountOf).toHaveBeenCalledTimes(2);
  campus.clock.advance(30_000);
  await maya(getBilling, {});
  expect(accountOf).toHaveBeenCalledTimes(3);
});

test('a garbled answer is a 503, and a system that is not connected is not offered', async () => {
  const campus = await campusWith({
    services: { billing: null, courses: { coursesOf: async () => [{ id: 7 }] } },
  });
  const student = await campus.signIn('student');

  await expect(student(getCourses, {})).rejects.toMatchObject({ code: 'unavailable' });
  await expect(student(getBilling, {})).rejects.toMatchObject({ code: 'not_found' });
  expect((await campus.guest(getConfig, {})).offers).toMatchObject({ courses: true, billing: false });
});

test("a campus's own module is loaded from settings, and says which of its own are missing", async ({
  campus,
}) => {
  const source = `export function createBillingSource(host) {
    const balanceCents = Number(host.setting('FLAT_FEE'));
    return { accountOf: async () => ({ balanceCents }) };
  }`;
  await withFile('bursar.mjs', source, async ({ path }) => {
    await expect(billingFromSettings({ BILLING_SOURCE: path }, campus.context)).rejects.toThrow(
      'FLAT_FEE: is not set',
    );
    const billing = await billingFromSettings({ BILLING_SOURCE: path, FLAT_FEE: '500' }, campus.context);
    expect(await billing.accountOf()).toEqual({ balanceCents: 500 });
  });
});
