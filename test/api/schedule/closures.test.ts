import { getAnnouncements } from '@campus/core/features/announcements/contract';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import { academicCalendarContent, type AcademicDateFields } from '@campus/core/features/schedule/content';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';

const endpoints = editingEndpoints(academicCalendarContent);
const fields: AcademicDateFields = {
  kind: 'closure',
  name: 'Snow day',
  startDate: '2027-03-09',
  endDate: null,
  term: null,
  followsWeekday: null,
};

const listAnnouncementTitles = async (campus: TestCampus) =>
  (await campus.guest(getAnnouncements, {})).items.map(({ title }) => title);

test('a snow day is announced once, even if it is edited', async ({ campus }) => {
  const editor = await campus.signIn('editor');
  const { id, version } = await editor(endpoints.create, { draft: false, fields });
  await editor(endpoints.save, { id, version, draft: false, fields: { ...fields, name: 'Ice storm' } });

  expect(await listAnnouncementTitles(campus)).toEqual(['Classes are cancelled Tue, Mar 9']);
});

test('a scheduled snow day is announced only when it is published', async ({ campus }) => {
  const editor = await campus.signIn('editor');
  const publishAt = '2027-03-08T23:00:00Z';
  await editor(endpoints.create, { draft: false, publishAt, fields });
  expect(await listAnnouncementTitles(campus)).toEqual([]);

  campus.clock.set(publishAt);
  await campus.runJob('announce_closures');
  expect(await listAnnouncementTitles(campus)).toEqual(['Classes are cancelled Tue, Mar 9']);
});

test('deleting a snow day announces that classes are back on', async ({ campus }) => {
  const editor = await campus.signIn('editor');
  const { id } = await editor(endpoints.create, { draft: false, fields });
  await editor(endpoints.act, { ids: [id], action: 'delete' });

  expect(await listAnnouncementTitles(campus)).toContain('Classes are back on Tue, Mar 9');
});

test('an imported closure in the past is not announced', async ({ campus }) => {
  await campus.import('academic-calendar', 'calendar.csv', 'Kind,Name,Date\nclosure,Storm,2027-02-01');
  expect(await listAnnouncementTitles(campus)).toEqual([]);
});
