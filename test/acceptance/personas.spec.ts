import { getProfile } from '@campus/core/features/accounts/contract';
import { publishArticle, publishResource } from '../scenarios/home';
import { button, card, openAsGuest, openSignedIn, openTab, refresh, screenTitle } from '../support/app';
import { expect, test } from '../support/browser-test';
import { chooseAccount } from '../support/sign-in';

test('check 12: the picker offers Alumni only once alumniPersona is on', async ({ page, campus }) => {
  await page.goto('/app/');
  await expect(button(page, /^Guest/)).toBeVisible();
  await expect(button(page, /^Alumni/)).toHaveCount(0);

  await campus.setFlag('alumniPersona', true);
  await page.reload();
  await expect(button(page, /^Alumni/)).toBeVisible();
});

test.describe('with the Alumni persona picked', () => {
  test.beforeEach(async ({ page, campus }) => {
    await campus.setFlag('alumniPersona', true);
    await publishArticle(campus, 'Reunion weekend returns', ['alumni']);
    await publishArticle(campus, 'Campus tours resume', ['guest']);
    await publishResource(campus, 'Order a transcript', ['alumni']);
    await page.goto('/app/');
    await button(page, /^Alumni/).click();
    await expect(card(page, 'News')).toContainText('Reunion weekend returns');
  });

  test('alumniPersona on: Home has alumni content and no personal card', async ({ page }) => {
    await expect(card(page, 'Resources')).toContainText('Order a transcript');
    await expect(card(page, 'News')).not.toContainText('Campus tours resume');
    await expect(card(page, /classes|courses|billing|check.in/i)).toHaveCount(0);
  });

  test("alumniPersona off again: Home is a guest's until the flag returns", async ({ page, campus }) => {
    await campus.setFlag('alumniPersona', false);
    await refresh(page);
    await expect(card(page, 'News')).toContainText('Campus tours resume');
    await expect(page.getByText(/Reunion weekend|Order a transcript/)).toHaveCount(0);

    await campus.setFlag('alumniPersona', true);
    await refresh(page);
    await expect(card(page, 'News')).toContainText('Reunion weekend returns');
  });
});

test('a cancelled sign-in stays on the picker, with no error', async ({ page }) => {
  await page.goto('/app/');
  await button(page, /^Student/).click();
  await button(page, 'Cancel').click();

  await expect(button(page, /^Guest/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a refused sign-in shows a toast whose Retry signs in', async ({ page }) => {
  await page.goto('/app/');
  await button(page, /^Student/).click();
  await button(page, 'Refuse this sign-in').click();
  await expect(page.getByRole('alert')).toContainText('Sign-in failed');

  await button(page, 'Retry').click();
  await chooseAccount(page, 'student');
  await expect(card(page, 'Courses')).toBeVisible();
});

test('a sign-in with the server unreachable shows a toast and continues as a guest', async ({
  page,
  context,
}) => {
  await page.goto('/app/');
  await expect(button(page, /^Student/)).toBeVisible();
  await context.setOffline(true);
  await button(page, /^Student/).click();

  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(card(page, 'Your classes')).toContainText('Sign in to see this');
});

test('signing in from a locked screen returns to that screen', async ({ page }) => {
  await openAsGuest(page, '/schedule');
  await expect(page.getByText('Sign in to see this')).toBeVisible();
  await button(page, 'Sign in').click();
  await chooseAccount(page, 'student');

  await expect(page).toHaveURL('/app/schedule');
  await expect(screenTitle(page)).toHaveText('Schedule');
  await expect(button(page, 'Sign in')).toHaveCount(0);
});

test('a persona switch is registered with the server', async ({ page, campus }) => {
  const client = await campus.signIn('studentEmployee');
  await openSignedIn(page, 'studentEmployee');
  await openTab(page, 'More');
  await button(page, 'Switch persona').click();
  await button(page, /^Faculty/).click();

  await expect.poll(() => client(getProfile, {})).toMatchObject({ persona: 'staff' });
});
