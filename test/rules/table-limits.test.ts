import { ImportRefused, type Reading } from '@campus/server/imports/reading';
import { text } from '@campus/server/imports/table/cells';
import { required } from '@campus/server/imports/table/columns';
import { readTable } from '@campus/server/imports/table/read-table';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { preview } from '../support/preview';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
// In a zip's central directory, the uncompressed size starts this many bytes before the entry's name.
const SIZE_FIELD_OFFSET = 22;

const columns = { code: required(['Code'], text), name: required(['Name'], text) };
const kind = { preview: (reading: Reading) => readTable(reading, { columns, keyOf: ({ code }) => code }) };

async function createWorkbook(extraRowsXml = '') {
  const entries = unzipSync(
    await writeWorkbook([
      ['Code', 'Name'],
      ['MH', 'Main Hall'],
    ]).toBuffer(),
  );
  const sheetXml = strFromU8(entries[SHEET_PATH]!).replace('</sheetData>', `${extraRowsXml}</sheetData>`);
  return Buffer.from(zipSync({ ...entries, [SHEET_PATH]: strToU8(sheetXml) }));
}

async function createWorkbookWithDeclaredSize(declaredSize: number) {
  const workbook = await createWorkbook();
  workbook.writeUInt32LE(declaredSize, workbook.lastIndexOf(SHEET_PATH) - SIZE_FIELD_OFFSET);
  return workbook;
}

test('a workbook over the unzipped size limit is refused without being inflated', async () => {
  const workbook = await createWorkbookWithDeclaredSize(2 ** 30);
  await expect(preview(kind, 'halls.xlsx', workbook)).rejects.toThrow('100 MB once unzipped');
});

test('a workbook that understates its unzipped size is refused', async () => {
  const workbook = await createWorkbookWithDeclaredSize(10);
  await expect(preview(kind, 'halls.xlsx', workbook)).rejects.toThrow("can't be read as a workbook");
});

test("a value in a sheet's last cell is refused before the grid is allocated", async () => {
  const workbook = await createWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
  await expect(preview(kind, 'halls.xlsx', workbook)).rejects.toThrow('Delete any stray cells');
});

test('a distant cell that has only formatting is ignored', async () => {
  const workbook = await createWorkbook('<row r="2000"><c r="XFD2000" s="0"/></row>');
  expect((await preview(kind, 'halls.xlsx', workbook)).records).toHaveLength(1);
});

test("a workbook's error cell is reported, not read as empty", async () => {
  const workbook = await createWorkbook(
    '<row r="3"><c r="A3"><v>7</v></c><c r="B3" t="e"><v>#N/A</v></c></row>',
  );
  expect((await preview(kind, 'halls.xlsx', workbook)).problems).toEqual([
    { line: 3, column: 'Name', cause: "#N/A is a spreadsheet's error.", key: '7' },
  ]);
});

async function expectResultOrRefusal(fileName: string, contents: string | Uint8Array) {
  const error = await preview(kind, fileName, contents).then(
    () => null,
    (reason: unknown) => (reason instanceof ImportRefused ? null : reason),
  );
  expect(error).toBeNull();
}

test('malformed CSV is read or refused, and never throws another error', async () => {
  const body = fc.string({ unit: fc.constantFrom(...'",;\t\r\n a\0é') });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('', 'code,name\n'), body, (header, rows) =>
      expectResultOrRefusal('halls.csv', header + rows),
    ),
  );
});

test('a workbook with a corrupted byte is read or refused, and never throws another error', async () => {
  const workbook = await createWorkbook();
  await fc.assert(
    fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), (index, byte) =>
      expectResultOrRefusal('halls.xlsx', workbook.with(index, byte)),
    ),
    { numRuns: 20 },
  );
});
