import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { MEGABYTE } from '../file-text';
import { type ImportFile, ImportRefused } from '../reading';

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

/** Counts the cells of a sheet's bounding box, all of which the workbook reader allocates. */
async function countCells(xml: Readable): Promise<number> {
  let rowCount = 0;
  let columnCount = 0;
  let text = '';
  for await (const chunk of xml as AsyncIterable<Buffer>) {
    text = text.slice(-MAX_TAG_LENGTH) + chunk.toString('latin1');
    for (const [, letters = '', row] of text.matchAll(NON_EMPTY_CELL_TAG)) {
      rowCount = Math.max(rowCount, Number(row));
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
  }
  return rowCount * columnCount;
}

/** Refuses a workbook that would exhaust memory. yauzl rejects an entry that inflates past its declared size. */
export async function checkWorkbookLimits(file: ImportFile): Promise<void> {
  const zip = await yauzl.openPromise(file.path);
  let unzippedBytes = 0;
  let cellCount = 0;
  for await (const entry of zip.eachEntry()) {
    unzippedBytes += entry.uncompressedSize;
    if (unzippedBytes > MAX_UNZIPPED_MEGABYTES * MEGABYTE) {
      throw new ImportRefused(
        `${file.name} is over the limit of ${MAX_UNZIPPED_MEGABYTES} MB once unzipped. Save it as "CSV UTF-8".`,
      );
    }
    cellCount += await countCells(await zip.openReadStreamPromise(entry));
    if (cellCount > MAX_CELL_COUNT) {
      throw new ImportRefused(
        `${file.name} spans more than ${MAX_CELL_COUNT.toLocaleString('en')} cells. Delete any stray cells far below or to the right of the table.`,
      );
    }
  }
}
