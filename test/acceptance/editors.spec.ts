import { getEditor } from '@campus/core/features/grants/contract';
import { button, expectAccessible, expectFitsLargeText } from '../support/app';
import { test as consoleTest, expect, openConsole } from '../support/console';
import { startMailServer } from '../support/mail-server';

const test = consoleTest.extend<{ mailServer: Awaited<ReturnType<typeof startMailServer>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async mailServer({}, use) {
    const mailServer = await startMailServer();
    await use(mailServer);
    await mailServer.close();
  },
  campusOptions: ({ mailServer }, use) => use({ services: { mailer: mailServer.mailer } }),
});

test('an admin grants an area', async ({ page, campus }) => {
  await openConsole(page, 'admin', '/editors');
  await button(page, 'Add editor').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Helen Zhao');
  await page.getByLabel('University ID').fill('W2000001');
  await button(page, 'Give access').click();
  await expect(page.getByText('Choose at least one area')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Events' }).check();
  await button(page, 'Give access').click();
  await expect(page.getByText('Helen Zhao: Events')).toBeVisible();
  expect(await (await campus.signIn('lecturer'))(getEditor, {})).toMatchObject({ areas: ['events'] });
});

test('an admin changes an editor’s areas', async ({ page, campus }) => {
  const editor = await campus.signIn('editor');
  await openConsole(page, 'admin', '/editors');
  await button(page, 'Change Sam Whitaker').click();
  await page.getByRole('checkbox', { name: 'News' }).uncheck();
  await button(page, 'Save').click();

  await expect(page.getByText(/^Sam Whitaker: Events, Places/)).toBeVisible();
  expect((await editor(getEditor, {})).areas).not.toContain('news');
});

test('an admin removes an editor who is signed in', async ({ page, campus }) => {
  const editor = await campus.signIn('editor');
  await openConsole(page, 'admin', '/editors');
  await button(page, 'Remove Sam Whitaker').click();
  await button(page, 'Remove access').click();

  await expect(page.getByText('Sam Whitaker: Access removed')).toBeVisible();
  expect(await editor(getEditor, {})).toMatchObject({ areas: [] });
});

test('an invited outside editor signs in with an e-mailed code', async ({ page, mailServer }) => {
  await openConsole(page, 'admin', '/editors');
  await button(page, 'Add editor').click();
  await page.getByRole('radio', { name: /^Outside/ }).check();
  await page.getByRole('textbox', { name: 'Name' }).fill('Robin Ames');
  await page.getByLabel('E-mail address').fill('robin@agency.example');
  await page.getByRole('checkbox', { name: 'News' }).check();
  await button(page, 'Give access').click();
  await expect(page.getByText('An invitation is on its way')).toBeVisible();
  await button(page, 'Sign out').click();

  await button(page, 'Sign in with an e-mailed code').click();
  await page.getByLabel('E-mail address').fill('Robin@agency.example');
  await button(page, 'Send me a code').click();
  await expect.poll(mailServer.getSignInCodes).toHaveLength(1);
  await page.getByRole('textbox', { name: 'Code' }).fill(mailServer.getSignInCodes()[0]!);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Robin Ames')).toBeVisible();
  await expect(page.getByRole('link', { name: 'News', exact: true })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Editors', exact: true })).toBeHidden();
});

test('the code form and the grant dialog are accessible', async ({ page }) => {
  await page.goto('/console/');
  await button(page, 'Sign in with an e-mailed code').click();
  await expectAccessible(page);
  await expectFitsLargeText(page);

  await openConsole(page, 'admin', '/editors');
  await button(page, 'Add editor').click();
  await expectAccessible(page);
  await expectFitsLargeText(page);
});
