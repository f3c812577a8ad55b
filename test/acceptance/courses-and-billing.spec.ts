import { seedBalance } from '../scenarios/billing';
import { seedCourse } from '../scenarios/courses';
import { button, card, expectAccessible, expectFitsLargeText, openSignedIn, refresh } from '../support/app';
import { expect, test } from '../support/browser-test';

// The stand-in learning and billing systems both read this table.
const breakUpstreams = (campus) => campus.context.pool.query('drop table sample_records');

test('check 3: Billing shows a balance of 12,345 cents as 123.45, with its due date', async ({
  page,
  campus,
}) => {
  await seedBalance(campus);
  await openSignedIn(page, 'student');
  await button(page, 'Billing').click();

  await expect(button(page, 'Pay online')).toBeVisible();
  await expect(page.getByText('$123.45').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Due Mar 31').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  await expectFitsLargeText(page);
});

test('a course shows its summary and opens in the learning system', async ({ page, campus, context }) => {
  const { externalUrl } = await seedCourse(campus);
  await openSignedIn(page, 'student', '/courses');
  const course = button(page, /^Data Structures/);
  await expect(course).toHaveText(/Lab 4.*Due tomorrow, 5:00\sPM.*Grade A-.*2 unread announcements/);
  await expectAccessible(page);
  await expectFitsLargeText(page);

  const [popup] = await Promise.all([context.waitForEvent('page'), course.click()]);
  await expect(popup).toHaveURL(externalUrl);
});

test('a card keeps its cached data while the upstream is down', async ({ page, campus }) => {
  await seedBalance(campus);
  await openSignedIn(page, 'student');
  await expect(card(page, 'Billing')).toContainText('$123.45');

  await breakUpstreams(campus);
  campus.clock.advance(60_000);
  await refresh(page);
  await expect(card(page, 'Billing')).toHaveText(/Last updated.*\$123\.45/);
});

test('a card with no cached data says "Unavailable" while the upstream is down', async ({ page, campus }) => {
  await breakUpstreams(campus);
  await openSignedIn(page, 'student');
  await expect(card(page, 'Courses')).toContainText('Unavailable');
});
