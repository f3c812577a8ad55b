import type { Page } from '@playwright/test';
import { importEnrollments, seedSchedule } from '../scenarios/schedule';
import {
  button,
  card,
  expectAccessible,
  expectFitsLargeText,
  openSignedIn,
  openTab,
  readStore,
  refresh,
  screenTitle,
  tabTo,
} from '../support/app';
import { expect, setTime, test } from '../support/browser-test';

const getBlocks = (page: Page, day: string) =>
  page.getByRole('group', { name: day, exact: true }).getByRole('button');

async function openWeekView(page: Page) {
  await openSignedIn(page, 'student');
  await openTab(page, 'Schedule');
  await page.getByRole('tab', { name: 'Week' }).click();
}

test('check 2: the week shows two Monday classes with their times, and a block opens its building', async ({
  page,
  campus,
}) => {
  await seedSchedule(campus);
  await openWeekView(page);

  const blocks = getBlocks(page, 'Monday, March 8');
  await expect(blocks).toHaveText([/^CS 240\s*9:30/, /^MATH 221\s*2:10/]);
  await expect(blocks.first()).toHaveAccessibleName(
    'CS 240, 9:30, ENG 101, Data Structures, Monday 9:30 AM to 10:45 AM, Roebling Engineering Hall 101',
  );
  await blocks.first().click();
  await expect(screenTitle(page)).toHaveText('Roebling Engineering Hall');
});

test('Home leads with the next class, its room and a countdown', async ({ page, campus }) => {
  await seedSchedule(campus);
  await openSignedIn(page, 'student');

  await expect(page.getByRole('region').first()).toContainText(
    /Next class\s*in (30|29) min\s*Data Structures.*Roebling Engineering Hall 101/,
  );
});

test('overlapping, early and late classes can each be tapped in the week', async ({ page, campus }) => {
  const times = ['0700-0750', '0900-1100', '1000-1200', '1100-1300', '1930-2200'];
  await seedSchedule(
    campus,
    times.map((range, index) => [`${index}`, `CS ${index}`, 'Seminar', 'M', range, 'ENG 101']),
  );
  await openWeekView(page);

  const blocks = getBlocks(page, 'Monday, March 8');
  await expect(blocks).toHaveCount(times.length);
  // A trial click fails if the block is clipped or covered by another.
  for (const block of await blocks.all()) await block.click({ trial: true });
});

test("a holiday gives its reason, and the swapped Wednesday has Monday's classes", async ({
  page,
  campus,
  context,
}) => {
  await seedSchedule(campus);
  await setTime(campus, context, '2027-02-15T08:00:00-05:00');
  await openWeekView(page);

  await expect(page.getByRole('status')).toContainText([
    "No classes: Presidents' Day",
    "Follows Monday's timetable",
  ]);
  await expect(getBlocks(page, 'Wednesday, February 17')).toHaveCount(2);
  await expect(getBlocks(page, 'Monday, February 15')).toHaveCount(0);
});

test.describe('on a device in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a Monday 20:00 class is under Monday in campus time, with the zone named', async ({
    page,
    campus,
  }) => {
    await seedSchedule(campus, [['1', 'AST 101', 'Night Sky', 'M', '2000-2130', 'OBS 1']]);
    await openWeekView(page);

    await expect(getBlocks(page, 'Monday, March 8')).toHaveAccessibleName(/Monday 8:00\sPM/);
    await expect(page.getByText('Spring 2027 · Times are in campus time (EST)')).toBeVisible();
  });
});

test('a cached empty schedule shows a new enrollment after a refresh', async ({ page, campus }) => {
  await seedSchedule(campus);
  await importEnrollments(campus, [
    { account: 'student', crn: '101', status: 'dropped' },
    { account: 'lecturer', crn: '101', role: 'instructor' },
  ]);
  await openSignedIn(page, 'student', '/schedule');
  await expect(page.getByText('No classes this term')).toBeVisible();

  await importEnrollments(campus, [{ account: 'student', crn: '101' }]);
  await refresh(page);
  await expect(button(page, /Data Structures, CS 240/)).toBeVisible();
});

test('a week-old schedule survives a restart and a failed refresh', async ({ page, campus, context }) => {
  await seedSchedule(campus);
  await openSignedIn(page, 'student');
  await expect.poll(() => readStore(page, 'personal')).toContain('Data Structures');

  await page.route('**/me/schedule', (route) => route.abort());
  await setTime(campus, context, '2027-03-15T09:00:00-04:00');
  await page.reload();
  await refresh(page);
  await expect(card(page, 'Classes')).toContainText('Roebling Engineering Hall 101');
});

test('a student employee sees both schedules, and can change only the class that they teach', async ({
  page,
  campus,
}) => {
  await seedSchedule(campus);
  await importEnrollments(campus, [
    { account: 'studentEmployee', crn: '101', role: 'instructor' },
    { account: 'studentEmployee', crn: '102' },
  ]);
  await openSignedIn(page, 'studentEmployee');
  await openTab(page, 'Schedule');

  await expect(button(page, /Data Structures, CS 240.*Teaching/)).toBeVisible();
  await expect(button(page, /Linear Algebra, MATH 221/)).toBeVisible();
  await expect(button(page, /^Cancel or move/)).toHaveAccessibleName('Cancel or move CS 240');
});

test('the schedule screens are accessible, fit large text and open by keyboard', async ({ page, campus }) => {
  await seedSchedule(campus);
  await campus.setFlag('waitlistAlerts', true);
  await importEnrollments(campus, [
    { account: 'studentEmployee', crn: '101', role: 'instructor' },
    { account: 'studentEmployee', crn: '102', status: 'offered', deadline: '2027-03-10 17:00' },
  ]);
  await openSignedIn(page, 'studentEmployee');
  const steps = [
    {
      control: button(page, 'A seat is open for you'),
      result: page.getByRole('heading', { name: 'Seats offered' }),
    },
    { control: button(page, 'Back'), result: button(page, /^Next class/) },
    { control: button(page, 'Classes'), result: page.getByRole('radiogroup', { name: 'Day' }) },
    { control: button(page, 'Cancel or move CS 240') },
    { control: page.getByRole('tab', { name: 'Move it' }), result: page.getByLabel('Building and room') },
    { control: button(page, 'Close') },
    { control: page.getByRole('tab', { name: 'Week' }), result: getBlocks(page, 'Monday, March 8') },
    { control: button(page, 'Add classes to my calendar') },
    { control: button(page, 'Make my link'), result: button(page, 'Turn off the link') },
  ];

  for (const { control, result } of steps) {
    await tabTo(control);
    await page.keyboard.press('Enter');
    if (!result) continue;
    await expect(result).toBeVisible();
    await expectAccessible(page);
    await expectFitsLargeText(page);
  }
});
