import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { seedAid } from '../../dev/sample-campus/aid/seed';
import { seedEvents } from '../../dev/sample-campus/events/seed';
import { seedNews } from '../../dev/sample-campus/news/seed';
import {
  button,
  expectAccessible,
  expectFitsLargeText,
  openAsGuest,
  screenTitle,
  tabTo,
} from '../support/app';
import { expect, test } from '../support/browser-test';
import { buildCalendar, buildEvent } from '../support/feed-documents';

const TWO_PAGE_CALENDAR = buildCalendar(
  ...Array.from({ length: 400 }, (_, index) => buildEvent(`Talk ${index}`)),
  buildEvent('Finale', { DTSTART: '20270401T190000', CATEGORIES: 'Arts' }),
);

const getEventRows = (page: Page) => button(page, /\d\s[AP]M/);

test('the calendar filters by category, date range and tab', async ({ campus, page }) => {
  const calendar = buildCalendar(
    buildEvent('Concert', { CATEGORIES: 'Arts' }),
    buildEvent('Lecture', { CATEGORIES: 'Talks', DTSTART: '20270316T160000' }),
    buildEvent('Play', { CATEGORIES: 'Arts', DTSTART: '20270317T190000' }),
  );
  await campus.import('events', 'events.ics', calendar);
  await campus.import(
    'athletics',
    'games.ics',
    buildCalendar(buildEvent('Soccer vs Colby', { DTSTART: '20270316T190000' })),
  );
  await openAsGuest(page, '/events');

  await page.getByRole('radio', { name: 'Arts' }).click();
  await expect(getEventRows(page)).toHaveText([/Concert/, /Play/]);

  await tabTo(button(page, 'Dates'));
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'March 15' }).press('Space');
  await page.getByRole('checkbox', { name: 'March 19' }).press('Space');
  await button(page, 'Show Mar 15 – Mar 19').press('Enter');
  await expect(getEventRows(page)).toHaveText([/Play/]);

  await page.getByRole('tab', { name: 'Athletics' }).click();
  await expect(getEventRows(page)).toHaveText([/Colby/]);
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('an all-day event is on 10 March only, in the app and in the calendar file', async ({
      campus,
      page,
    }) => {
      await campus.import('events', 'events.ics', buildCalendar(buildEvent('Fair', { DTSTART: '20270310' })));
      await openAsGuest(page, '/events');
      await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Wednesday, March 10']);

      await button(page, /^Fair/).click();
      const download = page.waitForEvent('download');
      await button(page, 'Add to device calendar').click();
      const calendarFile = await readFile(await (await download).path(), 'utf8');
      expect(calendarFile).toContain('DTSTART;VALUE=DATE:20270310\r\nDTEND;VALUE=DATE:20270311');
    });
  });
}

test('"Show on map" opens the building of the event', async ({ campus, page }) => {
  await campus.import(
    'buildings',
    'buildings.csv',
    'code,name,lat,lng,aliases\nPSU,Prescott Center,42.73,-75.3,Union',
  );
  await campus.import('events', 'events.ics', buildCalendar(buildEvent('Trivia', { LOCATION: 'Union' })));
  await openAsGuest(page);
  await button(page, /^Trivia/).click();
  await button(page, 'Show on map').click();
  await expect(page.getByRole('heading', { name: 'Prescott Center' })).toBeVisible();
});

test('scrolling loads the next page and keeps few rows mounted', async ({ campus, page }) => {
  await campus.import('events', 'events.ics', TWO_PAGE_CALENDAR);
  await openAsGuest(page, '/events');
  await getEventRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(button(page, /^Finale/)).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [50] });
  expect(await getEventRows(page).count()).toBeLessThan(60);
});

test('a category filter finds an event beyond the synced page', async ({ campus, page }) => {
  await campus.import('events', 'events.ics', TWO_PAGE_CALENDAR);
  await openAsGuest(page, '/events');
  await page.getByRole('radio', { name: 'Arts' }).click();
  await expect(getEventRows(page)).toHaveText([/Finale/]);
});

test('the news, calendar and aid screens are accessible and fit large text', async ({ campus, page }) => {
  test.slow();
  async function auditScreen(title: string | RegExp) {
    await expect(screenTitle(page)).toHaveText(title);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectAccessible(page);
    await expectFitsLargeText(page);
  }
  for (const seed of [seedNews, seedEvents, seedAid]) await seed(campus.context);
  await campus.setFlag('aidEstimator', true);

  await openAsGuest(page, '/news');
  await expect(button(page, /new comet/)).toBeVisible();
  await auditScreen('News');
  await button(page, /new comet/).click();
  await auditScreen(/new comet/);

  await page.goto('/app/events');
  await button(page, 'Dates').click();
  await auditScreen('Calendars');
  await button(page, 'Close').click();
  await auditScreen('Calendars');
  await button(page, /comet by accident/).click();
  await auditScreen(/comet by accident/);

  await page.goto('/app/aid');
  for (const name of ['In-state', 'On campus', 'Up to'])
    await page.getByRole('radio', { name }).press('Space');
  await auditScreen('Financial aid estimator');
});
