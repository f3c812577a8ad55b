export interface GridRow {
  line: number;
  cells: string[];
}

/** One way to see a file as rows: a sheet of a workbook, or a text split at one separator. */
export interface Grid {
  /** The first rows, among which the header is looked for. */
  top: string[][];
  /** Every row from the first, a batch at a time. */
  batches: () => AsyncIterable<GridRow[]> | Iterable<GridRow[]>;
}

export const TOP_ROWS = 30;
