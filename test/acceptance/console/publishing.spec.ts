import type { Page } from '@playwright/test';
import { button, openSignedIn, refresh } from '../../support/app';
import { expect, openConsole, openMenuPage, saveWith, test } from '../../support/console';
import { type PublishingCase, publishingCases } from './publishing-cases';

async function saveDraft(page: Page, { contentType, inputs, selections = {} }: PublishingCase) {
  await openMenuPage(page, `/${contentType}`);
  await page.getByRole('link', { name: /^New / }).click();
  for (const [label, text] of Object.entries(inputs))
    await page.getByLabel(label, { exact: true }).fill(text);
  for (const [label, option] of Object.entries(selections)) {
    await page.getByRole('combobox', { name: label }).click();
    await page.getByRole('option', { name: option }).click();
  }
  await saveWith(page, 'Save draft');
}

async function refreshScreen(appPage: Page, { appSearch }: PublishingCase) {
  await appPage.bringToFront();
  if (!appSearch) return refresh(appPage);
  await appPage.reload();
  await appPage.getByRole('searchbox').fill(appSearch);
  await expect(appPage.getByText(/^(No|\d+) results?$/)).toBeAttached();
}

test('for each content type, the app hides a draft and shows it once published', async ({
  page,
  context,
  campus,
}) => {
  test.slow();
  const editableTypes = campus.context.features
    .flatMap(({ content = [] }) => content)
    .filter(({ fixed }) => !fixed);
  expect(publishingCases.map(({ contentType }) => contentType).sort()).toEqual(
    editableTypes.map(({ type }) => type.name).sort(),
  );

  const appPage = await context.newPage();
  await openSignedIn(appPage, 'student');
  await openConsole(page, 'editor');

  for (const publishingCase of publishingCases) {
    await test.step(publishingCase.contentType, async () => {
      const record = appPage.getByText(publishingCase.expectedText).filter({ visible: true });
      // Chromium throttles a background tab to one frame a second, which slows each click.
      await page.bringToFront();
      await saveDraft(page, publishingCase);
      await publishingCase.seed?.(campus);
      await appPage.goto(`/app${publishingCase.appPath}`);
      await refreshScreen(appPage, publishingCase);
      await expect(record).toHaveCount(0);

      await page.bringToFront();
      await saveWith(page, 'Publish');
      await refreshScreen(appPage, publishingCase);
      await expect(record.first()).toBeVisible();
    });
  }
});

test('alumniPersona: an admin turns the flag on and the app offers Alumni', async ({ page }) => {
  await openConsole(page, 'admin', '/flags');
  await page.getByRole('switch', { name: 'Alumni persona' }).click();
  await expect(page.getByRole('switch', { name: 'Alumni persona' })).toBeChecked();

  await page.goto('/app/');
  await expect(button(page, /^Alumni/)).toBeVisible();
});
