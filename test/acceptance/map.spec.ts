import type { Locator, Page } from '@playwright/test';
import { sampleBuilding } from '../../dev/sample-campus/buildings/list';
import { seedShuttles } from '../../dev/sample-campus/shuttles/seed';
import { seedMapBuildings } from '../scenarios/buildings';
import {
  button,
  card,
  expectAccessible,
  expectFitsLargeText,
  openAsGuest,
  screenTitle,
  tabTo,
} from '../support/app';
import { expect, setTime, test } from '../support/browser-test';

const getChip = (page: Page, name: string) => page.getByRole('checkbox', { name });

/** Returns the distance from `pin` to the centre of the area between the filter chips and `sheet`. */
async function measureOffsetFromCenter(page: Page, pin: Locator, sheet: Locator) {
  const pinBox = (await pin.boundingBox())!;
  const sheetBox = (await sheet.boundingBox())!;
  const chipBox = (await getChip(page, 'Open now').boundingBox())!;
  return Math.hypot(
    pinBox.x + pinBox.width / 2 - sheetBox.width / 2,
    pinBox.y + pinBox.height / 2 - (chipBox.y + chipBox.height + sheetBox.y) / 2,
  );
}

async function activateByKeyboard(target: Locator) {
  await tabTo(target);
  await target.page().keyboard.press('Enter');
}

test('check 9: searching for a building code centres the map on it and opens its sheet', async ({
  page,
  campus,
}) => {
  await seedMapBuildings(campus);
  await openAsGuest(page, '/map');

  await page.getByRole('searchbox').fill('sci');
  await button(page, /^Marsh Science Center SCI/).click();

  const sheet = card(page, 'Marsh Science Center');
  await expect(sheet).toBeVisible();
  await expect
    .poll(() => measureOffsetFromCenter(page, button(page, 'Marsh Science Center'), sheet))
    .toBeLessThan(5);
});

test('the open now filter keeps only buildings that are open, including past midnight', async ({
  page,
  campus,
  context,
}) => {
  await seedMapBuildings(campus);
  await setTime(campus, context, '2027-03-13T02:30:00-05:00');
  await openAsGuest(page, '/map');
  await getChip(page, 'Dining').click();
  await expect(button(page, 'Orchard Dining Commons')).toBeVisible();
  await expect(button(page, 'Hartwell Library')).toBeHidden();

  await getChip(page, 'Open now').click();

  await expect(button(page, 'Orchard Dining Commons')).toBeHidden();
  await button(page, 'Prescott Student Union').click();
  await expect(card(page, 'Prescott Student Union')).toContainText(/Closes soon · 3:00\sAM/);
});

test('"My location" moves the map to the device', async ({ page, campus, context }) => {
  await seedMapBuildings(campus);
  const { lat, lng } = sampleBuilding('UNION');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng });
  await openAsGuest(page, '/map');
  await expect(button(page, 'Hartwell Library')).toBeInViewport();

  await button(page, 'My location').click();

  await expect(button(page, 'Hartwell Library')).not.toBeInViewport();
  await expect(button(page, 'Prescott Student Union')).toBeInViewport();
});

test('"My location" explains a denied permission', async ({ page }) => {
  await openAsGuest(page, '/map');
  await button(page, 'My location').click();
  await expect(page.getByRole('alert')).toContainText('Allow location to see where you are');
  await expect(button(page, 'Open settings')).toBeVisible();
});

test('a shuttle stop on the map shows its next departures', async ({ page, campus }) => {
  await seedShuttles(campus.context);
  await openAsGuest(page, '/map');
  await getChip(page, 'Shuttles').click();
  await button(page, 'Science Center stop').click();
  await expect(card(page, 'Science Center')).toContainText(/Next: 9:\d\d\sAM/);
});

test('without WebGL, the Map tab shows the building list', async ({ page, campus }) => {
  await seedMapBuildings(campus);
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await openAsGuest(page, '/map');
  await expect(page.getByText("The map couldn't load")).toBeVisible();
  await expect(button(page, /^Hartwell Library LIB/)).toBeVisible();
});

test('if the base map fails to download, the Map tab shows the building list', async ({ page, campus }) => {
  await seedMapBuildings(campus);
  await page.route(`${campus.url}/map`, (route) => route.abort());
  await openAsGuest(page, '/map');
  await expect(page.getByText("The map couldn't load")).toBeVisible();
  await expect(button(page, /^Hartwell Library LIB/)).toBeVisible();
});

test('list, search, detail and directions are reachable by keyboard, without map gestures', async ({
  page,
  campus,
}) => {
  await seedMapBuildings(campus);
  await openAsGuest(page, '/map');

  await activateByKeyboard(button(page, 'Building list'));
  await expect(screenTitle(page)).toHaveText('Buildings');
  await tabTo(page.getByRole('searchbox'));
  await page.keyboard.type('stacks');
  await activateByKeyboard(button(page, /^Hartwell Library LIB · The Stacks/));
  await expect(card(page, 'Accessibility')).toContainText('Ramp at the east door');
  await activateByKeyboard(button(page, 'Directions'));
  await activateByKeyboard(button(page, 'Choose a start'));
  await activateByKeyboard(button(page, /^Marsh Science Center/));
  await activateByKeyboard(button(page, 'Show turns'));

  await expect(page.getByText('Arrive at Hartwell Library')).toBeVisible();
});

test('the map, list, detail and directions screens are accessible at any text size', async ({
  page,
  campus,
}) => {
  const ids = await seedMapBuildings(campus);
  await openAsGuest(page);
  const screens = [
    { path: `/map?building=${ids.LIB}`, content: button(page, 'Hartwell Library') },
    { path: '/buildings', content: button(page, /^Hartwell Library/) },
    { path: `/buildings/${ids.LIB}`, content: card(page, 'Hours') },
    { path: `/directions/${ids.LIB}?from=${ids.SCI}`, content: button(page, 'Show turns') },
  ];
  for (const { path, content } of screens) {
    await page.goto(`/app${path}`);
    await expect(content).toBeVisible();
    await expectAccessible(page);
    await expectFitsLargeText(page);
  }
});
