import type { Page } from '@playwright/test';
import { seedBalance } from '../scenarios/billing';
import { seedCourse } from '../scenarios/courses';
import { button, card, openSignedIn, readStore, refresh, signOut, waitUntilInstalled } from '../support/app';
import { expect, setTime, test } from '../support/browser-test';
import { chooseAccount } from '../support/sign-in';

const PERSONAL_DATA = /Maya|W1000001|Data Structures|balanceCents/;

async function expectNoPersonalData(page: Page) {
  await expect(card(page, 'Your classes')).toContainText('Sign in to see this');
  await expect(card(page, /Courses|Billing/)).toHaveCount(0);
  await expect.poll(() => readStore(page, 'personal')).not.toMatch(PERSONAL_DATA);
  expect(await readStore(page, 'shared')).not.toMatch(PERSONAL_DATA);
}

function listServiceWorkerPaths(page: Page) {
  return page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

test.beforeEach(async ({ page, campus }) => {
  await seedCourse(campus);
  await seedBalance(campus);
  await openSignedIn(page, 'student');
  await expect.poll(() => readStore(page, 'personal')).toContain('Data Structures');
  await expect.poll(() => readStore(page, 'personal')).toContain('balanceCents');
});

test('check 11: sign-out clears the Courses and Billing caches, and Home shows guest cards', async ({
  page,
}) => {
  await signOut(page);
  await expectNoPersonalData(page);
  await expect(card(page, 'News')).toBeVisible();
});

test('a reply that arrives after sign-out is not stored', async ({ page, campus }) => {
  // A new balance makes the reply a full one, not a 304.
  await seedBalance(campus, 500);
  campus.clock.advance(60_000);
  const heldReply = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/me/billing', async (route) => {
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    });
  });
  await button(page, 'Refresh').click();
  const deliverReply = await heldReply;
  await signOut(page);

  const replyFinished = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/me/billing'),
  );
  await deliverReply();
  await replyFinished;
  await refresh(page);
  await expectNoPersonalData(page);
});

test('an ended session keeps the cached data, and "Sign in again" restores it', async ({
  page,
  campus,
  context,
}) => {
  await campus.db.deleteFrom('sessions').execute();
  await setTime(campus, context, '2027-03-08T11:00:00-05:00');
  await refresh(page);
  await expect(card(page, 'Billing')).toHaveText(/Last updated 9:0\d.*\$123\.45/);

  await card(page, 'Billing').getByRole('button', { name: 'Sign in again' }).click();
  await chooseAccount(page, 'student');
  await expect(card(page, 'Billing')).toContainText('$123.45');
  await refresh(page);
  await expect(button(page, 'Sign in again')).toHaveCount(0);
});

test('after 24 hours, courses and billing are erased and the schedule stays', async ({
  page,
  campus,
  context,
}) => {
  await expect.poll(() => readStore(page, 'personal')).toContain('/me/schedule');
  await page.route('**/me/**', (route) => route.abort());
  await setTime(campus, context, '2027-03-09T09:05:00-05:00');
  await page.reload();

  await expect(card(page, 'Billing')).toContainText('Unavailable');
  await expect(card(page, 'Classes')).toContainText('Last updated');
  await expect.poll(() => readStore(page, 'personal')).not.toMatch(/Data Structures|balanceCents/);
});

test.describe('in the installed app', () => {
  test.use({ serviceWorkers: 'allow' });

  test('an offline sign-out leaves nothing on the device, and reaches the server later', async ({
    page,
    campus,
    context,
  }) => {
    await waitUntilInstalled(page);
    await refresh(page);
    await context.setOffline(true);
    await signOut(page);
    await expectNoPersonalData(page);
    expect(await listServiceWorkerPaths(page)).not.toContainEqual(expect.not.stringMatching(/^\/app\//));

    await context.setOffline(false);
    await page.reload();
    await expectNoPersonalData(page);
    await expect.poll(() => campus.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
  });
});
