import { listCrashes } from '@campus/server/features/crashes/crash-store';
import type { Page } from '@playwright/test';
import { seedGuestHome } from '../scenarios/home';
import {
  button,
  card,
  openAsGuest,
  openTab,
  readStore,
  screenTitle,
  waitUntilInstalled,
} from '../support/app';
import { expect, test } from '../support/browser-test';

function truncateStoredValues(page: Page) {
  return page.evaluate(async () => {
    const waitFor = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitFor(indexedDB.open('app-shared'));
    const entries = database.transaction('entries', 'readwrite').objectStore('entries');
    for (const key of await waitFor(entries.getAllKeys())) entries.put('{"state":{"da', key);
    await new Promise((resolve) => (entries.transaction.oncomplete = resolve));
  });
}

test('a later start draws Home while every API request is pending', async ({ page, campus }) => {
  const { articleTitle } = await seedGuestHome(campus);
  await openAsGuest(page);
  await expect.poll(() => readStore(page, 'shared')).toContain(articleTitle);
  const pendingPaths: string[] = [];
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => void pendingPaths.push(new URL(route.request().url()).pathname),
  );

  await page.reload({ waitUntil: 'commit' });

  await expect(card(page, 'News')).toContainText(articleTitle);
  await expect.poll(() => pendingPaths).toContain('/news/headlines');
});

test('the app starts with a corrupt device store', async ({ page, campus }) => {
  const { articleTitle } = await seedGuestHome(campus);
  await openAsGuest(page);
  await expect.poll(() => readStore(page, 'shared')).toContain(articleTitle);
  await truncateStoredValues(page);

  await openAsGuest(page);
  await expect(card(page, 'News')).toContainText(articleTitle);
});

test('the app works with a full device store', async ({ page, campus }) => {
  const { articleTitle } = await seedGuestHome(campus);
  await page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await page.goto('/app/');
  await button(page, /^Guest/).click();
  await expect(card(page, 'News')).toContainText(articleTitle);
});

test('one unreadable record does not blank its list', async ({ page, campus }) => {
  const { articleTitle } = await seedGuestHome(campus);
  const { items } = (await campus.http.inject('/news/headlines')).json();
  await page.route('**/news/headlines', (route) => route.fulfill({ json: { items: [{ id: 7 }, ...items] } }));
  await openAsGuest(page);
  await expect(card(page, 'News')).toContainText(articleTitle);
});

test('a card recovers by itself after an outage', async ({ page, campus }) => {
  const { articleTitle } = await seedGuestHome(campus);
  await page.route('**/news/headlines', (route) => route.abort());
  await openAsGuest(page);
  await expect(card(page, 'News')).toContainText('Unavailable');

  await page.unrouteAll();
  await page.clock.fastForward(30_000);
  await expect(card(page, 'News')).toContainText(articleTitle);
});

test('a screen that throws is reported without its message, and the tabs keep working', async ({
  page,
  campus,
}) => {
  await openAsGuest(page, '/more');
  // Home calls this to compare the device's zone with the campus's.
  await page.evaluate(() => {
    Date.prototype.getTimezoneOffset = () => {
      throw new RangeError('Maya Okafor');
    };
  });
  await openTab(page, 'Home');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await openTab(page, 'More');
  await expect(screenTitle(page)).toHaveText('More');

  await expect
    .poll(() => listCrashes(campus.context))
    .toMatchObject([{ report: { errorName: 'RangeError', component: 'Home', platform: 'web' } }]);
  expect(JSON.stringify(await listCrashes(campus.context))).not.toContain('Maya');
});

test.describe('the installed app', () => {
  test.use({ serviceWorkers: 'allow' });

  test('starts with no network, and opens a screen that it never showed', async ({
    page,
    campus,
    context,
  }) => {
    const { articleTitle } = await seedGuestHome(campus);
    await openAsGuest(page);
    await expect.poll(() => readStore(page, 'shared')).toContain(articleTitle);
    await waitUntilInstalled(page);
    await context.setOffline(true);
    await page.reload();

    await expect(card(page, 'News')).toContainText(articleTitle);
    await expect(card(page, 'News')).toContainText(/Last updated 9:0\d/);
    await openTab(page, 'More');
    await expect(button(page, 'Switch persona')).toBeVisible();
  });
});
