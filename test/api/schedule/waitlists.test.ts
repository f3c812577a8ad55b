import { getAnnouncements, getMyAnnouncements } from '@campus/core/features/announcements/contract';
import { getMySchedule } from '@campus/core/features/schedule/contract';
import { getMyWaitlists } from '@campus/core/features/waitlists/contract';
import { describe, expect } from 'vitest';
import { type EnrollmentRow, importEnrollments, seedSchedule } from '../../scenarios/schedule';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';

const waitlisted: EnrollmentRow = { account: 'student', crn: '101', status: 'waitlisted', position: 3 };
const offered: EnrollmentRow = {
  account: 'student',
  crn: '101',
  status: 'offered',
  deadline: '2027-03-10 17:00',
};

async function signInWaitlistedStudent(campus: TestCampus, { flagEnabled = true } = {}) {
  await seedSchedule(campus);
  await campus.setFlag('waitlistAlerts', flagEnabled);
  await importEnrollments(campus, [waitlisted]);
  return campus.signIn('student');
}

describe('waitlistAlerts on', () => {
  test('a waitlisted section is in the waitlists and not in the schedule', async ({ campus }) => {
    const student = await signInWaitlistedStudent(campus);

    expect((await student(getMyWaitlists, {})).items).toMatchObject([
      { code: 'CS 240', termName: 'Spring 2027', position: 3 },
    ]);
    expect((await student(getMySchedule, {})).courses).toEqual([]);
  });

  test.for([
    { row: { ...waitlisted, position: 1 }, title: 'You moved up the CS 240 waitlist' },
    { row: offered, title: 'A seat is open in CS 240' },
    { row: { ...waitlisted, status: 'enrolled', position: 0 }, title: "You're enrolled in CS 240" },
  ])('a file that is imported twice announces $title once', async ({ row, title }, { campus }) => {
    const student = await signInWaitlistedStudent(campus);
    await importEnrollments(campus, [row]);
    await importEnrollments(campus, [row]);

    expect((await student(getMyAnnouncements, {})).items).toMatchObject([{ title }]);
  });

  test('an alert reaches neither another student nor the public list', async ({ campus }) => {
    await signInWaitlistedStudent(campus);
    const otherStudent = await campus.signIn('studentEmployee');
    await importEnrollments(campus, [offered]);

    expect((await otherStudent(getMyAnnouncements, {})).items).toEqual([]);
    expect((await campus.guest(getAnnouncements, {})).items).toEqual([]);
  });
});

describe('waitlistAlerts off', () => {
  test('the endpoint answers not_found', async ({ campus }) => {
    const student = await signInWaitlistedStudent(campus, { flagEnabled: false });
    await expect(student(getMyWaitlists, {})).rejects.toMatchObject({ code: 'not_found' });
  });

  test('an import raises no alert, even after the flag is turned on', async ({ campus }) => {
    const student = await signInWaitlistedStudent(campus, { flagEnabled: false });
    await importEnrollments(campus, [offered]);
    await campus.setFlag('waitlistAlerts', true);

    expect((await student(getMyAnnouncements, {})).items).toEqual([]);
  });

  test('an earlier alert is withheld', async ({ campus }) => {
    const student = await signInWaitlistedStudent(campus);
    await importEnrollments(campus, [offered]);
    await campus.setFlag('waitlistAlerts', false);

    expect((await student(getMyAnnouncements, {})).items).toEqual([]);
  });
});
