import type { Page } from '@playwright/test';
import { seedUnmatchedLocation } from '../../scenarios/data-health';
import { button, expectAccessible, screenTitle, tabTo } from '../../support/app';
import { expect, openConsole, openMenuPage, signInToConsole, test } from '../../support/console';

async function expectPageAccessible(page: Page, title: string | RegExp) {
  await expect(screenTitle(page)).toHaveText(title);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectAccessible(page);
}

test('axe finds nothing on the sign-in page or on any page in the menu', async ({ page, campus }) => {
  test.slow();
  await seedUnmatchedLocation(campus);
  await page.goto('/console/');
  await expectPageAccessible(page, "Editors' console");
  await signInToConsole(page, 'admin');

  for (const link of await page.getByRole('navigation').getByRole('link').all()) {
    await link.click();
    await expectPageAccessible(page, await link.innerText());
  }
});

test('a form that fails validation names its errors accessibly', async ({ page }) => {
  await openConsole(page, 'editor');
  for (const [path, expectedError] of [
    ['/news', 'Title: Required'],
    ['/buildings', 'Latitude: Enter a latitude'],
  ] as const) {
    await openMenuPage(page, path);
    await page.getByRole('link', { name: /^New / }).click();
    await button(page, 'Publish').press('Enter');
    await expect(page.getByRole('alert').filter({ hasText: 'Not saved yet' })).toContainText(expectedError);
    await expectPageAccessible(page, /^New /);
  }
});

test('an editor publishes an article by keyboard alone', async ({ page }) => {
  await openConsole(page, 'editor');
  for (const linkName of ['News', 'New article']) {
    await tabTo(page.getByRole('link', { name: linkName, exact: true }).first());
    await page.keyboard.press('Enter');
  }
  await tabTo(page.getByRole('textbox', { name: 'Title' }));
  await page.keyboard.type('Library extends its hours');
  await tabTo(button(page, 'Publish'));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert').filter({ hasText: /^Saved/ })).toBeVisible();
});
