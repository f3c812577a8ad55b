import { getResources } from '@campus/core/features/resources/contract';
import { resourcesImport } from '@campus/server/features/resources/import-kind';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import type { TestCampus } from '../support/campus';
import { preview } from '../support/preview';

const buildCsv = (...rows: string[]) => ['Group,Title,URL,Audiences', ...rows].join('\n');

const listTitles = async (campus: TestCampus) =>
  (await campus.guest(getResources, {})).items.map(({ title }) => title);

test('links are sorted by group and then by title', async ({ campus }) => {
  const csv = buildCsv(
    'Library,Ask,https://example.edu/1,',
    'Advising,Tutoring,https://example.edu/2,',
    'Advising,Majors,https://example.edu/3,',
  );
  await campus.import('resources', 'links.csv', csv);
  expect(await listTitles(campus)).toEqual(['Majors', 'Tutoring', 'Ask']);
});

test('group names that differ only in case are one group', async ({ campus }) => {
  await campus.import(
    'resources',
    'links.csv',
    buildCsv('Library,Ask,https://example.edu/1,', 'LIBRARY,Rooms,https://example.edu/2,'),
  );
  expect((await campus.guest(getResources, {})).items).toMatchObject([
    { group: 'Library' },
    { group: 'Library' },
  ]);
});

test('alumni-only links are served only while the alumni flag is on', async ({ campus }) => {
  await campus.import('resources', 'links.csv', buildCsv('Alumni,Give,https://example.edu,alumni'));
  expect(await listTitles(campus)).toEqual([]);
  await campus.setFlag('alumniPersona', true);
  expect(await listTitles(campus)).toEqual(['Give']);
});

test.for([
  { cell: '"Students, Faculty"', expected: ['student', 'staff'] },
  { cell: 'visitors; alumni', expected: ['guest', 'alumni'] },
  { cell: 'All', expected: [] },
])('the audiences $cell read as $expected', async ({ cell, expected }) => {
  const { records } = await preview(
    resourcesImport,
    'links.csv',
    buildCsv(`Library,Ask,https://example.edu,${cell}`),
  );
  expect(records).toMatchObject([{ audiences: expected }]);
});

test('a link that is not a web address is reported and left out', async () => {
  const result = await preview(resourcesImport, 'links.csv', buildCsv('Library,Ask,javascript:void(0),'));
  expect(result).toMatchObject({ records: [], problems: [{ line: 2, column: 'url' }] });
});
