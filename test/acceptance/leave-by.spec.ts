import { sampleBuilding } from '../../dev/sample-campus/buildings/list';
import { type ClassRow, DATA_STRUCTURES, seedSchedule } from '../scenarios/schedule';
import { button, openSignedIn, openTab } from '../support/app';
import { expect, setTime, test } from '../support/browser-test';
import { recordNotifications } from '../support/notifications';

const CHOIR: ClassRow = ['103', 'MUS 118', 'Chamber Choir', 'M', '10:50-12:00', 'MUSIC 120'];
const DURING_FIRST_CLASS = '2027-03-08T10:30:00-05:00';

test('leave by: the class reminder fires at the time that Home shows', async ({ page, campus, context }) => {
  const notifications = await recordNotifications(context);
  await seedSchedule(campus);
  await setTime(campus, context, DURING_FIRST_CLASS);
  await openSignedIn(page, 'student');
  const leaveBy = await button(page, /^Leave by 2:0\d\sPM, \d min walk from CS 240/).innerText();
  const expectedInstant = `2027-03-08T19:${/2:(\d\d)/.exec(leaveBy)![1]}:00.000Z`;

  await openTab(page, 'Schedule');
  await page.getByRole('switch', { name: 'Remind me when to leave' }).check();
  await context.clock.pauseAt('2027-03-08T13:59:00-05:00');
  await context.clock.runFor('10:00');
  await expect
    .poll(() => notifications)
    .toMatchObject([{ title: 'Time to leave for MATH 221', shownAt: expectedInstant }]);
});

test('leave by: the schedule warns when the walk is longer than the gap', async ({ page, campus }) => {
  await seedSchedule(campus, [DATA_STRUCTURES, CHOIR]);
  await openSignedIn(page, 'student');
  await openTab(page, 'Schedule');

  await expect(button(page, /Chamber Choir, MUS 118/)).toContainText(/\d+ min walk, only a 5 min break/);
});

test('leave by: an allowed location is used, and is not sent to the server', async ({
  page,
  campus,
  context,
}) => {
  const { lat, lng } = sampleBuilding('CEDAR');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await seedSchedule(campus);
  await openSignedIn(page, 'student');

  await expect(button(page, /^Leave by 9:\d\d\sAM, \d+ min walk from here/)).toBeVisible();
  expect(requests.join('\n')).not.toContain(String(lat).slice(0, 6));
});
