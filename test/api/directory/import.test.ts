import { getDirectoryEntry, searchDirectory } from '@campus/core/features/directory/contract';
import { directoryImport } from '@campus/server/features/directory/import-kind';
import { expect } from 'vitest';
import { seedContact } from '../../scenarios/directory';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { preview } from '../../support/preview';

const buildCsv = (...rows: string[]) => ['Name,Email,Affiliation,Private', ...rows].join('\n');

const previewNames = async (csv: string, options = {}) =>
  (await preview(directoryImport, 'people.csv', csv, options)).records.map(
    (record) => (record as { name: string }).name,
  );

const search = async (campus: TestCampus, q: string) => (await campus.guest(searchDirectory, { q })).items;

test.for(['student,no', 'student; employee,no', 'Graduate,no', 'alum,no', ',no', 'staff,yes', 'staff,X'])(
  'a person whose affiliation and private columns are %j is left out',
  async (cells) => {
    const csv = buildCsv('Ada Byron,ada@example.edu,faculty,no', `Sam Lee,sam@example.edu,${cells}`);
    expect(await previewNames(csv)).toEqual(['Ada Byron']);
  },
);

test('a person with one staff row and one student row is left out', async () => {
  expect(
    await previewNames(buildCsv('Sam Lee,sam@example.edu,staff,', 'Sam Lee,sam@example.edu,student,')),
  ).toEqual([]);
});

test('a file of people with no affiliation column is refused', async () => {
  await expect(previewNames('First name,Last name\nAda,Byron')).rejects.toThrow('has no affiliation column');
});

test('a file that is declared staff-only needs no affiliation column', async () => {
  expect(await previewNames('First name,Last name\nAda,Byron', { staffOnly: true })).toEqual(['Ada Byron']);
});

test('an office such as "SCI 214" links to its building', async ({ campus }) => {
  await seedContact(campus);
  expect(await search(campus, 'anna')).toMatchObject([
    { buildingId: expect.any(String), buildingName: 'Science Center', room: '214' },
  ]);
});

test('a person newly marked private disappears at once, even if the file has bad rows', async ({
  campus,
}) => {
  const ada = 'Ada Byron,ada@example.edu,staff,';
  await campus.import('directory', 'people.csv', buildCsv(ada, 'Sam Lee,sam@example.edu,staff,'));
  const [sam] = await search(campus, 'sam');

  await campus.import(
    'directory',
    'people.csv',
    buildCsv(ada, 'Sam Lee,sam@example.edu,staff,yes', ',x@example.edu,staff,'),
  );
  expect(await search(campus, 'sam')).toEqual([]);
  await expect(campus.guest(getDirectoryEntry, { id: sam!.id })).rejects.toMatchObject({ code: 'not_found' });
});

test('a bad row leaves its entry as it was', async ({ campus }) => {
  const sam = 'Sam Lee,sam@example.edu,staff,';
  await campus.import('directory', 'people.csv', buildCsv(sam, 'Ada Byron,ada@example.edu,staff,'));
  await campus.import('directory', 'people.csv', buildCsv(sam, 'Ada Byron,ada at example.edu,staff,'));
  expect(await search(campus, 'byron')).toMatchObject([{ email: 'ada@example.edu' }]);
});

test('a row that is marked private removes its entry even if its address is invalid', async ({ campus }) => {
  const sam = 'Sam Lee,sam@example.edu,staff,';
  await campus.import('directory', 'people.csv', buildCsv(sam, 'Ada Byron,ada@example.edu,staff,'));
  await campus.import('directory', 'people.csv', buildCsv(sam, 'Ada Byron,withheld,staff,yes'));
  expect(await search(campus, 'byron')).toEqual([]);
});

test('a draft is not found', async ({ campus }) => {
  await seedContact(campus);
  await campus.db.updateTable('directory').set({ draft: true }).execute();
  await campus.context.changes.caughtUp();
  expect(await search(campus, 'anna')).toEqual([]);
});
