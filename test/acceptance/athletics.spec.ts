import { readFile } from 'node:fs/promises';
import { DAY, isoInstant } from '@campus/core/campus-time';
import { seedAnnouncement } from '../scenarios/announcements';
import { seedCheckIn, seedGame, seedOpenGame } from '../scenarios/check-in';
import { seedSeason } from '../scenarios/rewards';
import {
  button,
  card,
  expectAccessible,
  expectFitsLargeText,
  openAsGuest,
  openSignedIn,
} from '../support/app';
import { expect, test } from '../support/browser-test';

test('a guest browses results and upcoming games by sport, and cannot check in', async ({ campus, page }) => {
  await seedOpenGame(campus);
  await seedGame(campus, { sport: 'Football', site: 'away' });
  await seedGame(campus, {
    sport: 'Tennis',
    startsAt: isoInstant(campus.clock.now() - DAY),
    result: 'W 4-3',
  });
  const gameRows = button(page, /Harlow/);
  await openAsGuest(page);
  await button(page, 'Athletics').click();

  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(gameRows).toHaveText([/Tennis vs Harlow.*Won 4-3/]);

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await page.getByRole('radio', { name: 'Volleyball' }).click();
  await expect(gameRows).toHaveText([/Volleyball vs Harlow/]);

  await gameRows.click();
  await expect(card(page, 'Student check-in')).toContainText('Sign in to see this');
  await expect(button(page, 'Check in')).toBeHidden();
});

test("a game's screen adds it to the calendar and shows its venue on the map", async ({ campus, page }) => {
  await campus.import('buildings', 'buildings.csv', 'code,name,lat,lng\nARENA,Kessler Arena,42.73,-75.31');
  await openAsGuest(page, (await seedOpenGame(campus)).path);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to device calendar').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270308T143000Z');

  await button(page, 'Show on map').click();
  await expect(card(page, 'Kessler Arena')).toBeVisible();
});

test('the athletics, points and announcement screens are accessible', async ({ campus, page }) => {
  await seedCheckIn(campus);
  await seedSeason(campus);
  await seedAnnouncement(campus, 'Pack the Nest', { path: '/athletics' });
  await openSignedIn(page, 'student', '/announcements');

  // Each button leads to the next screen: Athletics, the game, Points, then Rewards.
  for (const name of [/^Pack the Nest/, /Volleyball vs Harlow/, 'See my points', /^Rewards/]) {
    await expect(button(page, name)).toBeVisible();
    await expectAccessible(page);
    await expectFitsLargeText(page);
    await button(page, name).press('Enter');
  }
  await expect(page.getByText('How to collect')).toBeVisible();
  await expectAccessible(page);
  await expectFitsLargeText(page);
});
