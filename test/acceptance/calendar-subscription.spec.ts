import { seedSchedule } from '../scenarios/schedule';
import { button, openSignedIn, openTab } from '../support/app';
import { expect, test } from '../support/browser-test';

test('calendar subscription: the private link serves my classes until I turn it off', async ({
  page,
  campus,
}) => {
  await seedSchedule(campus);
  await openSignedIn(page, 'student');
  await openTab(page, 'Schedule');
  await button(page, 'Add classes to my calendar').click();
  await button(page, 'Make my link').click();

  const url = await page.getByText(/classes\.ics$/).innerText();
  expect(await (await fetch(url)).text()).toContain('SUMMARY:CS 240 Data Structures');

  await button(page, 'Turn off the link').click();
  await button(page, 'Turn off').click();
  await expect(button(page, 'Make my link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
