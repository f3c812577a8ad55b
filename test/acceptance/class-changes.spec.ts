import { changeClass } from '@campus/core/features/class-changes/contract';
import type { Page } from '@playwright/test';
import { seedSchedule, TERM } from '../scenarios/schedule';
import { button, card, openSignedIn, openTab, readStore, refresh } from '../support/app';
import { expect, test } from '../support/browser-test';
import { openConsole } from '../support/console';
import { recordNotifications } from '../support/notifications';

const cancellation = {
  courseId: `${TERM}:101`,
  date: '2027-03-08',
  startTime: '09:30',
  note: 'Read chapter 4.',
  moveTo: null,
};

async function openChangeSheet(page: Page) {
  await openSignedIn(page, 'lecturer');
  await openTab(page, 'Schedule');
  await button(page, 'Cancel or move CS 240').click();
}

test.beforeEach(({ campus }) => seedSchedule(campus));

test('class change: a lecturer cancels a meeting with a note, and undoes it', async ({ page }) => {
  await openChangeSheet(page);
  await page.getByLabel('Note to students').fill('Read chapter 4.');
  await button(page, 'Cancel and tell students').click();
  await expect(button(page, /AM, Data Structures/)).toContainText(/Cancelled\s*Read chapter 4\./);

  await button(page, 'Cancel or move CS 240').click();
  await button(page, 'Undo the cancellation').click();
  await expect(button(page, /AM, Data Structures/)).not.toContainText('Cancelled');
});

test('class change: closing with a typed note asks first, and keeps the note', async ({ page }) => {
  await openChangeSheet(page);
  await page.getByLabel('Note to students').fill('Read chapter 4.');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Note to students')).toHaveValue('Read chapter 4.');
});

test('class change: a move from room 101 to 204 leaves one block, which says that it moved', async ({
  page,
}) => {
  await openChangeSheet(page);
  await page.getByRole('tab', { name: 'Move it' }).click();
  await page.getByLabel('Building and room').fill('ENG 204');
  await button(page, 'Move and tell students').click();

  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(button(page, /^CS 240/)).toContainText(/Moved\s*ENG 204/);
});

test('class change: a student sees a cancellation on Home and gets one notification', async ({
  page,
  campus,
  context,
}) => {
  const notifications = await recordNotifications(context);
  const lecturer = await campus.signIn('lecturer');
  await openSignedIn(page, 'student');
  await expect.poll(() => readStore(page, 'personal')).toContain('seen-personal-announcements');

  await lecturer(changeClass, cancellation);
  await refresh(page);
  await expect(button(page, /AM, Data Structures/).first()).toContainText('Cancelled');
  await expect(button(page, /^Next class/)).toContainText('Linear Algebra');
  await refresh(page);
  await expect.poll(() => notifications).toMatchObject([{ title: 'CS 240 is cancelled on Mon, Mar 8' }]);
});

test("class change: a snow day set in the console cancels a student's classes", async ({
  page,
  campus,
  context,
}) => {
  await campus.signIn('editor');
  await openSignedIn(page, 'student');
  const consolePage = await context.newPage();
  await consolePage.setViewportSize({ width: 1280, height: 900 });
  // The sign-on service would otherwise reuse the student's session.
  await context.clearCookies({ name: /^_session/ });
  await openConsole(consolePage, 'editor', '/snow-day');

  await button(consolePage, 'Cancel classes…').click();
  await button(consolePage, 'Cancel classes and announce').click();
  await expect(button(consolePage, 'Call off Monday, March 8')).toBeVisible();

  await refresh(page);
  await expect(card(page, 'Classes')).toContainText('Classes cancelled: Snow day');
  await expect(button(page, /^Next class/)).toContainText('Mon, Mar 15');
});
