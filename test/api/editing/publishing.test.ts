import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createLinkEditor, listPublicTitles } from './link-editor';

const NOON = '2027-03-08T17:00:00.000Z';
const EVENING = '2027-03-08T23:00:00.000Z';

test('a draft is not served until it is published', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  const draft = await editor.create({ title: 'Library' }, { draft: true });
  expect(await listPublicTitles(campus)).toEqual([]);

  await editor.runAction('publish', [draft]);
  expect(await listPublicTitles(campus)).toEqual(['Library']);
});

test('a scheduled record is served only between publishAt and expireAt', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await editor.create({ title: 'Library' }, { publishAt: NOON, expireAt: EVENING });
  expect(await listPublicTitles(campus)).toEqual([]);

  campus.clock.set(NOON);
  await expect.poll(() => listPublicTitles(campus)).toEqual(['Library']);

  campus.clock.set(EVENING);
  await expect.poll(() => listPublicTitles(campus)).toEqual([]);
});

test('an expireAt before publishAt is refused and stores nothing', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await expect(editor.create({}, { publishAt: EVENING, expireAt: NOON })).rejects.toMatchObject({
    fields: { expireAt: 'Choose a time after it starts to show' },
  });
  expect(await editor.list()).toEqual([]);
});

test("the server validates fields with the content type's schema", async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await expect(editor.create({ url: 'javascript:alert(1)' })).rejects.toMatchObject({
    code: 'invalid_request',
    fields: { 'fields.url': 'Enter an address that starts with https://' },
  });
});

test('a bulk action counts only the records that it changes', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  const published = await editor.create({ title: 'Library' });
  const draft = await editor.create({ title: 'Advising' }, { draft: true });
  await editor.create({ title: 'Tutoring' });

  expect(await editor.runAction('unpublish', [published, draft])).toEqual({ count: 1 });
  expect(await listPublicTitles(campus)).toEqual(['Tutoring']);
});

test('a second record with the same key is refused', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await editor.create({ title: 'Library' });
  await expect(editor.create({ title: 'LIBRARY' })).rejects.toThrow('That is here already, as "Library"');
});
