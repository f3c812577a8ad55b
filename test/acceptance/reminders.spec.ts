import { getReminders, saveReminders } from '@campus/core/features/reminders/contract';
import type { Page } from '@playwright/test';
import { MONDAY_AT_TWO, seedTimetable } from '../scenarios/shuttles';
import { button, openAsGuest, openSignedIn, openTab, refresh, signOut } from '../support/app';
import { expect, setTime, test } from '../support/browser-test';
import type { TestCampus } from '../support/campus';
import { buildFeed, CALENDAR_HEADER, joinLines, zipFeed } from '../support/gtfs';
import { recordNotifications } from '../support/notifications';
import { buildReminder, buildReminders } from '../support/reminders';
import { chooseAccount } from '../support/sign-in';

test.use({ campusOptions: { now: MONDAY_AT_TWO } });

const getDeleteButtons = (page: Page) => button(page, /^Delete reminder for/);

async function saveReminder(page: Page, departureTime: string) {
  await openTab(page, 'Shuttles');
  await button(page, /^Blue Line/).click();
  await button(page, new RegExp(`^${departureTime}`)).click();
  await page.getByRole('radio', { name: '10 minutes before' }).click();
  await button(page, 'Save reminder').click();
}

async function returnToList(page: Page) {
  await button(page, 'Close').click();
  await openTab(page, 'Shuttles');
}

/** Stores reminders in the student's account, as another device would. */
async function seedAccountReminders(campus: TestCampus, items: ReturnType<typeof buildReminders>) {
  const student = await campus.signIn('student');
  await student(saveReminders, { items });
  return student;
}

test('check 7: a 10-minute reminder for the 14:30 bus is listed for 14:20 and fires then', async ({
  page,
  campus,
  context,
}) => {
  await seedTimetable(campus);
  const notifications = await recordNotifications(context);
  await openSignedIn(page, 'student');
  await saveReminder(page, '2:30');
  await returnToList(page);
  await expect(button(page, /^2:30\sPM Blue Line/)).toContainText(/Alert at 2:20\sPM/);

  await context.clock.pauseAt('2027-03-08T14:19:59-05:00');
  await context.clock.runFor(1000);
  await expect
    .poll(() => notifications)
    .toEqual([
      {
        title: 'Blue Line leaves in 10 minutes',
        body: expect.stringMatching(/^2:30\sPM from Student Union$/),
        shownAt: '2027-03-08T19:20:00.000Z',
      },
    ]);
});

test('check 8: a 10-minute reminder for the 14:05 bus is refused at 14:00', async ({ page, campus }) => {
  await seedTimetable(campus);
  await openAsGuest(page);
  await saveReminder(page, '2:05');
  await expect(page.getByRole('alert')).toContainText('That reminder would be in the past');
  await returnToList(page);
  await expect(getDeleteButtons(page)).toHaveCount(0);
});

test("a reminder for Friday's 25:10 trip, set at 00:50 on Saturday, fires at 01:00", async ({
  page,
  campus,
  context,
}) => {
  await setTime(campus, context, '2027-03-13T00:50:00-05:00');
  const fridaysOnly = joinLines(CALENDAR_HEADER, 'daily,0,0,0,0,1,0,0,20270101,20271231');
  await campus.import(
    'shuttles',
    'night.zip',
    zipFeed(buildFeed(['25:10'], { 'calendar.txt': fridaysOnly })),
  );
  const notifications = await recordNotifications(context);
  await openAsGuest(page);
  await saveReminder(page, '1:10');
  await expect(page.getByRole('alert')).toContainText(/Reminder set for 1:00\sAM/);

  await context.clock.pauseAt('2027-03-13T00:59:59-05:00');
  await context.clock.runFor(1000);
  await expect.poll(() => notifications).toMatchObject([{ shownAt: '2027-03-13T06:00:00.000Z' }]);
});

