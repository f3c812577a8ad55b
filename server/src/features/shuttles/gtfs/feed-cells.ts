import { decimal, limitLength } from '../../../imports/table/cells';
import { BadCell, type CellReader } from '../../../imports/table/columns';
import type { FeedFileName } from './feed-files';
import { type Feed, reportIn } from './feed-table';

const MAX_TEXT_LENGTH = 200;

export const label = limitLength(MAX_TEXT_LENGTH, (cell) => cell);

export const count: CellReader<number> = (cell) => {
  if (!/^\d{1,9}(\.0+)?$/.test(cell)) throw new BadCell(`"${cell}" is not a whole number.`);
  return Number(cell);
};

/** Seconds into the service day. */
export const serviceTime: CellReader<number> = (cell) => {
  const parts = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/.exec(cell);
  if (!parts || Number(parts[1]) >= 48)
    throw new BadCell(
      `"${cell}" is not a time. Write it as 07:40:00, and after midnight as 25:10:00, up to 47:59:59.`,
    );
  return Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3] ?? 0);
};

/** Caches `read` by cell text, for a column that repeats few values over millions of rows. */
export function memoizeReader<T>(read: CellReader<T>): CellReader<T> {
  const cache = new Map<string, T>();
  return (cell) => {
    const cached = cache.get(cell);
    if (cached !== undefined) return cached;
    const value = read(cell);
    cache.set(cell, value);
    return value;
  };
}

/** Skips `read` for a cell that equals the previous one, which is cheaper than hashing it for a lookup. */
export function reusePreviousValue<T>(read: CellReader<T>): CellReader<T> {
  let previous: { cell: string; value: T } | undefined;
  return (cell) => {
    if (previous?.cell !== cell) previous = { cell, value: read(cell) };
    return previous.value;
  };
}

const degreesUpTo =
  (most: number): CellReader<number> =>
  (cell) => {
    const degrees = decimal(cell);
    if (Math.abs(degrees) > most) throw new BadCell(`${cell} is not between -${most} and ${most}.`);
    return Number(degrees.toFixed(5));
  };
export const latitude = degreesUpTo(90);
export const longitude = degreesUpTo(180);

/** An id that another of the feed's files must list. */
export function listedIn<T>(name: FeedFileName, records: ReadonlyMap<string, T>): CellReader<T> {
  return (cell) => {
    const record = records.get(cell);
    if (record === undefined) throw new BadCell(`${name} has no usable "${cell}".`);
    return record;
  };
}

/** Exports often keep the rows of trips and services that were withdrawn. One note covers them all. */
export function leftoverUnlessIn<T>(
  feed: Feed,
  name: FeedFileName,
  records: ReadonlyMap<string, T>,
  what: string,
): CellReader<T | null> {
  let noted = false;
  return (cell) => {
    const record = records.get(cell) ?? null;
    if (record || noted) return record;
    noted = true;
    const cause = `Rows of ${what} that the feed doesn't define, such as "${cell}", are left out.`;
    reportIn(feed, name, { advisory: true, cause });
    return null;
  };
}
