import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { seedCheckIn, seedOpenGame } from '../scenarios/check-in';
import { seedSeason } from '../scenarios/rewards';
import { button, card, expectAccessible, openSignedIn, refresh } from '../support/app';
import { expect, openConsole, test } from '../support/console';

async function openSampleStudentAtDesk(page: Page) {
  await openConsole(page, 'editor', '/desk');
  await page.getByLabel('University id or e-mail').fill('W1000001');
  await page.keyboard.press('Enter');
}

test('rewards: a student sees progress, and staff mark an earned prize collected once', async ({
  campus,
  context,
  page,
}) => {
  await seedCheckIn(campus);
  await seedSeason(campus);
  await openSignedIn(page, 'student', '/rewards');
  await expect(page.getByRole('progressbar', { name: 'Progress to Scarf' })).toHaveAttribute(
    'aria-valuenow',
    '40',
  );
  await expect(page.getByText('30 points to go')).toBeVisible();
  await expect(page.getByText('Ready to collect')).toBeVisible();

  const deskPage = await context.newPage();
  await openSampleStudentAtDesk(deskPage);
  await button(deskPage, 'Mark collected: Towel').click();
  await expect(deskPage.getByRole('row', { name: 'Towel' })).toContainText('Collected: Today');
  await expect(button(deskPage, /^Mark collected/)).toBeHidden();

  await refresh(page);
  await expect(page.getByText('Collected Mar 8')).toBeVisible();
  await expect(page.getByText('30 points to go')).toBeVisible();
});

test('the desk records a credit and its reversal', async ({ campus, page }) => {
  await seedOpenGame(campus);
  await campus.signIn('student');
  await openSampleStudentAtDesk(page);

  await button(page, 'Credit a game').click();
  await expect(page.getByRole('combobox', { name: 'Game' })).toContainText('Volleyball vs Harlow');
  await page.getByLabel('Reason').fill('Flat battery');
  await button(page, 'Credit').click();
  await expect(card(page, 'Maya Okafor')).toContainText('· 20 points in all');

  await button(page, 'Reverse Volleyball vs Harlow').click();
  await page.getByLabel('Reason').fill('Wrong student');
  await button(page, 'Reverse').click();
  await expect(card(page, 'Maya Okafor')).toContainText('· 0 points in all');

  await expect(page.getByRole('row', { name: 'Sam Whitaker' })).toHaveText([
    /Reversal −20.*Wrong student/,
    /Credit \+20.*Flat battery/,
  ]);
});

test('attendance by game has a chart and an export', async ({ campus, page }) => {
  await seedCheckIn(campus);
  await openConsole(page, 'editor', '/attendance');
  await expect(page.getByRole('img', { name: 'Bar chart of check-ins by game' })).toContainText('Mar 8');
  await expectAccessible(page);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '2027-03-08,09:30,Volleyball vs Harlow,Volleyball,Kessler Arena,1',
  );
});
