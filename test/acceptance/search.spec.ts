import type { Page } from '@playwright/test';
import { seedShuttles } from '../../dev/sample-campus/shuttles/seed';
import { publishArticle, publishEvent, publishResource } from '../scenarios/home';
import {
  button,
  card,
  expectAccessible,
  expectFitsLargeText,
  openAsGuest,
  readStore,
  screenTitle,
  waitUntilInstalled,
} from '../support/app';
import { expect, test } from '../support/browser-test';

const offlineHitsByGroup = {
  Buildings: 'Marsh Science Hall',
  Events: 'Science fair',
  News: 'Science grant awarded',
  Resources: 'Science tutoring',
  'Shuttle stops': 'Science Center',
};

async function searchFromHome(page: Page, query: string) {
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill(query);
}

async function expectOfflineHits(page: Page) {
  for (const [group, title] of Object.entries(offlineHitsByGroup))
    await expect(card(page, group)).toContainText(title);
}

test.beforeEach(async ({ page, campus }) => {
  await campus.import('buildings', 'buildings.csv', 'code,name,lat,lng\nMSH,Marsh Science Hall,42.73,-75.3');
  await campus.import('directory', 'directory.csv', 'kind,name,affiliation\ndepartment,Computer Science,');
  await publishEvent(campus, 'Science fair');
  await publishArticle(campus, 'Science grant awarded');
  await publishResource(campus, 'Science tutoring');
  await seedShuttles(campus.context);
  await openAsGuest(page);
});

test('one search finds buildings, people, events, news, resources and stops', async ({ page }) => {
  await searchFromHome(page, 'science');
  await expectOfflineHits(page);
  await expect(card(page, 'People')).toContainText('Computer Science');
  await expect(page.getByRole('status')).toHaveText('6 results');
  await expectAccessible(page);
  await expectFitsLargeText(page);
});

test.describe('in the installed app', () => {
  test.use({ serviceWorkers: 'allow' });

  test('one search finds and opens everything but people after an offline start', async ({
    page,
    context,
  }) => {
    for (const title of Object.values(offlineHitsByGroup))
      await expect.poll(() => readStore(page, 'shared')).toContain(title);
    await waitUntilInstalled(page);
    await context.setOffline(true);
    await page.reload();
    await searchFromHome(page, 'science');

    await expectOfflineHits(page);
    await expect(page.getByText("You're offline, so people are left out.")).toBeVisible();
    await button(page, /^Science grant awarded/).click();
    await expect(screenTitle(page)).toHaveText('Science grant awarded');
  });
});
