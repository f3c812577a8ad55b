import { ImportRefused, type Problem, type Reading } from '../reading';
import { BadCell, type Columns, type DateOrder, type RowOf } from './columns';
import { AmbiguousDate, dateOrderOf } from './date-cells';
import { findHeader, type Header } from './find-header';

const ROWS_BETWEEN_PROGRESS = 2000;
/** Printable ASCII, with no space to trim and no formula escape. */
const CLEAN_CELL = /^\w[ -~]*(?<! )$/;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#{3,})$/;

export interface Table<C extends Columns> {
  columns: C;
  /** The key of a bad row's record, from the cells that could be read, so that the record is kept. */
  keyOf: (row: Partial<RowOf<C>>) => string | null | undefined;
  /** Sees which fields the file has before any row is read, and may refuse it. */
  checkFields?: (found: ReadonlySet<keyof C>, headers: string[]) => void;
}

export interface TableRow<C extends Columns> {
  line: number;
  row: RowOf<C>;
}

function tidy(cell = ''): string {
  if (/^[ -~]*$/.test(cell)) return cell.trim();
  return cell
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[^\P{Cc}\n\t]|[\u200b\ufeff]/gu, '')
    .trim();
}

/** Removes the two escapes that make a spreadsheet treat a value as text: `'+1 555` and `="007"`. */
function unescapeFormula(cell: string): string {
  if (cell.startsWith("'")) return cell.replace(/^'(?=[=+@-])/, '');
  return cell.startsWith('=') ? cell.replace(/^="([^"]*)"$/, '$1') : cell;
}

const cleanCell = (cell = ''): string => (CLEAN_CELL.test(cell) ? cell : unescapeFormula(tidy(cell)));

/** A refusal that lists the file's headers, and says how to match them to fields. */
export function missingColumns({ file }: Reading, fields: string[], headers: string[]): ImportRefused {
  return new ImportRefused(
    `${file.name} has no column for: ${fields.join(', ')}. Its headers are: ${headers.filter(Boolean).join(', ').slice(0, 1000)}. ` +
      `Rename the header, match it on the console's upload page, or add --column ${fields[0]}=Header.`,
  );
}

function rowReader(
  columns: Columns,
  { headers, positions }: Header,
): (cells: string[], dateOrder?: DateOrder) => { row: object; problems: Problem[] } {
  const fields = Object.entries(columns).map(([field, { filled, read }]) => ({
    filled,
    read,
    field,
    position: positions.get(field),
  }));
  // Copying an object is faster than adding its properties one by one.
  const blankRow = Object.fromEntries(fields.map(({ field }) => [field, undefined]));
  return (cells, dateOrder) => {
    const row: Record<string, unknown> = { ...blankRow };
    if (cells.length > headers.length && cells.slice(headers.length).some(tidy)) {
      return {
        row,
        problems: [
          { cause: 'It has more cells than the header. Put quotes around a value that holds the separator.' },
        ],
      };
    }
    const problems: Problem[] = [];
    for (const { field, position, filled, read } of fields) {
      const cell = position === undefined ? '' : cleanCell(cells[position]);
      try {
        if (!cell && filled) throw new BadCell('It is empty.');
        if (cell.startsWith('#') && SPREADSHEET_ERROR.test(cell))
          throw new BadCell(`${cell} is a spreadsheet's error.`);
        row[field] = cell ? read(cell, dateOrder) : null;
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        problems.push({ column: headers[position ?? -1], cause: error.message });
      }
    }
    return { row, problems };
  };
}

/** The order of day and month that the file's other dates prove. */
async function findDateOrder({ grid, positions }: Header): Promise<DateOrder | undefined> {
  const orders = new Set<DateOrder | undefined>();
  for await (const batch of grid.batches()) {
    for (const { cells } of batch)
      for (const position of positions.values()) orders.add(dateOrderOf(tidy(cells[position])));
  }
  orders.delete(undefined);
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Like `readTable`, but a batch at a time, which is quicker for hundreds of thousands of rows. */
export async function* readTableBatches<C extends Columns>(
  reading: Reading,
  { columns, keyOf, checkFields }: Table<C>,
): AsyncIterable<TableRow<C>[]> {
  const header = await findHeader(reading.file, columns, reading.columns);
  const missing = Object.keys(columns).filter(
    (field) => (columns[field]?.needed || reading.columns?.[field]) && !header.positions.has(field),
  );
  if (missing.length > 0) throw missingColumns(reading, missing, header.headers);
  checkFields?.(new Set(header.positions.keys()), header.headers);

  const readRow = rowReader(columns, header);
  let dateOrder: DateOrder | undefined;
  let count = 0;
  for await (const batch of header.grid.batches()) {
    const rows: TableRow<C>[] = [];
    for (const { line, cells } of batch) {
      if (++count % ROWS_BETWEEN_PROGRESS === 0) reading.progress(count);
      if (count <= header.rowsAbove || !cells.some(tidy)) continue;
      let result;
      try {
        result = readRow(cells, dateOrder);
      } catch (error) {
        if (!(error instanceof AmbiguousDate)) throw error;
        dateOrder = await findDateOrder(header);
        if (!dateOrder) {
          throw new ImportRefused(
            `${reading.file.name}, line ${line}: in "${error.message}" either the day or the month could come first. Write dates as YYYY-MM-DD.`,
          );
        }
        result = readRow(cells, dateOrder);
      }
      if (result.problems.length === 0) rows.push({ line, row: result.row as RowOf<C> });
      for (const problem of result.problems)
        reading.report({ ...problem, line, key: keyOf(result.row) ?? undefined });
    }
    yield rows;
  }
}

/** Reads a CSV or xlsx file. A row with a bad cell is reported and left out. */
export async function* readTable<C extends Columns>(
  reading: Reading,
  table: Table<C>,
): AsyncIterable<TableRow<C>> {
  for await (const rows of readTableBatches(reading, table)) yield* rows;
}
