import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { parse as parseAll } from 'csv-parse/sync';
import { refuseLargerThan, utf8Decoder } from '../file-text';
import type { ImportFile } from '../reading';
import { csvOptions, readCsvBatches } from './csv-batches';
import { type Grid, TOP_ROWS } from './grid';

const LIMIT_MEGABYTES = 500;
const TOP_BYTES = 64 * 1024;
const separators = [',', ';', '\t', '|'];

/** The file as each usual separator would split it. The right one is the one that yields the header. */
export async function csvGrids(file: ImportFile): Promise<Grid[]> {
  await refuseLargerThan(file, LIMIT_MEGABYTES);
  const start = utf8Decoder(file.name)(await buffer(createReadStream(file.path, { end: TOP_BYTES })));
  return separators.map((delimiter) => {
    const top = parseAll(start, { ...csvOptions, delimiter, to: TOP_ROWS, skip_records_with_error: true });
    const usualCellCount = top.findLast((cells) => cells.length > 1)?.length ?? 1;
    return { top, batches: () => readCsvBatches(file, delimiter, usualCellCount) };
  });
}
