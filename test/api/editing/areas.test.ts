import { listUploadKinds } from '@campus/core/features/uploads/contract';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { editorFor } from '../../support/sign-in';
import { createResourcesCsv, sendUpload } from '../../support/uploads';
import { createLinkEditor, listPublicTitles } from './link-editor';

test("an editor can neither list nor change another area's records", async ({ campus }) => {
  const resourcesEditor = await createLinkEditor(campus, editorFor('resources'));
  const newsEditor = await createLinkEditor(campus, editorFor('news'));
  const entry = await resourcesEditor.create({ title: 'Library' });

  const results = await Promise.allSettled([
    newsEditor.list(),
    newsEditor.create({ title: 'Tutoring' }),
    newsEditor.save(entry, { title: 'Renamed' }),
    newsEditor.runAction('delete', [entry]),
  ]);
  expect(results).toMatchObject(Array(4).fill({ reason: { code: 'forbidden' } }));
  expect(await listPublicTitles(campus)).toEqual(['Library']);
});

test("an editor can't upload another area's file", async ({ campus }) => {
  const newsEditor = await campus.signIn(editorFor('news'));
  const upload = sendUpload(
    newsEditor,
    { name: 'resources', area: 'resources' },
    'links.csv',
    createResourcesCsv(['Library']),
  );
  await expect(upload).rejects.toMatchObject({ code: 'forbidden' });
});

test("an editor is offered only their own areas' upload kinds", async ({ campus }) => {
  const newsEditor = await campus.signIn(editorFor('news'));
  expect((await newsEditor(listUploadKinds, {})).items).toMatchObject([{ name: 'news' }]);
});
