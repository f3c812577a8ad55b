import { seedShuttles } from '../../dev/sample-campus/shuttles/seed';
import { MONDAY_AT_TWO, seedTimetable } from '../scenarios/shuttles';
import {
  button,
  card,
  expectAccessible,
  expectFitsLargeText,
  openAsGuest,
  openTab,
  readStore,
  screenTitle,
  tabTo,
} from '../support/app';
import { expect, test } from '../support/browser-test';
import { openConsole, test as consoleTest } from '../support/console';

test.use({ campusOptions: { now: MONDAY_AT_TWO } });

test("my bus: a starred stop leads Home's Shuttles card with its next departures", async ({
  page,
  campus,
}) => {
  await seedTimetable(campus);
  await openAsGuest(page);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('libr');
  await card(page, 'Shuttle stops').getByRole('button', { name: 'Main Library' }).click();
  await button(page, 'Add Main Library to My stops').click();
  await expect.poll(() => readStore(page, 'shared')).toContain('favorite-stops');

  await page.goto('/app/');
  await expect(card(page, 'Shuttles').getByRole('button')).toHaveText([
    'Shuttles',
    /Main Library.*Then 2:35\sPM.*2:10\sPM/,
    /Blue Line.*From Student Union/,
  ]);
});

test('after the last bus, a route says "No more departures today" and names the next', async ({
  page,
  campus,
}) => {
  await seedTimetable(campus, ['08:00']);
  await openAsGuest(page);
  await expect(card(page, 'Shuttles')).toContainText('No more departures today');
  await openTab(page, 'Shuttles');
  await button(page, /^Blue Line/).click();
  await expect(page.getByRole('status')).toHaveText(/No more departures today.*Tomorrow at 8:00\sAM/);
});

test('"Open transit app" falls back to the store page', async ({ page, context }) => {
  await context.route(/^https:/, (route) => route.fulfill({ body: 'Store page' }));
  await openAsGuest(page);
  await openTab(page, 'Shuttles');
  const [popup] = await Promise.all([context.waitForEvent('page'), button(page, 'Open transit app').click()]);
  await expect(popup).toHaveURL(/play\.google\.com|apps\.apple\.com/);
});

test('the shuttle screens are accessible and work by keyboard', async ({ page, campus }) => {
  async function auditThenPress(name: string | RegExp) {
    const target = button(page, name).first();
    await expect(target).toBeVisible();
    await expectAccessible(page);
    await expectFitsLargeText(page);
    await tabTo(target);
    await page.keyboard.press('Enter');
  }
  await seedShuttles(campus.context);
  await openAsGuest(page, '/shuttles/routes/north');
  await auditThenPress(/^about 2:30\sPM/);
  await auditThenPress('Save reminder');
  await expect(button(page, 'Done')).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, 'All buses at this stop').press('Enter');
  await expect(screenTitle(page)).toHaveText('Student Union');
  await auditThenPress('Add Student Union to My stops');
  await openTab(page, 'Shuttles');
  await auditThenPress(/^Delete reminder for/);
  await expect(page.getByRole('alert')).toHaveText('Reminder deleted');
});

consoleTest('the console shows the timetable in force', async ({ page, campus }) => {
  await seedTimetable(campus);
  await openConsole(page, 'admin', '/timetable');
  await expect(card(page, 'In force')).toHaveText(/Running.*Jan 1, 2027.*Dec 31, 2027.*spring\.zip/);
  await expect(page.getByRole('row', { name: 'Blue Line' })).toBeVisible();
});
