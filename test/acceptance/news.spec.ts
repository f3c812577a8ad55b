import { listNews } from '@campus/core/features/news/contract';
import { seedArticles } from '../scenarios/news';
import { button, openAsGuest, readStore, screenTitle, tabTo, waitUntilInstalled } from '../support/app';
import { expect, test } from '../support/browser-test';
import { buildRss, buildRssItem } from '../support/feed-documents';

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 10: offline after one sync, News shows cached articles with "Last updated"', async ({
    campus,
    context,
    page,
  }) => {
    const { title, text } = await seedArticles(campus);
    await openAsGuest(page);
    await expect.poll(() => readStore(page, 'shared')).toContain(text);
    await waitUntilInstalled(page);

    await context.setOffline(true);
    await page.reload();
    await button(page, 'News').click();
    await expect(screenTitle(page)).toHaveText('News');
    await expect(page.getByText(/^Last updated 9:0\d\sAM$/).filter({ visible: true })).toBeVisible();
    await button(page, new RegExp(title)).click();
    await expect(page.getByText(text)).toBeVisible();
  });
});

test("a feed's markup stays text, and only its safe link opens", async ({ campus, context, page }) => {
  const title = 'Why <img src=x onerror=alert(1)> is harmless';
  const description = `<script>throw new Error('executed')</script>
    <p><a href="javascript:alert(1)">Unsafe link</a> and <a href="${campus.url}/healthz">safe link</a></p>`;
  await campus.import('news', 'news.xml', buildRss(buildRssItem(title, { description })));
  await openAsGuest(page);
  await tabTo(button(page, /harmless/));
  await page.keyboard.press('Enter');
  await expect(screenTitle(page)).toHaveText(title);
  await expect(page.getByRole('link', { name: /safe link/ })).toHaveText(['safe link']);

  const popup = context.waitForEvent('page');
  await tabTo(page.getByRole('link', { name: 'safe link' }));
  await page.keyboard.press('Enter');
  await expect(await popup).toHaveURL(`${campus.url}/healthz`);
});

test("Share copies the article's address", async ({ campus, context, page }) => {
  await seedArticles(campus);
  const { id } = (await campus.guest(listNews, {})).items[0]!;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAsGuest(page, `/news/${id}`);
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${campus.url}/app/news/${id}`);
});

test('search finds an article beyond the synced page', async ({ campus, page }) => {
  const recentItems = Array.from({ length: 30 }, (_, index) => buildRssItem(`Recent ${index}`));
  const oldItem = buildRssItem('Time capsule opened', { pubDate: '1 Mar 2025' });
  await campus.import('news', 'news.xml', buildRss(...recentItems, oldItem));
  await openAsGuest(page, '/search');
  await page.getByRole('searchbox').fill('capsule');
  await button(page, /Time capsule/).click();
  await expect(screenTitle(page)).toHaveText('Time capsule opened');
});
