import { button, openAsGuest, screenTitle } from '../support/app';
import { expect, test } from '../support/browser-test';

test('a 2,000-row list stays virtualized and scrolled while a screen covers it', async ({ page, campus }) => {
  const rows = Array.from({ length: 2000 }, (_, index) => `H${index},Hall ${1000 + index},42.73,-75.3`);
  await campus.import('buildings', 'buildings.csv', ['code,name,lat,lng', ...rows].join('\n'));
  await openAsGuest(page, '/buildings');
  await button(page, /^Hall 1000/).hover();
  const lastRow = button(page, /^Hall 2999/);
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(lastRow).toBeInViewport({ timeout: 500 });
  }).toPass();

  await lastRow.click();
  await expect(screenTitle(page)).toHaveText('Hall 2999');
  expect(await page.getByText(/^Hall \d+$/).count()).toBeLessThan(100);

  await button(page, 'Back').click();
  await expect(lastRow).toBeInViewport();
});
