import { getSourceName } from '@campus/server/features/feeds/import-feed';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { createResourcesCsv } from '../../support/uploads';
import { createLinkEditor, listPublicTitles } from '../editing/link-editor';

const createTitles = (count: number) => Array.from({ length: count }, (_, index) => `Link ${index}`);
const importLinks = (campus: TestCampus, csv: string, options = {}) =>
  campus.import('resources', 'links.csv', csv, options);

test('a file that is refused at its last line changes nothing', async ({ campus }) => {
  await importLinks(campus, createResourcesCsv(['Library']));
  const truncatedCsv = `${createResourcesCsv(createTitles(3000))}Study,"Tuto`;
  await expect(importLinks(campus, truncatedCsv)).rejects.toThrow('never closed');
  expect(await listPublicTitles(campus)).toEqual(['Library']);
});

test('repeating an import leaves every row identical', async ({ campus }) => {
  const readRows = () => campus.db.selectFrom('resources').selectAll().orderBy('id').execute();
  await importLinks(campus, createResourcesCsv(['Library', 'Tutoring']));
  const expectedRows = await readRows();

  campus.clock.advance(1000);
  await importLinks(campus, createResourcesCsv(['Library', 'Tutoring']));
  expect(await readRows()).toEqual(expectedRows);
});

test('a bad row keeps its record, while an unlisted record is removed', async ({ campus }) => {
  await importLinks(campus, createResourcesCsv(['Advising', 'Library', 'Tutoring']));
  const { problems } = await importLinks(
    campus,
    `${createResourcesCsv(['Advising'])}Study,Library,not a link\n`,
  );
  expect(problems).toMatchObject([{ line: 3, column: 'url' }]);
  expect(await listPublicTitles(campus)).toEqual(['Advising', 'Library']);
});

test('a bad row with an unreadable key prevents every removal', async ({ campus }) => {
  await importLinks(campus, createResourcesCsv(['Advising', 'Library']));
  await importLinks(campus, createResourcesCsv(['Advising', '#REF!']));
  expect(await listPublicTitles(campus)).toEqual(['Advising', 'Library']);
});

test('a file with a header and no rows is refused', async ({ campus }) => {
  await importLinks(campus, createResourcesCsv(['Library']));
  await expect(importLinks(campus, createResourcesCsv([]))).rejects.toThrow('has no records');
  expect(await listPublicTitles(campus)).toEqual(['Library']);
});

test('a large removal is applied only with confirmRemoval', async ({ campus }) => {
  await importLinks(campus, createResourcesCsv(createTitles(20)));
  await expect(importLinks(campus, createResourcesCsv(createTitles(5)))).rejects.toThrow(
    'would remove 15 records',
  );
  expect(await listPublicTitles(campus)).toHaveLength(20);

  await importLinks(campus, createResourcesCsv(createTitles(5)), { confirmRemoval: true });
  expect(await listPublicTitles(campus)).toHaveLength(5);
});

test('a file replaces only the records of its own source', async ({ campus }) => {
  await importLinks(campus, createResourcesCsv(['Library']), { source: 'library' });
  await importLinks(campus, createResourcesCsv(['Advising']), { source: 'dean' });
  await importLinks(campus, createResourcesCsv(['Tutoring']), { source: 'dean' });
  expect(await listPublicTitles(campus)).toEqual(['Library', 'Tutoring']);
});

test('a removed record returns when the file lists it again', async ({ campus }) => {
  await importLinks(campus, createResourcesCsv(['Advising', 'Library']));
  await importLinks(campus, createResourcesCsv(['Advising']));
  await importLinks(campus, createResourcesCsv(['Advising', 'Library']));
  expect(await listPublicTitles(campus)).toEqual(['Advising', 'Library']);
});

test.for([
  { previousSource: 'file old.csv', changedCount: 1 },
  { previousSource: getSourceName('1'), changedCount: 0 },
])(
  'a new file changes $changedCount records that came from $previousSource',
  async ({ previousSource, changedCount }, { campus }) => {
    await importLinks(campus, createResourcesCsv(['Library']), { source: previousSource });
    const { changed } = await importLinks(campus, 'Group,Title,URL\nStudy,Library,https://new.example.edu');
    expect(changed.count).toBe(changedCount);
  },
);

test("a dry run warns of a value that an editor's change overrides", async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await editor.create({ title: 'Library', url: 'https://typed.example.edu' });
  const { problems } = await importLinks(campus, createResourcesCsv(['Library', 'Tutoring']), {
    dryRun: true,
  });
  expect(problems).toEqual([
    { advisory: true, cause: expect.stringContaining('"Library" will still differ') },
  ]);
});
