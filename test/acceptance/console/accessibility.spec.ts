import type { Page } from '@playwright/test';
import { seedUnmatchedLocation } from '../../scenarios/data-health';
import { button, expectAccessible, screenTitle } from '../../support/app';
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
