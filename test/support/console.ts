import type { Page } from '@playwright/test';
import { seedGrants } from '../../dev/sample-campus/grants/seed';
import { test as base, expect } from './browser-test';
import { type Account, chooseAccount } from './sign-in';

/** A browser test at a desk, on a campus where the sample editor and admin hold their grants. */
export const test = base.extend({
  viewport: { width: 1280, height: 900 },
  contextOptions: { reducedMotion: 'reduce' },
  async campus({ campus }, use) {
    await seedGrants(campus.context);
    await use(campus);
  },
});

export async function signInToConsole(page: Page, account: Account) {
  await page.getByRole('button', { name: 'Sign in with your university account' }).click();
  await chooseAccount(page, account);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

/** An account of the test's own needs its grants first, which `campus.signIn(account)` gives it. */
export async function openConsole(page: Page, account: Account, path = '/') {
  await page.goto(`/console${path}`);
  await signInToConsole(page, account);
}

export async function openMenuPage(page: Page, path: string) {
  await page.getByRole('navigation').locator(`[href="/console${path}"]`).click();
}

/** Presses one of a record's buttons for saving, and waits for that save's own toast. */
export async function saveWith(
  page: Page,
  button: 'Publish' | 'Schedule' | 'Save draft' | 'Save' | 'Unpublish',
) {
  const toast = page.getByRole('alert').filter({ hasText: /^Saved/ });
  await page.keyboard.press('Escape');
  await expect(toast).toBeHidden();
  await page.getByRole('button', { name: button, exact: true }).click();
  await expect(toast).toBeVisible();
}

export { expect };
