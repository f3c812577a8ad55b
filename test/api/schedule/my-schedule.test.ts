import { getMySchedule } from '@campus/core/features/schedule/contract';
import { scheduleFindings } from '@campus/server/features/schedule/findings';
import { expect, vi } from 'vitest';
import { DATA_STRUCTURES, importClasses, importEnrollments, seedSchedule } from '../../scenarios/schedule';
import { test } from '../../support/api-test';

test("a meeting has its building, its room and its term's dates", async ({ campus }) => {
  await seedSchedule(campus, [DATA_STRUCTURES]);
  const student = await campus.signIn('student');

  const { courses } = await student(getMySchedule, {});
  expect(courses[0].meetings).toMatchObject([
    {
      weekday: 1,
      startTime: '09:30',
      endTime: '10:45',
      buildingName: 'Roebling Engineering Hall',
      room: '101',
      startDate: '2027-01-19',
      endDate: '2027-05-04',
    },
  ]);
});

test('a student employee gets the classes that they take and those that they teach', async ({ campus }) => {
  await seedSchedule(campus);
  await importEnrollments(campus, [
    { account: 'studentEmployee', crn: '101', role: 'instructor' },
    { account: 'studentEmployee', crn: '102' },
  ]);
  const studentEmployee = await campus.signIn('studentEmployee');

  expect((await studentEmployee(getMySchedule, {})).courses).toMatchObject([
    { code: 'CS 240', role: 'instructor' },
    { code: 'MATH 221', role: 'student' },
  ]);
});

test("a person with no enrollments gets no one else's classes", async ({ campus }) => {
  await seedSchedule(campus);
  const studentEmployee = await campus.signIn('studentEmployee');

  expect((await studentEmployee(getMySchedule, {})).courses).toEqual([]);
});

test("a second person's schedule costs one prepared query", async ({ campus }) => {
  await seedSchedule(campus);
  const [student, lecturer] = [await campus.signIn('student'), await campus.signIn('lecturer')];
  await student(getMySchedule, {});
  const onAcquire = vi.fn();
  campus.context.pool.on('acquire', onAcquire);
  const query = vi.spyOn(campus.context.pool, 'query');

  await lecturer(getMySchedule, {});
  expect(onAcquire).toHaveBeenCalledOnce();
  expect(query).toHaveBeenCalledWith(expect.objectContaining({ name: expect.any(String) }));
});

test('a class that is online, in an unknown building or in one at 0,0 keeps its room and has no building', async ({
  campus,
}) => {
  await seedSchedule(campus, [
    ['1', 'A 1', 'A', 'M', '0900-0950', 'ANNEX 5'],
    ['2', 'B 1', 'B', 'M', '0900-0950', 'Online'],
    ['3', 'C 1', 'C', 'M', '0900-0950', 'ZERO 7'],
  ]);
  await campus.import(
    'buildings',
    'more.csv',
    'Code,Name,Lat,Lng\nZERO,Unmapped Hall,0,0\nNEW,New Hall,42.73,-75.3',
    { source: 'other' },
  );
  const student = await campus.signIn('student');

  const { courses } = await student(getMySchedule, {});
  expect(courses.flatMap(({ meetings }) => meetings)).toMatchObject([
    { buildingId: null, room: 'ANNEX 5' },
    { buildingId: null, room: 'Online' },
    { buildingId: null, room: 'ZERO 7' },
  ]);
});

test('editors get a finding for an unknown building, but not for an online class', async ({ campus }) => {
  await seedSchedule(campus, [
    DATA_STRUCTURES,
    ['1', 'A 1', 'A', 'M', '0900-0950', 'ANNEX 5'],
    ['2', 'B 1', 'B', 'M', '0900-0950', 'Online'],
  ]);

  expect(await scheduleFindings(campus.context)).toMatchObject([
    { title: 'ANNEX', alias: { type: 'buildings', text: 'ANNEX' } },
  ]);
});

test('editors get an urgent finding for classes whose term has no dates', async ({ campus }) => {
  await seedSchedule(campus);
  await importClasses(campus, [DATA_STRUCTURES], '202790');

  expect(await scheduleFindings(campus.context)).toMatchObject([{ title: 'Term 202790', urgent: true }]);
});
