import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { listEvents } from '@campus/core/features/events/contract';
import { listNews } from '@campus/core/features/news/contract';
import { button, card, expectAccessible, openAsGuest } from '../support/app';
import { expect, openConsole, saveWith, test as consoleTest } from '../support/console';
import { buildRss, buildRssItem } from '../support/feed-documents';

const test = consoleTest.extend<{ feedUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async feedUrl({}, use) {
    const site = createServer((_request, response) => response.end(buildRss(buildRssItem('Comet found'))));
    await once(site.listen(0, '127.0.0.1'), 'listening');
    await use(`http://127.0.0.1:${(site.address() as AddressInfo).port}/news.xml`);
    site.close();
  },
});

test.use({ campusOptions: { env: { FEED_ALLOWED_HOSTS: '127.0.0.1' } } });

test('a feed goes from preview to the app', async ({ campus, feedUrl, page }) => {
  await openConsole(page, 'editor', '/feeds');
  await button(page, 'New feed').click();
  await page.getByLabel('Address').fill(feedUrl);
  await page.getByLabel('Name').fill('Newsroom');
  await button(page, 'Preview').click();
  await expect(page.getByRole('group', { name: 'Added' })).toContainText('Comet found');
  expect((await campus.guest(listNews, {})).items).toEqual([]);

  await button(page, 'Add feed').click();
  await expect(page.getByRole('region', { name: 'Newsroom' })).toContainText('Up to date');
  await expectAccessible(page);
  await openAsGuest(page);
  await expect(card(page, 'News')).toContainText('Comet found');
});

test("an editor's all-day event ends at the midnight after its last day", async ({ campus, page }) => {
  await openConsole(page, 'editor', '/events/create');
  await page.getByLabel('Title').fill('Book fair');
  await page.getByLabel('All day').check();
  await page.getByLabel('First day').fill('2027-03-13');
  await page.getByLabel('Last day').fill('2027-03-14');
  await saveWith(page, 'Publish');
  expect((await campus.guest(listEvents, {})).items).toMatchObject([
    { allDay: true, startsAt: '2027-03-13T05:00:00.000Z', endsAt: '2027-03-15T04:00:00.000Z' },
  ]);
});
