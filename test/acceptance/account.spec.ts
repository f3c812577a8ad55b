import { json } from 'node:stream/consumers';
import {
  button,
  expectAccessible,
  expectFitsLargeText,
  openSignedIn,
  readStore,
  tabTo,
} from '../support/app';
import { expect, test } from '../support/browser-test';
import { chooseAccount } from '../support/sign-in';

for (const signOn of ['oidc', 'saml'] as const) {
  test.describe(`with a real ${signOn} provider`, () => {
    test.use({ campusOptions: { signOn } });

    test('a link to the Account screen leads through sign-in and back', async ({ page }) => {
      const callback = page.waitForResponse(new RegExp(`/auth/${signOn}/callback`));
      await page.goto('/app/account');
      await button(page, 'Sign in').click();
      await chooseAccount(page, 'studentEmployee');

      expect((await callback).status()).toBe(303);
      await expect(page.getByText('Student · Faculty/Staff')).toBeVisible();
      await expect(page.getByText('W1000002', { exact: true })).toBeVisible();
    });
  });
}

test('a student downloads their data by keyboard', async ({ page, context }) => {
  await openSignedIn(page, 'student', '/account');
  const downloadStarted = context.waitForEvent('download');
  await tabTo(button(page, /^Download my data/));
  await page.keyboard.press('Enter');

  const download = await downloadStarted;
  expect(download.suggestedFilename()).toBe('my-campus-data.json');
  expect(await json(await download.createReadStream())).toMatchObject({
    account: { displayName: 'Maya Okafor' },
  });
});

test('deleting an account erases it on the server and the device', async ({ page, campus }) => {
  await openSignedIn(page, 'student', '/account');
  await button(page, /^Delete my account/).click();
  await button(page, 'Delete for good').click();

  await expect(page.getByRole('alert')).toHaveText('Your account is deleted');
  expect(await campus.db.selectFrom('users').select('id').execute()).toEqual([]);
  await expect.poll(() => readStore(page, 'personal')).not.toContain('Maya');
});

test('a deletion that fails says so and keeps the student signed in', async ({ page }) => {
  await openSignedIn(page, 'student', '/account');
  await page.route('**/me?confirm=delete', (route) => route.abort());
  await button(page, /^Delete my account/).click();
  await button(page, 'Delete for good').click();

  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(button(page, /^Delete my account/)).toBeVisible();
});

test('the Account screen and its confirmation are accessible', async ({ page }) => {
  await openSignedIn(page, 'student', '/account');
  await expect(button(page, /^Delete my account/)).toBeVisible();
  await expectAccessible(page);
  await expectFitsLargeText(page);

  await button(page, /^Delete my account/).click();
  await expect(button(page, 'Delete for good')).toBeVisible();
  await expectAccessible(page);
  await expectFitsLargeText(page);
});