test('with notifications denied, a reminder is saved with a banner that no alert will fire', async ({
  page,
  campus,
  context,
}) => {
  await seedTimetable(campus);
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await openAsGuest(page);
  await saveReminder(page, '2:30');
  await returnToList(page);
  await expect(getDeleteButtons(page)).toHaveCount(1);
  await expect(page.getByRole('status')).toContainText('Notifications are off, so no alert will fire.');
});

test("a new install restores the account's reminders, and a browser notes its limit", async ({
  page,
  campus,
  context,
}) => {
  await seedTimetable(campus);
  await seedAccountReminders(campus, [buildReminder(30)]);
  const notifications = await recordNotifications(context);
  await openSignedIn(page, 'student');
  await openTab(page, 'Shuttles');
  await expect(page.getByRole('status')).toHaveText('A browser can alert you only while this page is open.');

  await context.clock.fastForward('20:00');
  await expect.poll(() => notifications).toHaveLength(1);
});

test("sign-out cancels the account's reminders on the device", async ({ page, campus, context }) => {
  await seedTimetable(campus);
  await seedAccountReminders(campus, [buildReminder(30)]);
  const notifications = await recordNotifications(context);
  await openSignedIn(page, 'student');
  await openTab(page, 'Shuttles');
  await expect(getDeleteButtons(page)).toHaveCount(1);
  await signOut(page);

  // The guest's later reminder proves that the account's had its chance to fire.
  await saveReminder(page, '3:00');
  await expect(button(page, 'Done')).toBeVisible();
  await context.clock.fastForward('50:00');
  await expect.poll(() => notifications).toMatchObject([{ body: expect.stringMatching(/^3:00/) }]);
});

test("a guest's reminder joins the account at sign-in, and the user is told if that passes 20", async ({
  page,
  campus,
}) => {
  await seedTimetable(campus, ['14:30', ...Array.from({ length: 20 }, (_, minutes) => `15:${minutes}`)]);
  const student = await seedAccountReminders(campus, buildReminders(20));
  await openAsGuest(page);
  await saveReminder(page, '2:30');
  await button(page, 'Done').click();
  await openTab(page, 'More');
  await button(page, 'Sign in').click();
  await chooseAccount(page, 'student');

  await expect(page.getByRole('alert')).toContainText('only the soonest were kept');
  await expect
    .poll(async () => (await student(getReminders, {})).items.filter(({ status }) => status === 'scheduled'))
    .toMatchObject([{ departsAt: '2027-03-08T19:30:00.000Z' }, ...buildReminders(19)]);
});

test('reminders set and deleted offline apply at once, and sync on reconnect', async ({
  page,
  campus,
  context,
}) => {
  await seedTimetable(campus);
  const student = await campus.signIn('student');
  const listStatuses = async () => (await student(getReminders, {})).items.map(({ status }) => status);
  await openSignedIn(page, 'student');
  await saveReminder(page, '2:30');
  await returnToList(page);
  await expect.poll(listStatuses).toEqual(['scheduled']);

  await context.setOffline(true);
  await saveReminder(page, '3:00');
  await returnToList(page);
  await button(page, /^Delete reminder for 2:30/).click();
  await expect(getDeleteButtons(page)).toHaveAccessibleName(/3:00/);

  await context.setOffline(false);
  await expect.poll(listStatuses).toEqual(['cancelled', 'scheduled']);
});

test('a new timetable removes the reminder whose bus it drops, and says so', async ({ page, campus }) => {
  await seedTimetable(campus);
  await seedAccountReminders(campus, [buildReminder(30), buildReminder(60)]);
  await openSignedIn(page, 'student');
  await openTab(page, 'Shuttles');
  await expect(getDeleteButtons(page)).toHaveCount(2);

  // The 15:00 trip remains, under another trip id.
  await seedTimetable(campus, ['15:00']);
  await refresh(page);
  await expect(page.getByRole('status').first()).toContainText(
    /The 2:30\sPM Blue Line from Student Union is no longer on the timetable/,
  );
  await expect(getDeleteButtons(page)).toHaveAccessibleName(/3:00/);
});
