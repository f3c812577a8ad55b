import { once } from 'node:events';
import { promisify } from 'node:util';
import { isoInstant } from '@campus/core/campus-time';
import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import { MEGABYTE, refuseLargerThan } from '../file-text';
import { type ImportFile, ImportRefused } from '../reading';
import { type Grid, TOP_ROWS } from './grid';

const UNZIPPED_LIMIT_MEGABYTES = 100;
// A spreadsheet keeps a time of day as a moment on its day zero.
const FIRST_REAL_YEAR = 1905;

async function unzippedSize(path: string): Promise<number> {
  const zip = await promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open)(path, {});
  let size = 0;
  zip.on('entry', (entry: yauzl.Entry) => (size += entry.uncompressedSize));
  await once(zip, 'end');
  return size;
}

function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String((value as string | number | boolean | null) ?? '');
  const [date = '', time = ''] = isoInstant(Math.round(value.getTime() / 1000) * 1000)
    .slice(0, 16)
    .split('T');
  if (value.getUTCFullYear() < FIRST_REAL_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** Each sheet of a workbook. */
export async function xlsxGrids(file: ImportFile): Promise<Grid[]> {
  const unreadable = (): never => {
    throw new ImportRefused(
      `${file.name} can't be read as a workbook. Save it again as .xlsx, with no password.`,
    );
  };
  await refuseLargerThan(file, UNZIPPED_LIMIT_MEGABYTES);
  if ((await unzippedSize(file.path).catch(unreadable)) > UNZIPPED_LIMIT_MEGABYTES * MEGABYTE) {
    throw new ImportRefused(
      `${file.name} is over the limit of ${UNZIPPED_LIMIT_MEGABYTES} MB once unzipped. Save it as "CSV UTF-8".`,
    );
  }
  const sheets = await readWorkbook(file.path).catch(unreadable);
  return sheets.map(({ data }) => ({
    top: data.slice(0, TOP_ROWS).map((row) => row.map(cellText)),
    batches: () => [data.map((row, index) => ({ line: index + 1, cells: row.map(cellText) }))],
  }));
}
