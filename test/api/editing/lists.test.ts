import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createResourcesCsv } from '../../support/uploads';
import { createLinkEditor, linkEndpoints } from './link-editor';

test('search ignores case, accents, apostrophes and word order', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await campus.import(
    'resources',
    'links.csv',
    createResourcesCsv(['O’Brien Café', "O'Brien Cafe Annex", 'Cafeteria']),
  );
  expect(await editor.listTitles({ search: "CAFÉ o'brien" })).toHaveLength(2);
});

test('search treats SQL wildcards as text', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await campus.import('resources', 'links.csv', createResourcesCsv(['100% online', 'Library']));
  expect(await editor.listTitles({ search: '%' })).toEqual(['100% online']);
});

test('filters on status, origin and a field each narrow the list', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await campus.import('resources', 'links.csv', createResourcesCsv(['Library']));
  await editor.create({ title: 'Advising' }, { draft: true });
  await editor.create({ title: 'Giving', audiences: ['alumni', 'guest'] });

  expect(await editor.listTitles({ status: 'draft' })).toEqual(['Advising']);
  expect(await editor.listTitles({ origin: 'imported' })).toEqual(['Library']);
  expect(await editor.listTitles({ where: 'audiences=alumni' })).toEqual(['Giving']);
});

test('a page holds its slice of the sorted list and the total count', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await campus.import('resources', 'links.csv', createResourcesCsv(['E', 'C', 'A', 'D', 'B']));
  expect(await editor.call(linkEndpoints.list, { page: 2, perPage: 2 })).toMatchObject({
    total: 5,
    items: [{ fields: { title: 'C' } }, { fields: { title: 'D' } }],
  });
});

test('an export escapes formulas', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await editor.create({ title: '=1+1' });
  expect(await editor.call(linkEndpoints.export, {})).toContain("\r\n'=1+1,");
});

test('an export imports again with no change', async ({ campus }) => {
  const editor = await createLinkEditor(campus);
  await campus.import('resources', 'links.csv', createResourcesCsv(['=1+1', '+1 607 555 0100', 'Café']));
  const csv = await editor.call(linkEndpoints.export, {});
  expect(await campus.import('resources', 'export.csv', csv)).toMatchObject({ unchanged: 3, problems: [] });
});
