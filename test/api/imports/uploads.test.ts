import { DAY } from '@campus/core/campus-time';
import {
  createUploadEndpoints,
  listUploadKinds,
  UPLOAD_LIMIT_MB,
} from '@campus/core/features/uploads/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import type { Contents } from '../../../dev/import-text';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { createResourcesCsv, postHeadersOnly, sendUpload } from '../../support/uploads';
import { listPublicTitles } from '../editing/link-editor';

async function sendLinks(campus: TestCampus, contents: Contents, fileName = 'links.csv') {
  return sendUpload(
    await campus.signIn('editor'),
    { name: 'resources', area: 'resources' },
    fileName,
    contents,
  );
}

test('a check reports additions, changes, removals and bad rows, and stores none', async ({ campus }) => {
  await campus.import('resources', 'links.csv', createResourcesCsv(['Advising', 'Library']));
  const upload = await sendLinks(
    campus,
    `${createResourcesCsv(['Tutoring'])}Study,Library,https://new.example.edu\nStudy,Careers,\n`,
  );

  expect((await upload.check()).report).toMatchObject({
    changes: {
      added: { examples: ['Tutoring'] },
      changed: { examples: ['Library'] },
      removed: { examples: ['Advising'] },
    },
    problems: [{ line: 4, column: 'URL', cause: 'It is empty.' }],
  });
  expect(await listPublicTitles(campus)).toEqual(['Advising', 'Library']);
});

test("an upload can't be applied before it is checked", async ({ campus }) => {
  const upload = await sendLinks(campus, createResourcesCsv(['Library']));
  await expect(upload.apply()).rejects.toThrow('Check the file before you apply it.');
});

test("an upload can't be applied twice", async ({ campus }) => {
  const upload = await sendLinks(campus, createResourcesCsv(['Library']));
  await upload.check();
  await upload.apply();
  await expect(upload.apply()).rejects.toMatchObject({ code: 'conflict' });
});

test('a large removal is flagged by the check and applied once confirmed', async ({ campus }) => {
  await campus.import('resources', 'links.csv', createResourcesCsv([...'ABCDEFGHIJKL']));
  const upload = await sendLinks(campus, createResourcesCsv(['A']));
  expect(await upload.check()).toMatchObject({ report: { largeRemoval: true } });
  expect(await upload.apply()).toMatchObject({ applied: false });
  expect(await upload.apply(true)).toMatchObject({ applied: true });
});

test('a corrected column mapping is remembered beyond the retention period', async ({ campus }) => {
  const csv = 'Group,Dienst,URL\nStudy,Library,https://example.edu';
  const firstUpload = await sendLinks(campus, csv);
  await firstUpload.check({ columns: { ...firstUpload.options.columns, title: 'Dienst' } });
  await firstUpload.apply();
  campus.clock.advance(2 * DAY);
  await campus.runJob('erase_expired_uploads');

  expect((await sendLinks(campus, csv)).options.columns).toMatchObject({ group: 'Group', title: 'Dienst' });
});

test('files, samples and reports are erased after a day', async ({ campus }) => {
  const appliedUpload = await sendLinks(campus, createResourcesCsv(['Maya Okafor']));
  await appliedUpload.check();
  await appliedUpload.apply();
  await sendLinks(campus, createResourcesCsv(['Maya Okafor']));
  campus.clock.advance(DAY + 1);
  await campus.runJob('erase_expired_uploads');

  expect(JSON.stringify(await campus.db.selectFrom('uploads').selectAll().execute())).not.toContain('Maya');
  expect(await campus.db.selectFrom('uploadChunks').selectAll().execute()).toEqual([]);
});

test('while an upload is applied, the API serves its progress and the previous content', async ({
  campus,
}) => {
  await campus.import('resources', 'links.csv', createResourcesCsv(['Library']));
  const titles = Array.from({ length: 2500 }, (_, index) => `Link ${index}`);
  const upload = await sendLinks(campus, createResourcesCsv(titles));
  await upload.check();

  // The row lock blocks the import at its last step, the removal of "Library".
  const { result } = await campus.db.transaction().execute(async (transaction) => {
    await sql`select from resources for update`.execute(transaction);
    const result = upload.apply();
    await expect.poll(async () => (await upload.read()).rowsRead).toBe(2000);
    expect(await listPublicTitles(campus)).toEqual(['Library']);
    return { result };
  });
  expect(await result).toMatchObject({ applied: true, rowsRead: null });
});

test('a workbook and a German CSV import like the clean table', async ({ campus }) => {
  const editor = await campus.signIn('editor');
  await campus.import(
    'venues',
    'venues.csv',
    'name,lat,lng,radius,points\nMüller Field,42.45,-76.48,1200,10\n',
  );
  const files = {
    'venues.csv':
      '\ufeffSpielstätten;;;;\r\nNAME;Lat;Lng;Radius;Points\r\nMüller Field;42,45;-76,48;1.200;10\r\n;;;;\r\n',
    'venues.xlsx': await writeWorkbook([
      ['Name', 'Latitude', 'Longitude', 'Radius', 'Points'],
      ['Müller Field', 42.45, -76.48, 1200, 10],
    ]).toBuffer(),
  };
  for (const [fileName, contents] of Object.entries(files)) {
    const upload = await sendUpload(editor, { name: 'venues', area: 'athletics' }, fileName, contents);
    expect((await upload.check()).report, fileName).toMatchObject({
      changes: { unchanged: 1 },
      problems: [],
    });
  }
});

test("each kind's template passes that kind's check", async ({ campus }) => {
  const editor = await campus.signIn('editor');
  const { items } = await editor(listUploadKinds, {});
  for (const kind of items.filter(({ columns }) => columns.length > 0)) {
    const template = await editor(createUploadEndpoints(kind).template, {});
    const { report } = await (await sendUpload(editor, kind, 'template.csv', template)).check();
    expect.soft(report, kind.name).toMatchObject({ refusal: null, changes: { added: { count: 1 } } });
  }
});

test('every kind reports a file of random bytes as a refusal', async ({ campus }) => {
  const editor = await campus.signIn('editor');
  const bytes = Uint8Array.from({ length: 512 }, (_, index) => (index * 151) % 256);
  for (const kind of (await editor(listUploadKinds, {})).items) {
    const { report } = await (await sendUpload(editor, kind, 'scan.pdf', bytes)).check();
    expect.soft(report?.refusal, kind.name).toContain('scan.pdf');
  }
});

test('a legacy workbook is refused with the formats to use', async ({ campus }) => {
  await expect(sendLinks(campus, 'binary', 'links.xls')).rejects.toThrow('Save it as .xlsx or "CSV UTF-8"');
});

test('a file over the size limit is refused before its body is sent', async ({ campus }) => {
  const response = await postHeadersOnly(
    campus,
    '/uploads/resources?fileName=a.csv',
    UPLOAD_LIMIT_MB * 2 ** 20 + 1,
  );
  expect(response).toEqual({ code: 'too_large', message: 'That file is too large. The limit is 200 MB.' });
});
