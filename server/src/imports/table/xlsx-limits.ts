import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { MEGABYTE, refuseLargerThan } from '../file-text';
import { type ImportFile, ImportRefused } from '../reading';
import { ERROR_CELL_TAG } from './xlsx-error-cells';

const MAX_UNZIPPED_MEGABYTES = 100;
const MAX_CELL_COUNT = 20_000_000;
const MAX_TAG_LENGTH = 200;
// Self-closing cells hold only formatting.
const NON_EMPTY_CELL_TAG = /<(?:\w+:)?c\s[^<>]{0,80}?\br=["']([A-Z]+)(\d+)["'][^<>/]{0,80}>/g;

/** "A" is 1 and "AA" is 27. */
function parseColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  return columnNumber;
}

/** `cellCount` is the area of the sheet's bounding box, all of which the workbook reader allocates. */
async function scanSheet(xml: Readable): Promise<{ cellCount: number; hasErrorCells: boolean }> {
  let hasErrorCells = false;
  let rowCount = 0;
  let columnCount = 0;
  let text = '';
  for await (const chunk of xml as AsyncIterable<Buffer>) {
    text = text.slice(-MAX_TAG_LENGTH) + chunk.toString('latin1');
    hasErrorCells ||= ERROR_CELL_TAG.test(text);
    for (const [, letters = '', row] of text.matchAll(NON_EMPTY_CELL_TAG)) {
      rowCount = Math.max(rowCount, Number(row));
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
  }
  return { cellCount: rowCount * columnCount, hasErrorCells };
}

/** Refuses a workbook that would exhaust memory. yauzl rejects an entry that inflates past its declared size. */
export async function inspectWorkbook(file: ImportFile): Promise<{ hasErrorCells: boolean }> {
  await refuseLargerThan(file, MAX_UNZIPPED_MEGABYTES);
  const zip = await yauzl.openPromise(file.path);
  let unzippedBytes = 0;
  let cellCount = 0;
  let hasErrorCells = false;
  for await (const entry of zip.eachEntry()) {
    unzippedBytes += entry.uncompressedSize;
    if (unzippedBytes > MAX_UNZIPPED_MEGABYTES * MEGABYTE) {
      throw new ImportRefused(
        `${file.name} is over the limit of ${MAX_UNZIPPED_MEGABYTES} MB once unzipped. Save it as "CSV UTF-8".`,
      );
    }
    const sheet = await scanSheet(await zip.openReadStreamPromise(entry));
    hasErrorCells ||= sheet.hasErrorCells;
    cellCount += sheet.cellCount;
    if (cellCount > MAX_CELL_COUNT) {
      throw new ImportRefused(
        `${file.name} spans more than ${MAX_CELL_COUNT.toLocaleString('en')} cells. Delete any stray cells far below or to the right of the table.`,
      );
    }
  }
  return { hasErrorCells };
}
