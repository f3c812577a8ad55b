import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createBillingSource, createCourseSource } from '../../adapters/src/http';
import { serveOnLoopback } from '../support/loopback-server';
import { adapterHost, patient, student } from './adapter-host';

const account = { balanceCents: 0, updatedAt: '2027-03-08T05:00:00.000Z', transactions: [] };
const settled = {
  universityId: 'W1',
  hasAccount: true,
  currency: 'USD',
  account: { ...account, dueDate: null },
};

function answerWith(reply, status = 200) {
  return serveOnLoopback(async (request, response) => {
    const asksProperly =
      request.headers.authorization === 'Bearer secret' && (await json(request)).universityId === 'W1';
    response.writeHead(asksProperly ? status : 400).end(JSON.stringify(reply));
  });
}

const billingAt = (url, signal = patient) =>
  createBillingSource(adapterHost({ BILLING_URL: url, BILLING_TOKEN: 'secret' })).accountOf(student, signal);

test('no account and a zero balance are different answers', async () => {
  expect(await billingAt(await answerWith({ universityId: 'W1', hasAccount: false }))).toBeNull();
  expect(await billingAt(await answerWith(settled))).toEqual(account);
});

test.each([
  ['about another person', { ...settled, universityId: 'W2' }, 200, 'another person'],
  ['in another currency', { ...settled, currency: 'CAD' }, 200, 'another currency'],
  [
    'in dollars, not cents',
    { ...settled, account: { ...account, balanceCents: 123.45 } },
    200,
    'account.balanceCents',
  ],
  ['that says nothing', { universityId: 'W1' }, 200, 'hasAccount'],
  ['of 404, which a wrong address also gives,', {}, 404, 'status 404'],
])('a reply %s is a failure', async (_, reply, status, message) => {
  await expect(billingAt(await answerWith(reply, status))).rejects.toThrow(message);
});

test('a call that is given up lets go of its connection', async () => {
  const caller = new AbortController();
  await expect(billingAt(await serveOnLoopback(() => caller.abort()), caller.signal)).rejects.toThrow(
    'aborted',
  );
});

test('a grade is passed on only where the reply says that it is released', async () => {
  const course = {
    id: '1',
    code: 'CS 1',
    title: 'Programs',
    term: 'Spring',
    unreadCount: null,
    grade: 'A',
    externalUrl: 'https://learn.example/1',
  };
  const url = await answerWith({ universityId: 'W1', courses: [course, { ...course, gradeReleased: true }] });
  const courses = await createCourseSource(
    adapterHost({ COURSES_URL: url, COURSES_TOKEN: 'secret' }),
  ).coursesOf(student, patient);
  expect(courses.map(({ grade }) => grade)).toEqual([undefined, 'A']);
});
