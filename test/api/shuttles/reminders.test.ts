import { HOUR } from '@campus/core/campus-time';
import { getReminders, type LeadMinutes, saveReminders } from '@campus/core/features/reminders/contract';
import { cancelReminder } from '@campus/core/features/reminders/rules';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { MONDAY_AT_TWO } from '../../scenarios/shuttles';
import { startCampus, type TestCampus } from '../../support/campus';
import { buildReminder, buildReminders } from '../../support/reminders';
import { someone } from '../../support/sign-in';

let campus: TestCampus;
let student: Awaited<ReturnType<TestCampus['signIn']>>;

beforeAll(async () => {
  campus = await startCampus();
});
beforeEach(async () => {
  campus.clock.set(MONDAY_AT_TWO);
  student = await campus.signIn(someone());
});
afterAll(() => campus.close());

const listScheduled = async () =>
  (await student(getReminders, {})).items.filter(({ status }) => status === 'scheduled');

test('a reminder for 14:30 with a 10-minute lead is stored with notifyAt 14:20', async () => {
  await student(saveReminders, { items: [buildReminder(30)] });
  expect(await listScheduled()).toMatchObject([{ notifyAt: '2027-03-08T19:20:00.000Z' }]);
});

test("a reminder in the past by the server's clock is refused", async () => {
  expect(await student(saveReminders, { items: [buildReminder(5)] })).toEqual({
    items: [],
    refused: [{ id: 'reminder-5', reason: 'past' }],
  });
});

test('a lead other than 5, 10 or 15 minutes is invalid', async () => {
  const items = [buildReminder(30, { leadMinutes: 7 as LeadMinutes })];
  await expect(student(saveReminders, { items })).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a retried request stores one reminder', async () => {
  await student(saveReminders, { items: [buildReminder(30)] });
  await student(saveReminders, { items: [buildReminder(30)] });
  expect(await listScheduled()).toHaveLength(1);
});

test('the 21st reminder is refused', async () => {
  const { refused } = await student(saveReminders, { items: buildReminders(21) });
  expect(refused).toEqual([{ id: 'reminder-80', reason: 'limit' }]);
});

test('30 parallel requests leave the soonest 20', async () => {
  await Promise.all(buildReminders(30).map((reminder) => student(saveReminders, { items: [reminder] })));
  expect(await listScheduled()).toEqual(buildReminders(20));
});

test('a stale device cannot restore a deleted reminder', async () => {
  const reminder = buildReminder(30);
  for (const change of [reminder, cancelReminder(reminder), reminder])
    await student(saveReminders, { items: [change] });
  expect(await listScheduled()).toEqual([]);
});

test('another user cannot read a reminder', async () => {
  await student(saveReminders, { items: [buildReminder(30)] });
  const otherUser = await campus.signIn(someone());
  expect(await otherUser(getReminders, {})).toEqual({ items: [] });
});

test('another user cannot cancel a reminder by its id', async () => {
  await student(saveReminders, { items: [buildReminder(30)] });
  const otherUser = await campus.signIn(someone());
  await otherUser(saveReminders, { items: [cancelReminder(buildReminder(30))] });
  expect(await listScheduled()).toHaveLength(1);
});

test('the hourly job erases reminders whose bus left over an hour ago', async () => {
  await student(saveReminders, { items: [buildReminder(30), buildReminder(180)] });
  campus.clock.advance(2 * HOUR);
  await campus.runJob('erase_past_reminders');
  const rows = await campus.db
    .selectFrom('reminders')
    .select('id')
    .where('userId', '=', student.viewer.userId)
    .execute();
  expect(rows).toEqual([{ id: 'reminder-180' }]);
});
