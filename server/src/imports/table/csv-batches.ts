import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, type Options, Parser } from 'csv-parse';
import { MEGABYTE, utf8Decoder } from '../file-text';
import { type ImportFile, ImportRefused } from '../reading';
import type { GridRow } from './grid';

// csv-parse buffers all the rows of a chunk. From 100 live rows on, V8 may start allocating every row in the
// old generation, which doubles peak memory.
const PARSER_CHUNK_BYTES = 2048;
const MAX_UNEVEN_ROWS = 500_000;

export const csvOptions = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MEGABYTE,
} satisfies Options;

/** csv-parse creates an Error for each row whose length differs from the first's. Its stack trace is most of the cost. */
class TracelessParser extends Parser {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    try {
      super._transform(chunk, encoding, callback);
    } finally {
      Error.stackTraceLimit = stackTraceLimit;
    }
  }
}

const countLines = (cells: string[]): number =>
  cells.reduce((lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines), 1);

async function* readChunks(file: ImportFile, prefix: string): AsyncIterable<Buffer> {
  const decode = utf8Decoder(file.name);
  yield Buffer.from(prefix);
  for await (const fileChunk of createReadStream(file.path)) {
    const bytes = Buffer.from(decode(fileChunk as Buffer));
    for (let start = 0; start < bytes.length; start += PARSER_CHUNK_BYTES) {
      yield bytes.subarray(start, start + PARSER_CHUNK_BYTES);
      await setImmediate();
    }
  }
  decode();
}

/** Rows may have any length, but those of `usualCellCount` cells are read about eight times as fast. */
export async function* readCsvBatches(
  file: ImportFile,
  delimiter: string,
  usualCellCount: number,
): AsyncIterable<GridRow[]> {
  // An added first row, which `from` skips, sets the length that csv-parse expects. The file's may be a title.
  const firstRow = `${delimiter.repeat(usualCellCount - 1)}\n`;
  const parser = new TracelessParser({ ...csvOptions, delimiter, from: 2 });
  pipeline(readChunks(file, firstRow), parser, () => undefined);
  let line = 1;
  try {
    for await (const first of parser) {
      // Reading buffered rows synchronously saves a promise for each row.
      const batch: GridRow[] = [];
      for (let cells = first as string[] | null; cells; cells = parser.read() as string[] | null) {
        batch.push({ line, cells });
        line += countLines(cells);
      }
      if (parser.info.invalid_field_length > MAX_UNEVEN_ROWS)
        throw new ImportRefused(
          `${file.name} has over ${MAX_UNEVEN_ROWS.toLocaleString('en')} rows that are blank or uneven. Export it with the same number of cells in every row.`,
        );
      yield batch;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const causes: Record<string, string> = {
      CSV_QUOTE_NOT_CLOSED: 'a quotation mark is never closed. The file may be cut short.',
      CSV_MAX_RECORD_SIZE: 'the row is over the limit of 1 MB.',
    };
    throw new ImportRefused(`${file.name}, at or after line ${line}: ${causes[error.code] ?? error.message}`);
  }
}
