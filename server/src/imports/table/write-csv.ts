import { stringify } from 'csv-stringify/sync';

/** A CSV file that spreadsheets open as UTF-8, and in which no text can act as a formula. */
export function writeCsv(rows: (string | number | null | undefined)[][]): string {
  return stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  });
}
