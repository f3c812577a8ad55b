import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { isoInstant } from '@campus/core/campus-time';
import { callInWorker } from '../call-in-worker';
import { type ImportFile, ImportRefused } from '../reading';
import { type Grid, type GridRow, TOP_ROWS } from './grid';
import { convertErrorCellsToText } from './xlsx-error-cells';
import { inspectWorkbook } from './xlsx-limits';

const BATCH_SIZE = 1000;
// A spreadsheet keeps a time of day as a moment on its day zero.
const FIRST_REAL_YEAR = 1905;

function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String((value as string | number | boolean | null) ?? '');
  const [date = '', time = ''] = isoInstant(Math.round(value.getTime() / 1000) * 1000)
    .slice(0, 16)
    .split('T');
  if (value.getUTCFullYear() < FIRST_REAL_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** Yields to the event loop between batches, so that the server answers other requests during an import. */
async function* batchRows(rows: unknown[][]): AsyncIterable<GridRow[]> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    yield rows
      .slice(start, start + BATCH_SIZE)
      .map((row, index) => ({ line: start + index + 1, cells: row.map(formatCell) }));
    await setImmediate();
  }
}

/** Each sheet of a workbook. */
export async function readXlsxGrids(file: ImportFile): Promise<Grid[]> {
  try {
    const { hasErrorCells } = await inspectWorkbook(file);
    const bytes = await readFile(file.path);
    const sheets = await callInWorker<{ data: unknown[][] }[]>(
      'read-excel-file/node',
      'default',
      hasErrorCells ? convertErrorCellsToText(bytes) : bytes,
    );
    return sheets.map(({ data }) => ({
      top: data.slice(0, TOP_ROWS).map((row) => row.map(formatCell)),
      batches: () => batchRows(data),
    }));
  } catch (error) {
    if (error instanceof ImportRefused) throw error;
    throw new ImportRefused(
      `${file.name} can't be read as a workbook. Save it again as .xlsx, with no password.`,
      { cause: error },
    );
  }
}
