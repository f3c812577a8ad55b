import { stat } from 'node:fs/promises';
import { ImportRefused, type Problem, type Reading } from '../../../imports/reading';
import type { Columns, RowOf } from '../../../imports/table/columns';
import { readTableBatches } from '../../../imports/table/read-table';
import { type FeedFileName, type FeedFiles, rowLimits } from './feed-files';

const PROBLEMS_LISTED_PER_FILE = 100;
const NO_ROUTE = '';
// Three required one-character values, each followed by a separator.
const MIN_ROW_BYTES = 6;

export interface Feed {
  reading: Reading;
  files: FeedFiles;
}

interface FeedTable<C extends Columns> {
  columns: C;
  each: (row: RowOf<C>, line: number) => void;
  /** Is given the cells that could be read. */
  onBadRow?: (row: Partial<RowOf<C>>) => void;
  /** The id of the route that a bad row spoils, or nothing if it could be any. By default it spoils none. */
  spoils?: (row: Partial<RowOf<C>>) => string | undefined;
}

export function reportIn({ reading }: Feed, name: FeedFileName, problem: Problem): void {
  reading.report({ ...problem, cause: `In ${name}: ${problem.cause}` });
}

/** An upper bound on the number of usable rows in a file, for sizing typed arrays. */
export async function getRowCapacity(
  { files }: Feed,
  name: 'stop_times.txt' | 'shapes.txt',
): Promise<number> {
  const path = files.get(name);
  const byteCount = path ? (await stat(path)).size : 0;
  return Math.min(rowLimits[name], Math.ceil(byteCount / MIN_ROW_BYTES));
}

/** Reads one of a feed's files, if the feed has it. */
export async function readFeedTable<C extends Columns>(
  feed: Feed,
  name: FeedFileName,
  { columns, each, onBadRow, spoils = () => NO_ROUTE }: FeedTable<C>,
): Promise<void> {
  const path = feed.files.get(name);
  if (!path) return;
  let rows = 0;
  let problems = 0;
  const spoiled = new Set<string | undefined>();

  function countRow(): void {
    if (++rows > rowLimits[name])
      throw new ImportRefused(`${name} is over the limit of ${rowLimits[name].toLocaleString('en')} rows.`);
  }

  function report(problem: Problem): void {
    countRow();
    if (++problems <= PROBLEMS_LISTED_PER_FILE || !spoiled.has(problem.key)) reportIn(feed, name, problem);
    spoiled.add(problem.key);
  }

  function keyOf(row: Partial<RowOf<C>>): string | undefined {
    onBadRow?.(row);
    return spoils(row);
  }

  function checkFields(found: ReadonlySet<keyof C>, headers: string[]): void {
    const missing = Object.entries(columns).filter(([field, { needed }]) => needed && !found.has(field));
    if (missing.length === 0) return;
    throw new ImportRefused(
      `${name} has no column ${missing.map(([, column]) => column.headers[0]).join(', ')}. Its headers are: ${headers.join(', ').slice(0, 1000)}.`,
    );
  }

  const reading: Reading = { ...feed.reading, file: { name, path }, columns: undefined, report };
  // The standard fixes the headers, so `checkFields` stands in for the usual advice to match them by hand.
  const unchecked = Object.fromEntries(
    Object.entries(columns).map(([field, column]) => [field, { ...column, needed: false }]),
  ) as C;
  for await (const batch of readTableBatches(reading, { columns: unchecked, keyOf, checkFields })) {
    for (const { row, line } of batch) {
      countRow();
      each(row, line);
    }
  }
  if (problems > PROBLEMS_LISTED_PER_FILE)
    reportIn(feed, name, { advisory: true, cause: `${problems} values can't be read. Not all are listed.` });
}
