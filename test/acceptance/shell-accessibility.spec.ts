import type { Page } from '@playwright/test';
import { seedGuestHome } from '../scenarios/home';
import {
  button,
  card,
  expectAccessible,
  expectFitsLargeText,
  openAsGuest,
  screenTitle,
  tabTo,
} from '../support/app';
import { expect, test } from '../support/browser-test';

async function auditScreen(page: Page) {
  await expectAccessible(page);
  await expectFitsLargeText(page);
}

test('the picker, Home, More and the settings screens pass axe and fit large text', async ({
  page,
  campus,
}) => {
  const { articleTitle } = await seedGuestHome(campus);
  await page.goto('/app/');
  await expect(button(page, /^Guest/)).toBeVisible();
  await auditScreen(page);
  await button(page, /^Guest/).click();
  await expect(card(page, 'News')).toContainText(articleTitle);
  await auditScreen(page);

  const textByPath = {
    '/more': 'Feedback and support',
    '/edit-home': 'Choose your cards',
    '/emergency': 'Campus police',
    '/welcome': 'This arranges Home',
    '/more/notifications': 'no alert will fire',
    '/no-such-screen': "This isn't available",
  };
  for (const [path, text] of Object.entries(textByPath)) {
    await page.goto(`/app${path}`);
    await expect(page.getByText(text)).toBeVisible();
    await auditScreen(page);
  }
});

test('by keyboard alone, focus enters a pushed screen and returns to the control that opened it', async ({
  page,
}) => {
  await page.goto('/app/');
  await tabTo(button(page, /^Guest/));
  await page.keyboard.press('Enter');
  await tabTo(button(page, 'Edit Home'));
  await page.keyboard.press('Enter');
  await expect(screenTitle(page)).toHaveText('Edit Home');
  await expect(page.getByRole('main')).toBeFocused();

  const newsSwitch = page.getByRole('switch', { name: 'News' });
  await tabTo(newsSwitch);
  await page.keyboard.press('Space');
  await expect(newsSwitch).not.toBeChecked();

  await tabTo(button(page, 'Back'));
  await page.keyboard.press('Enter');
  await expect(button(page, 'Edit Home')).toBeFocused();
});

test('a sheet fades in unless motion is reduced', async ({ page }) => {
  await openAsGuest(page, '/events');
  await button(page, 'Dates').click();
  const isSheetAnimated = () =>
    page
      .locator('div:has([role="dialog"])')
      .evaluateAll((ancestors) =>
        ancestors.some((element) => getComputedStyle(element).animationName !== 'none'),
      );
  await expect.poll(isSheetAnimated).toBe(true);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(isSheetAnimated).toBe(false);
});
