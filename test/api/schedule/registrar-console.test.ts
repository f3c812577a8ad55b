import { listTermSummaries, searchSections } from '@campus/core/features/schedule/console-contract';
import { expect } from 'vitest';
import {
  DATA_STRUCTURES,
  importClasses,
  importEnrollments,
  seedSchedule,
  seedTerm,
  TERM,
} from '../../scenarios/schedule';
import { test } from '../../support/api-test';

test("a term's summary counts sections, enrollments, waitlists and unknown sections", async ({ campus }) => {
  await seedSchedule(campus);
  await importEnrollments(campus, [
    { account: 'student', crn: '101' },
    { account: 'student', crn: '102', position: 2 },
    { account: 'student', crn: '999' },
  ]);
  const editor = await campus.signIn('editor');

  expect((await editor(listTermSummaries, {})).items).toMatchObject([
    { term: TERM, sectionCount: 2, enrollmentCount: 2, waitlistCount: 1, unmatchedCount: 1 },
  ]);
});

test('a term is listed if only the calendar or only the classes file names it', async ({ campus }) => {
  await seedTerm(campus);
  await importClasses(campus, [DATA_STRUCTURES], '202790');
  const editor = await campus.signIn('editor');

  expect((await editor(listTermSummaries, {})).items).toMatchObject([
    { term: '202790', calendarEntry: null, sectionCount: 1 },
    { term: TERM, calendarEntry: { name: 'Spring 2027' }, sectionCount: 0 },
  ]);
});

test('a section search ignores case and spaces', async ({ campus }) => {
  await seedSchedule(campus);
  const editor = await campus.signIn('editor');

  expect(await editor(searchSections, { term: TERM, search: 'cs240' })).toMatchObject({
    total: 1,
    items: [{ section: '101', studentCount: 1 }],
  });
});
