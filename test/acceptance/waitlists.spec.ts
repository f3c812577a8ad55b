import { type EnrollmentRow, importEnrollments, seedSchedule } from '../scenarios/schedule';
import { button, card, openSignedIn, openTab, readStore, refresh } from '../support/app';
import { expect, test } from '../support/browser-test';
import { recordNotifications } from '../support/notifications';

const OFFER_CARD = 'A seat is open for you';
const offer: EnrollmentRow = {
  account: 'student',
  crn: '101',
  status: 'offered',
  deadline: '2027-03-10 17:00',
};

test.beforeEach(({ campus }) => seedSchedule(campus));

test('waitlistAlerts off: an offer shows neither on Home nor in More', async ({ page, campus }) => {
  await importEnrollments(campus, [offer]);
  await openSignedIn(page, 'student');

  await expect(card(page, 'Classes')).toContainText('No classes this term');
  await expect(card(page, OFFER_CARD)).toBeHidden();
  await openTab(page, 'More');
  await expect(button(page, 'Calendar subscription')).toBeVisible();
  await expect(button(page, 'Waitlists')).toBeHidden();
});

test('waitlistAlerts on: an offer raises one notification and shows on Home with its deadline', async ({
  page,
  campus,
  context,
}) => {
  const notifications = await recordNotifications(context);
  await campus.setFlag('waitlistAlerts', true);
  await openSignedIn(page, 'student');
  await expect.poll(() => readStore(page, 'personal')).toContain('seen-personal-announcements');

  await importEnrollments(campus, [offer]);
  await refresh(page);
  await expect(card(page, OFFER_CARD)).toContainText('Register by Wed, Mar 10 at 5:00 PM');
  await importEnrollments(campus, [offer]);
  await refresh(page);
  await expect.poll(() => notifications).toMatchObject([{ title: 'A seat is open in CS 240' }]);
});

test('waitlistAlerts turned off again: the open Waitlists screen is withdrawn', async ({ page, campus }) => {
  await campus.setFlag('waitlistAlerts', true);
  await importEnrollments(campus, [{ account: 'student', crn: '101', position: 3 }]);
  await openSignedIn(page, 'student', '/waitlists');
  await expect(page.getByText('Number 3 in line')).toBeVisible();

  await campus.setFlag('waitlistAlerts', false);
  await refresh(page);
  await expect(page.getByText("This isn't available")).toBeVisible();
  await expect(page.getByText('Number 3 in line')).toBeHidden();
});
