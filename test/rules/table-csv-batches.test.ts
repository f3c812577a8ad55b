import { csvOptions, readCsvBatches } from '@campus/server/imports/table/csv-batches';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withFile } from '../../dev/import-text';

const STREAM_CHUNK_BYTES = 64 * 1024;

const readRows = (text: string) =>
  withFile('table.csv', text, async (file) => {
    const rows = [];
    for await (const batch of readCsvBatches(file, ',', 2)) rows.push(...batch);
    return rows;
  });

const trimCells = (cells: string[]) => cells.map((cell) => cell.trim());

test('rows of any length are read as csv-parse reads the whole text', async () => {
  const unquotedText = fc.string({ unit: fc.constantFrom('a', 'é', ' ', ',', '\r', '\n'), size: 'medium' });
  await fc.assert(
    fc.asyncProperty(unquotedText, async (text) => {
      const rows = await readRows(text);
      expect(rows.map(({ cells }) => trimCells(cells))).toEqual(parse(text, csvOptions).map(trimCells));
    }),
  );
});

test('text with quoted values gives the same rows as csv-parse', async () => {
  const row = fc.array(fc.constantFrom('a', '"é b"', '""', '"a,b"', '"a""b"', '"a\nb"', 'a"b'), {
    minLength: 1,
    maxLength: 2,
  });
  await fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 2 }), async (table) => {
      const text = table.map((cells) => `${cells.join()}\n`).join('');
      expect((await readRows(text)).map(({ cells }) => cells)).toEqual(parse(text, csvOptions));
    }),
  );
});

test('a CRLF across a chunk boundary is one line break', async () => {
  const rows = await readRows(`${'a'.repeat(STREAM_CHUNK_BYTES - 1)}\r\nb`);
  expect(rows[1]).toEqual({ line: 2, cells: ['b'] });
});

test.for(['é', 'é,é'])('no row of the value %j is lost between batches', async (value) => {
  const lineNumbers = Array.from({ length: 1000 }, (_, index) => index + 1);
  const rows = await readRows(lineNumbers.map((line) => `${line},"${value}"`).join('\n'));
  expect(rows).toEqual(lineNumbers.map((line) => ({ line, cells: [String(line), value] })));
});

test('an unquoted row over 1 MB is refused', async () => {
  await expect(readRows(`name\n${'a'.repeat(2 * 1024 * 1024)}`)).rejects.toThrow(
    'line 2: the row is over the limit of 1 MB',
  );
});

test('reading uneven rows leaves Error.stackTraceLimit unchanged', async () => {
  const { stackTraceLimit } = Error;
  await readRows('a\nb,c,d\n');
  expect(Error.stackTraceLimit).toBe(stackTraceLimit);
});
