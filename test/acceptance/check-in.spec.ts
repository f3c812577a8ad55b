import { HOUR, isoInstant } from '@campus/core/campus-time';
import type { BrowserContext } from '@playwright/test';
import {
  AT_VENUE,
  countCheckIns,
  seedCheckIn,
  seedGame,
  seedOpenGame,
  seedVenue,
  TWO_KM_AWAY,
} from '../scenarios/check-in';
import { button, card, openSignedIn } from '../support/app';
import { expect, setTime, test } from '../support/browser-test';

async function setLocation(context: BrowserContext, { lat, lng, accuracy }: typeof AT_VENUE) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

test('check 4: a student at the venue checks in, and the points increase', async ({
  campus,
  context,
  page,
}) => {
  const { path } = await seedOpenGame(campus);
  await setLocation(context, AT_VENUE);
  await openSignedIn(page, 'student', path);

  await button(page, 'Check in').click();
  await expect(page.getByRole('alert')).toContainText('Check-in confirmed');

  await button(page, 'See my points').click();
  await expect(page.getByText(/^20\s*points from 1 game$/)).toBeVisible();
  await expect(button(page, /Volleyball vs Harlow.*\+20/)).toBeVisible();
});

test('check 5: a student 2 km away is not at the venue, and nothing is stored', async ({
  campus,
  context,
  page,
}) => {
  const { path } = await seedOpenGame(campus);
  await setLocation(context, TWO_KM_AWAY);
  await openSignedIn(page, 'student', path);

  await button(page, 'Check in').click();
  await expect(page.getByRole('alert')).toContainText('You are not at the venue');
  expect(await countCheckIns(campus)).toBe(0);
});

test('check 6: a second tap says "Already checked in", and the total is unchanged', async ({
  campus,
  page,
}) => {
  const { path } = await seedCheckIn(campus);
  await openSignedIn(page, 'student', path);

  await button(page, 'Check in').click();
  await expect(page.getByRole('alert')).toContainText('Already checked in');

  await button(page, 'See my points').click();
  await expect(page.getByText(/^20\s*points from 1 game$/)).toBeVisible();
});

test('at 19:25, check-in for a 19:00 game is in reach from Home, by keyboard', async ({
  campus,
  context,
  page,
}) => {
  await setTime(campus, context, '2027-03-08T19:25:00-05:00');
  await seedVenue(campus);
  await seedGame(campus, { startsAt: '2027-03-08T19:00:00-05:00' });
  await setLocation(context, AT_VENUE);
  await openSignedIn(page, 'student');

  await card(page, 'Check-in is open').getByRole('button').press('Enter');
  await button(page, 'Check in').press('Enter');
  await expect(page.getByRole('alert')).toContainText('Check-in confirmed');
  await expect(button(page, 'Check in')).toBeFocused();
});

test('each location failure has its own explanation', async ({ campus, context, page }) => {
  await openSignedIn(page, 'student', (await seedOpenGame(campus)).path);

  await test.step('denied', async () => {
    await context.grantPermissions([]);
    await button(page, 'Check in').click();
    await expect(page.getByRole('alert')).toContainText('Location access is off');
    await expect(button(page, 'Open settings')).toBeVisible();
  });
  await test.step('approximate', async () => {
    await setLocation(context, { ...AT_VENUE, accuracy: 3000 });
    await button(page, 'Check in').click();
    await expect(page.getByRole('alert')).toContainText('Precise location is off');
  });
  await test.step('inaccurate', async () => {
    await setLocation(context, { ...AT_VENUE, accuracy: 150 });
    await button(page, 'Check in').click();
    await expect(page.getByRole('alert')).toContainText("isn't accurate enough");
  });
  expect(await countCheckIns(campus)).toBe(0);
});

test('offline, the button is disabled with "Connect to check in"', async ({ campus, context, page }) => {
  await openSignedIn(page, 'student', (await seedOpenGame(campus)).path);
  await expect(button(page, 'Check in')).toBeEnabled();

  await context.setOffline(true);
  await expect(button(page, 'Check in')).toBeDisabled();
  await expect(page.getByText('Connect to check in')).toBeVisible();
});

test('the button is enabled only during the check-in window', async ({ campus, context, page }) => {
  await seedVenue(campus);
  const gameId = await seedGame(campus, { startsAt: isoInstant(campus.clock.now() + 2 * HOUR) });
  await openSignedIn(page, 'student', `/athletics/${gameId}`);
  await expect(page.getByText('Check-in opens at 10:00 AM')).toBeVisible();
  await expect(button(page, 'Check in')).toBeDisabled();

  await context.clock.fastForward(HOUR);
  await expect(button(page, 'Check in')).toBeEnabled();

  await context.clock.fastForward(4 * HOUR);
  await expect(page.getByText('Check-in has closed')).toBeVisible();
  await expect(button(page, 'Check in')).toBeDisabled();
});
