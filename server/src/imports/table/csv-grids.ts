import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { MEGABYTE, refuseLargerThan, utf8Decoder } from '../file-text';
import { type ImportFile, ImportRefused } from '../reading';
import { type Grid, type GridRow, TOP_ROWS } from './grid';

const LIMIT_MEGABYTES = 500;
const TOP_BYTES = 64 * 1024;
const separators = [',', ';', '\t', '|'];

const csvOptions = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MEGABYTE,
} satisfies Options;

const linesIn = (cells: string[]): number =>
  cells.reduce((lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines), 1);

async function* readBatches(file: ImportFile, delimiter: string): AsyncIterable<GridRow[]> {
  const decode = utf8Decoder(file.name);
  async function* decoded(): AsyncIterable<string> {
    for await (const bytes of createReadStream(file.path)) yield decode(bytes as Buffer);
    yield decode();
  }
  const parser = pipeline(decoded, parse({ ...csvOptions, delimiter }), () => undefined);
  let line = 1;
  try {
    for await (const first of parser) {
      // Taking all that is parsed at once saves a promise for each row.
      const batch: GridRow[] = [];
      for (let cells = first as string[] | null; cells; cells = parser.read() as string[] | null) {
        batch.push({ line, cells });
        line += linesIn(cells);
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

/** The file as each usual separator would split it. The right one is the one that yields the header. */
export async function csvGrids(file: ImportFile): Promise<Grid[]> {
  await refuseLargerThan(file, LIMIT_MEGABYTES);
  const start = utf8Decoder(file.name)(await buffer(createReadStream(file.path, { end: TOP_BYTES })));
  return separators.map((delimiter) => ({
    top: parseAll(start, { ...csvOptions, delimiter, to: TOP_ROWS, skip_records_with_error: true }),
    batches: () => readBatches(file, delimiter),
  }));
}
