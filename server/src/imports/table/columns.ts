/** A cell that can't be read. The message says why, and its row is left out. */
export class BadCell extends Error {}

export type DateOrder = 'day-first' | 'month-first';

/** Reads a cell that is not empty, or throws a `BadCell`. */
export type CellReader<T> = (text: string, dateOrder?: DateOrder) => T;

export interface Column<T = unknown> {
  /** Its usual headers, best first. The first is the one in templates. Case, spaces and punctuation don't matter. */
  headers: readonly [string, ...string[]];
  /** Whether a file must have the column. */
  needed: boolean;
  /** Whether each row must fill it. */
  filled: boolean;
  read: CellReader<T>;
  /** A value for the template. */
  example: string;
}

/** A table's columns, by field name. */
export type Columns = Record<string, Column>;
export type RowOf<C extends Columns> = { [Field in keyof C]: ReturnType<C[Field]['read']> };

export function required<T>(headers: Column['headers'], read: CellReader<T>, example = ''): Column<T> {
  return { headers, read, example, needed: true, filled: true };
}

/** A file must have the column, but its cells may be empty. */
export function expected<T>(headers: Column['headers'], read: CellReader<T>, example = ''): Column<T | null> {
  return { headers, read, example, needed: true, filled: false };
}

export function optional<T>(headers: Column['headers'], read: CellReader<T>, example = ''): Column<T | null> {
  return { headers, read, example, needed: false, filled: false };
}
