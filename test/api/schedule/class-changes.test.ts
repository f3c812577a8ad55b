import { getMyAnnouncements } from '@campus/core/features/announcements/contract';
import { changeClass, undoClassChange } from '@campus/core/features/class-changes/contract';
import { getMySchedule } from '@campus/core/features/schedule/contract';
import { expect } from 'vitest';
import { seedSchedule, TERM } from '../../scenarios/schedule';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';

const meeting = { courseId: `${TERM}:101`, date: '2027-03-08', startTime: '09:30' };
const cancellation = { ...meeting, note: 'Read chapter 4.', moveTo: null };
const roomChange = {
  ...meeting,
  note: '',
  moveTo: { date: meeting.date, startTime: meeting.startTime, location: 'SCI 204' },
};

async function setUpClass(campus: TestCampus) {
  await seedSchedule(campus);
  return { student: await campus.signIn('student'), lecturer: await campus.signIn('lecturer') };
}

test("a move reaches the student's schedule with its new building", async ({ campus }) => {
  const { student, lecturer } = await setUpClass(campus);
  await lecturer(changeClass, roomChange);

  expect((await student(getMySchedule, {})).courses[0].changes).toMatchObject([
    { movedTo: { buildingName: 'Marsh Science Center', room: '204', endTime: '10:45' } },
  ]);
});

test('a cancellation that is sent twice is announced once', async ({ campus }) => {
  const { student, lecturer } = await setUpClass(campus);
  await Promise.all([lecturer(changeClass, cancellation), lecturer(changeClass, cancellation)]);

  expect((await student(getMyAnnouncements, {})).items).toMatchObject([
    { title: 'CS 240 is cancelled on Mon, Mar 8', body: expect.stringContaining('Read chapter 4.') },
  ]);
});

test('a student outside the class gets no announcement', async ({ campus }) => {
  const { lecturer } = await setUpClass(campus);
  const otherStudent = await campus.signIn('studentEmployee');
  await lecturer(changeClass, cancellation);

  expect((await otherStudent(getMyAnnouncements, {})).items).toEqual([]);
});

test('an undo restores the meeting and announces it', async ({ campus }) => {
  const { student, lecturer } = await setUpClass(campus);
  await lecturer(changeClass, cancellation);
  campus.clock.advance(1000);
  await lecturer(undoClassChange, meeting);

  expect((await student(getMySchedule, {})).courses[0].changes).toEqual([]);
  expect((await student(getMyAnnouncements, {})).items[0].title).toBe(
    'CS 240 is back to normal on Mon, Mar 8',
  );
});

test.for(['student', 'admin'] as const)(
  "the %s can neither change nor restore someone else's class",
  async (account, { campus }) => {
    await seedSchedule(campus);
    const client = await campus.signIn(account);

    await expect(client(changeClass, cancellation)).rejects.toMatchObject({ code: 'forbidden' });
    await expect(client(undoClassChange, meeting)).rejects.toMatchObject({ code: 'forbidden' });
  },
);

test.for([
  {
    name: 'a meeting that has ended',
    input: { ...cancellation, date: '2027-03-01' },
    message: 'That class is already over.',
  },
  {
    name: 'a date with no meeting',
    input: { ...cancellation, date: '2027-03-09' },
    message: "The class doesn't meet at that time.",
  },
  {
    name: 'a move that changes nothing',
    input: { ...roomChange, moveTo: { ...roomChange.moveTo, location: 'ENG 101' } },
    message: 'Choose another room, day or time.',
  },
  {
    name: 'a move into the past',
    input: { ...roomChange, moveTo: { ...roomChange.moveTo, date: '2027-03-05' } },
    message: 'That time has passed.',
  },
])('a class change is refused for $name', async ({ input, message }, { campus }) => {
  const { lecturer } = await setUpClass(campus);
  await expect(lecturer(changeClass, input)).rejects.toThrow(message);
});
