import { sampleBuilding } from '../../dev/sample-campus/buildings/list';
import { seedMapBuildings } from '../scenarios/buildings';
import { button, card, openAsGuest, readStore, waitUntilInstalled } from '../support/app';
import { expect, test } from '../support/browser-test';

const library = sampleBuilding('LIB');

test.use({ permissions: ['geolocation'], geolocation: { latitude: library.lat, longitude: library.lng } });

test.describe('after one online visit', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a walking route from my location is drawn offline, with its distance and minutes', async ({
    page,
    campus,
    context,
  }) => {
    const ids = await seedMapBuildings(campus);
    await openAsGuest(page);
    await waitUntilInstalled(page);
    await expect.poll(() => readStore(page, 'shared')).toContain('OpenStreetMap');

    await context.setOffline(true);
    await page.goto(`/app/directions/${ids.UNION}`);

    await expect(card(page, /\d min walk/)).toContainText(/0\.\d mi · Arrive 9:/);
    await expect(page.locator('.maplibregl-marker', { hasText: 'Prescott Student Union' })).toBeInViewport();
  });
});

test('a walking route avoids steps on request', async ({ page, campus }) => {
  const ids = await seedMapBuildings(campus);
  await openAsGuest(page, `/directions/${ids.DINE}?from=${ids.UNION}`);
  await button(page, 'Show turns').click();
  const panel = card(page, /min walk/);
  await expect(panel).toContainText('take the steps');

  await page.getByRole('switch', { name: /Avoid steps/ }).click();

  await expect(panel).not.toContainText('take the steps');
});

test('a walking route from off campus is handed to the maps app', async ({ page, campus, context }) => {
  const ids = await seedMapBuildings(campus);
  await context.route(/^https:/, (route) => route.fulfill({ body: '' }));
  await context.setGeolocation({ latitude: library.lat + 0.1, longitude: library.lng });
  await openAsGuest(page, `/directions/${ids.LIB}`);
  await expect(page.getByText('This walk goes beyond the campus map')).toBeVisible();

  const popup = page.waitForEvent('popup');
  await button(page, 'Open in Maps').click();

  await expect(await popup).toHaveURL((url) => url.search.includes(`${library.lat},${library.lng}`));
});
