import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Matches up to the type of a cell that holds an error such as #N/A. */
export const ERROR_CELL_TAG = /(<(?:\w+:)?c\s[^<>]{0,80}?\bt=["'])e(?=["'])/;

/** Retypes error cells as text, so that their rows are reported. The workbook reader would return them as empty. */
export function convertErrorCellsToText(workbook: Uint8Array): Uint8Array {
  const entries = unzipSync(workbook);
  for (const [path, xml] of Object.entries(entries)) {
    if (path.endsWith('.xml'))
      entries[path] = strToU8(strFromU8(xml).replace(new RegExp(ERROR_CELL_TAG, 'g'), '$1str'));
  }
  return zipSync(entries, { level: 0 });
}
