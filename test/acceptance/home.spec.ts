import type { Page } from '@playwright/test';
import { seedBalance } from '../scenarios/billing';
import { seedGuestHome } from '../scenarios/home';
import { button, card, openAsGuest, openSignedIn, openTab, screenTitle } from '../support/app';
import { expect, test } from '../support/browser-test';

const getCardTitles = (page: Page) => page.getByRole('region').getByRole('heading', { level: 2 });

test("check 1: a guest's Home shows news and event cards, and no Billing", async ({ page, campus }) => {
  const { articleTitle, eventTitle } = await seedGuestHome(campus);
  await openAsGuest(page);

  await expect(card(page, 'News')).toContainText(articleTitle);
  await expect(card(page, 'Events')).toContainText(eventTitle);
  await expect(card(page, 'Your classes')).toContainText('Sign in to see this');
  await expect(page.getByText('Billing')).toHaveCount(0);
});

test('pressing the current tab scrolls Home to the top', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await openAsGuest(page);
  await button(page, 'Edit Home').scrollIntoViewIfNeeded();
  await expect(screenTitle(page)).not.toBeInViewport();

  await openTab(page, 'Home');
  await expect(screenTitle(page)).toBeInViewport();
});

test('a card whose request hangs does not block the others', async ({ page, campus }) => {
  await seedBalance(campus);
  await page.route('**/me/courses', () => undefined);
  await openSignedIn(page, 'student');

  await expect(card(page, 'Billing')).toContainText('$123.45');
  await expect(card(page, 'Courses').getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test("a lecturer's Home has classes and courses, and no points", async ({ page }) => {
  await openSignedIn(page, 'lecturer');
  await expect(getCardTitles(page)).toContainText(['Classes', 'Courses']);
  await expect(card(page, 'Points')).toHaveCount(0);
});

test('my home: a reordered and hidden card stay so after a restart', async ({ page, campus }) => {
  await seedGuestHome(campus);
  await openAsGuest(page);
  await button(page, 'Edit Home').click();
  await button(page, 'Move Events up').click();
  await page.getByRole('switch', { name: 'Your classes' }).click();
  await button(page, 'Back').click();
  await expect(getCardTitles(page).first()).toHaveText('Events');

  await page.reload();
  await expect(getCardTitles(page)).toContainText(['Events', 'News']);
  await expect(card(page, 'Your classes')).toHaveCount(0);
});

test('my home: emergency numbers are one tap away, offline', async ({ page, context }) => {
  await openAsGuest(page);
  await context.setOffline(true);
  await button(page, 'Emergency numbers').click();
  await expect(button(page, /^Call Campus police/)).toContainText('+1 607 555 0111');
});
