import { listBuildings } from '@campus/core/features/buildings/contract';
import { seedMapBuildings } from '../scenarios/buildings';
import { expect, openConsole, saveWith, test } from '../support/console';

test('an editor positions a new building by clicking the map', async ({ page, campus }) => {
  await openConsole(page, 'admin', '/buildings/create');
  await page.getByLabel('Name', { exact: true }).fill('Hale Hall');
  await page.getByRole('region', { name: 'Map' }).click();
  await saveWith(page, 'Publish');

  const { lat, lng } = campus.context.campus.profile.center;
  const { items } = await campus.guest(listBuildings, {});
  expect(items).toMatchObject([
    { name: 'Hale Hall', lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
  ]);
});

test('an editor sets weekly hours and a closure', async ({ page, campus }) => {
  const ids = await seedMapBuildings(campus);
  await openConsole(page, 'admin', `/buildings/${ids.SCI}`);

  await page.getByRole('checkbox', { name: 'Monday' }).check();
  await page.getByLabel('Monday closes').fill('02:00');
  await page.getByRole('button', { name: 'Copy Monday to all weekdays' }).click();
  await page.getByRole('button', { name: 'Add a closure' }).click();
  await page.getByLabel('First day').fill('2027-03-10');
  await page.getByLabel('Reason').fill('Repairs');
  await saveWith(page, 'Save');

  const { items } = await campus.guest(listBuildings, {});
  expect(items.find(({ id }) => id === ids.SCI)).toMatchObject({
    weeklyHours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, opens: '09:00', closes: '02:00' })),
    closures: [{ from: '2027-03-10', to: '2027-03-10', reason: 'Repairs' }],
  });
});
