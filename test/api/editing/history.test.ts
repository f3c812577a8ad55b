import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createResourcesCsv } from '../../support/uploads';
import { createLinkEditor, linkEndpoints, listPublicLinks, listPublicTitles } from './link-editor';

test('each version records its editor and time', async ({ campus }) => {
  const editor = await createLinkEditor(campus, 'editor');
  const admin = await createLinkEditor(campus, 'admin');
  const entry = await editor.create();
  campus.clock.set('2027-03-08T15:00:00Z');
  await admin.save(entry, { title: 'Main Library' });

  expect((await editor.call(linkEndpoints.history, { id: entry.id })).items).toMatchObject([
    { version: 2, updatedBy: 'Priya Nair', updatedAt: '2027-03-08T15:00:00.000Z' },
    { version: 1, updatedBy: 'Sam Whitaker', updatedAt: '2027-03-08T14:00:00.000Z' },
  ]);
});

test('restoring a version of a deleted record serves that version again', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  const entry = await editor.create({ title: 'Library' });
  await editor.save(entry, { title: 'Main Library' });
  await editor.runAction('delete', [entry]);
  expect(await listPublicTitles(campus)).toEqual([]);

  await editor.call(linkEndpoints.restore, { id: entry.id, version: 1 });
  expect(await listPublicTitles(campus)).toEqual(['Library']);
});

test('of two concurrent saves of one version, exactly one conflicts', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  const entry = await editor.create();
  const results = await Promise.allSettled([
    editor.save(entry, { title: 'A' }),
    editor.save(entry, { title: 'B' }),
  ]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'conflict' } },
  ]);
});

test('an overridden field survives an import while the other fields follow the file', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await campus.import('resources', 'links.csv', createResourcesCsv(['Library']));
  const [entry] = await editor.list();
  await editor.save(entry!, { description: 'Open late' });

  await campus.import(
    'resources',
    'links.csv',
    'Group,Title,URL,Description\nStudy,Library,https://new.example.edu,Books',
  );
  expect(await listPublicLinks(campus)).toMatchObject([
    { description: 'Open late', url: 'https://new.example.edu' },
  ]);
});

test("an import doesn't undo an editor's deletion", async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await campus.import('resources', 'links.csv', createResourcesCsv(['Library']));
  await editor.runAction('delete', await editor.list());

  await campus.import('resources', 'links.csv', createResourcesCsv(['Library', 'Tutoring']));
  expect(await listPublicTitles(campus)).toEqual(['Tutoring']);
});
