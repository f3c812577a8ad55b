import { seedResources } from '../../dev/sample-campus/resources/seed';
import { seedContact } from '../scenarios/directory';
import { publishResource } from '../scenarios/home';
import {
  button,
  card,
  expectAccessible,
  expectFitsLargeText,
  openAsGuest,
  screenTitle,
  tabTo,
} from '../support/app';
import { expect, test } from '../support/browser-test';

test('a directory search leads by keyboard to a contact card and its building', async ({ page, campus }) => {
  await seedContact(campus);
  await openAsGuest(page, '/directory');
  await page.getByRole('searchbox').fill('muller');
  await expect(page.getByRole('status')).toHaveText('1 result');
  await expectAccessible(page);
  await expectFitsLargeText(page);
  await tabTo(button(page, /^Anna Müller/));
  await page.keyboard.press('Enter');

  await expect(button(page, 'Call (607) 555-0100 ext. 214')).toBeVisible();
  await expect(button(page, 'E-mail anna@wrenfield.example')).toBeVisible();
  await expectAccessible(page);
  await expectFitsLargeText(page);
  await tabTo(button(page, 'Office Science Center 214'));
  await page.keyboard.press('Enter');
  await expect(screenTitle(page)).toHaveText('Science Center');
});

test("Resources lists the persona's links, and opens one", async ({ page, campus, context }) => {
  await publishResource(campus, 'Parking');
  await publishResource(campus, 'Tutoring', ['student']);
  await openAsGuest(page, '/resources');
  await expect(page.getByRole('heading', { name: 'Services' })).toBeVisible();
  await expect(button(page, 'Tutoring')).toHaveCount(0);
  await expectAccessible(page);
  await expectFitsLargeText(page);

  await tabTo(button(page, 'Parking'));
  const [popup] = await Promise.all([context.waitForEvent('page'), page.keyboard.press('Enter')]);
  await expect(popup).toHaveURL(`${campus.url}/healthz`);
});

test("an alum's Home offers careers, giving and transcripts", async ({ page, campus }) => {
  await seedResources(campus.context);
  await campus.setFlag('alumniPersona', true);
  await page.goto('/app/');
  await button(page, /^Alumni/).click();
  await expect(card(page, 'Resources')).toHaveText(/Career network.*Give to Wrenfield.*Order a transcript/);
});
