import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, type Options, parse } from 'csv-parse';
import { MEGABYTE, utf8Decoder } from '../file-text';
import { type ImportFile, ImportRefused } from '../reading';
import type { GridRow } from './grid';

// From 100 live rows on, V8 may start allocating every row in the old generation, which doubles peak memory.
const BATCH_SIZE = 64;
const PARSER_CHUNK_BYTES = 2048;
const LINE_BREAK = /\r\n|\n|\r/;

export const csvOptions = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MEGABYTE,
} satisfies Options;

const countLines = (cells: string[]): number =>
  cells.reduce((lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines), 1);

async function* readChunks(file: ImportFile): AsyncIterable<string> {
  const decode = utf8Decoder(file.name);
  for await (const bytes of createReadStream(file.path)) yield decode(bytes as Buffer);
  yield decode();
}

/** Yields each chunk's complete lines. */
async function* readLines(file: ImportFile): AsyncIterable<string[]> {
  let lineCount = 0;
  let partialLine = '';
  let endedWithCarriageReturn = false;
  for await (const chunk of readChunks(file)) {
    // A chunk boundary can fall inside a CRLF.
    const text = endedWithCarriageReturn && chunk.startsWith('\n') ? chunk.slice(1) : chunk;
    endedWithCarriageReturn = chunk.endsWith('\r');
    const lines = (partialLine + text).split(LINE_BREAK);
    partialLine = lines.pop() ?? '';
    lineCount += lines.length;
    yield lines;
    if (partialLine.length > csvOptions.max_record_size)
      throw new ImportRefused(`${file.name}, line ${lineCount + 1}: the row is over the limit of 1 MB.`);
  }
  if (partialLine.trim()) yield [partialLine];
}

async function hasQuotes(file: ImportFile): Promise<boolean> {
  for await (const bytes of createReadStream(file.path)) if ((bytes as Buffer).includes('"')) return true;
  return false;
}

/** Whether every quote encloses a whole value that holds no delimiter, quote or line break. */
async function isSplittable(file: ImportFile, delimiter: string): Promise<boolean> {
  if (!(await hasQuotes(file))) return true;
  const value = `(?:"[^"${delimiter}]*"|[^"${delimiter}]*)`;
  const simpleRow = new RegExp(`^${value}(?:[${delimiter}]${value})*$`);
  for await (const lines of readLines(file))
    if (lines.some((text) => text.includes('"') && !simpleRow.test(text))) return false;
  return true;
}

const removeQuotes = (cell: string): string => (cell.startsWith('"') ? cell.slice(1, -1) : cell);

async function* splitBatches(file: ImportFile, delimiter: string): AsyncIterable<GridRow[]> {
  let line = 1;
  const splitRow = (text: string): GridRow => ({
    line: line++,
    cells: text.split(delimiter).map(removeQuotes),
  });
  for await (const lines of readLines(file)) {
    for (let start = 0; start < lines.length; start += BATCH_SIZE)
      yield lines.slice(start, start + BATCH_SIZE).map(splitRow);
  }
}

/** csv-parse buffers all the rows of a chunk, so its chunks are about one batch long. */
async function* readParserChunks(file: ImportFile): AsyncIterable<Buffer> {
  for await (const chunk of readChunks(file)) {
    const bytes = Buffer.from(chunk);
    for (let start = 0; start < bytes.length; start += PARSER_CHUNK_BYTES)
      yield bytes.subarray(start, start + PARSER_CHUNK_BYTES);
  }
}

async function* parseBatches(file: ImportFile, delimiter: string): AsyncIterable<GridRow[]> {
  const parser = pipeline(readParserChunks(file), parse({ ...csvOptions, delimiter }), () => undefined);
  let line = 1;
  try {
    for await (const first of parser) {
      // Reading buffered rows synchronously saves a promise for each row.
      const batch: GridRow[] = [];
      for (let cells = first as string[] | null; cells; cells = parser.read() as string[] | null) {
        batch.push({ line, cells });
        line += countLines(cells);
        if (batch.length === BATCH_SIZE) break;
      }
      yield batch;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_QUOTE_NOT_CLOSED'
        ? 'a quotation mark is never closed. The file may be cut short.'
        : error.message;
    throw new ImportRefused(`${file.name}, at or after line ${line}: ${cause}`);
  }
}

/** Most large exports can be split at each delimiter, which is several times faster than csv-parse. */
export async function* readCsvBatches(file: ImportFile, delimiter: string): AsyncIterable<GridRow[]> {
  yield* (await isSplittable(file, delimiter))
    ? splitBatches(file, delimiter)
    : parseBatches(file, delimiter);
}
