import { getMySchedule } from '@campus/core/features/schedule/contract';
import { expect } from 'vitest';
import {
  DATA_STRUCTURES,
  importClasses,
  importEnrollments,
  LINEAR_ALGEBRA,
  seedSchedule,
  seedTerm,
  TERM,
} from '../../scenarios/schedule';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';

const NO_CHANGES = { added: { count: 0 }, changed: { count: 0 }, removed: { count: 0 } };

async function getStudentSchedule(campus: TestCampus) {
  const student = await campus.signIn('student');
  return student(getMySchedule, {});
}

const listCourseCodes = async (campus: TestCampus) =>
  (await getStudentSchedule(campus)).courses.map(({ code }) => code);

test('repeating a classes import changes nothing', async ({ campus }) => {
  await importClasses(campus, [DATA_STRUCTURES, LINEAR_ALGEBRA]);
  expect(await importClasses(campus, [LINEAR_ALGEBRA, DATA_STRUCTURES])).toMatchObject({
    ...NO_CHANGES,
    unchanged: 2,
  });
});

test('repeating an enrollments import changes nothing', async ({ campus }) => {
  await importEnrollments(campus, [{ account: 'student', crn: '101' }]);
  expect(await importEnrollments(campus, [{ account: 'student', crn: '101' }])).toMatchObject({
    ...NO_CHANGES,
    unchanged: 1,
  });
});

test('a changed room reaches a schedule that the server has cached', async ({ campus }) => {
  await seedSchedule(campus, [DATA_STRUCTURES]);
  await getStudentSchedule(campus);

  await importClasses(campus, [['101', 'CS 240', 'Data Structures', 'M', '09:30-10:45', 'ENG 310']]);
  expect((await getStudentSchedule(campus)).courses[0].meetings).toMatchObject([{ room: '310' }]);
});

test('a section that the registrar cancels leaves the schedule', async ({ campus }) => {
  await seedSchedule(campus);
  await campus.import(
    'classes',
    'classes.csv',
    `Term,CRN,Course,Title,Days,Times,Location,Status\n${TERM},${DATA_STRUCTURES.join()},Cancelled\n${TERM},${LINEAR_ALGEBRA.join()},Open`,
  );
  expect(await listCourseCodes(campus)).toEqual(['MATH 221']);
});

test('an enrollment that is missing from the next file is removed', async ({ campus }) => {
  await seedSchedule(campus);
  await importEnrollments(campus, [{ account: 'student', crn: '102' }]);
  expect(await listCourseCodes(campus)).toEqual(['MATH 221']);
});

test('an enrolled row wins over a dropped row for the same section', async ({ campus }) => {
  await seedSchedule(campus);
  await importEnrollments(campus, [
    { account: 'student', crn: '101', status: 'dropped' },
    { account: 'student', crn: '101', status: 'enrolled' },
    { account: 'student', crn: '102', status: 'dropped' },
  ]);
  expect(await listCourseCodes(campus)).toEqual(['CS 240']);
});

test("one term's files do not remove another term's records", async ({ campus }) => {
  await seedSchedule(campus);
  await campus.import(
    'academic-calendar',
    'fall.csv',
    'Kind,Name,Start,End,Term\nterm,Fall,2027-09-01,2027-12-15,202790',
  );
  await importClasses(campus, [['101', 'ART 130', 'Photography', 'F', '1300-1550', '']], '202790');
  await importEnrollments(campus, [{ account: 'student', crn: '101' }], '202790');
  expect(await listCourseCodes(campus)).toEqual(['CS 240', 'MATH 221', 'ART 130']);
});

test("one source's file does not remove another source's enrollments", async ({ campus }) => {
  await seedSchedule(campus);
  await campus.import('enrollments', 'law.csv', `ID,Term,CRN\nL1,${TERM},900`, { source: 'law school' });
  expect(await listCourseCodes(campus)).toEqual(['CS 240', 'MATH 221']);
});

test('a bad row keeps the section that it failed to update', async ({ campus }) => {
  await seedSchedule(campus);
  await importClasses(campus, [
    ['101', 'CS 240', 'Data Structures', 'M', 'morning', 'ENG 101'],
    LINEAR_ALGEBRA,
  ]);
  expect(await listCourseCodes(campus)).toEqual(['CS 240', 'MATH 221']);
});

test('a bad row keeps the enrollment that it failed to update', async ({ campus }) => {
  await seedSchedule(campus);
  await importEnrollments(campus, [
    { account: 'student', crn: '101', status: 'maybe' },
    { account: 'student', crn: '102' },
  ]);
  expect(await listCourseCodes(campus)).toEqual(['CS 240', 'MATH 221']);
});

test('a truncated enrollments file is refused and removes nothing', async ({ campus }) => {
  const lines = ['ID,Term,CRN', ...Array.from({ length: 40 }, (_, index) => `U${index},${TERM},101`)];
  await campus.import('enrollments', 'enrollments.csv', lines.join('\n'));

  await expect(
    campus.import('enrollments', 'enrollments.csv', lines.slice(0, 11).join('\n')),
  ).rejects.toThrow('would remove 30');
  expect(await campus.db.selectFrom('enrollments').selectAll().execute()).toHaveLength(40);
});

test("a row that is repeated in a term's first file is stored once", async ({ campus }) => {
  const { added } = await importEnrollments(campus, [
    { account: 'student', crn: '101' },
    { account: 'student', crn: '101' },
  ]);
  expect(added.count).toBe(1);
});

test.for(['U2', 'U1'])(
  "a bad row in a term's first file is reported once, when the last row is %s",
  async (lastId, { campus }) => {
    const csv = `ID,Term,CRN,Role\nU1,${TERM},101\nU3,${TERM},101,dean\n${lastId},${TERM},101`;
    expect((await campus.import('enrollments', 'enrollments.csv', csv)).problems).toMatchObject([
      { line: 3 },
    ]);
  },
);

test('a classes import warns until its term has dates', async ({ campus }) => {
  expect((await importClasses(campus, [DATA_STRUCTURES])).problems).toEqual([
    { advisory: true, cause: expect.stringContaining(`Term ${TERM} has classes with no dates`) },
  ]);
  await seedTerm(campus);
  expect((await importClasses(campus, [DATA_STRUCTURES])).problems).toEqual([]);
});
