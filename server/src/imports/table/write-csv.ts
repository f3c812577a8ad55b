import { stringify } from 'csv-stringify/sync';

export type Row = (string | number | null | undefined)[];

const BYTE_ORDER_MARK = '\ufeff';

/** CSV lines in which no text can act as a formula. */
export function writeCsvRows(rows: Row[]): string {
  return stringify(rows, { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ });
}

/** A whole CSV file. The byte order mark makes spreadsheets open it as UTF-8. */
export function writeCsv(rows: Row[]): string {
  return BYTE_ORDER_MARK + writeCsvRows(rows);
}
