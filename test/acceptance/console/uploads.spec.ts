import { readFile } from 'node:fs/promises';
import { seedUnmatchedLocation } from '../../scenarios/data-health';
import { button, expectAccessible, openAsGuest } from '../../support/app';
import { expect, openConsole, test } from '../../support/console';
import { createResourcesCsv } from '../../support/uploads';

test('an upload goes from column matching through its preview to the app', async ({ page }) => {
  const csv = 'Group;Service;URL\nStudy;Writing Center;https://example.edu\nStudy;Broken row;\n';
  await openConsole(page, 'editor', '/uploads/resources');
  await page
    .locator('[type=file]')
    .setInputFiles({ name: 'links.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.getByLabel('Column for Title').selectOption('Service');
  await expectAccessible(page);

  await button(page, 'Show what would change').click();
  await expect(page.getByRole('group', { name: 'Added' })).toContainText('Writing Center');
  await expect(page.getByRole('row', { name: '3 URL It is empty. Left out' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Apply these changes').click();
  await expect(page.getByText('Applied.')).toBeVisible();
  await openAsGuest(page, '/resources');
  await expect(page.getByText('Writing Center')).toBeVisible();
});

test('an export downloads with one byte order mark and escaped formulas', async ({ page, campus }) => {
  await campus.import('resources', 'links.csv', createResourcesCsv(['=Café']));
  await openConsole(page, 'editor', '/resources');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeffTitle,.*\r\n'=Café,/);
});

test('one click on the front page matches a location to its building', async ({ page, campus }) => {
  await seedUnmatchedLocation(campus);
  await openConsole(page, 'editor');
  await expect(page.getByLabel('Which building?')).toHaveValue('Harlow Library');
  await button(page, 'Match Harlo Libary').click();
  await expect(page.getByRole('region', { name: 'Event places that match no building' })).toBeHidden();
});
