import type { ClockTime } from '@campus/core/campus-time';
import { BadCell, type CellReader } from '../../../imports/table/columns';
import { time } from '../../../imports/table/date-cells';

const NOT_SET =
  /^(t\.?b\.?[ad]\.?|arr(anged)?\.?|by arrangement|to be \w+|n\/?a|none|online|async\w*|[-–— ]+)$/i;

/** Reads "TBA" and its like as an empty cell. */
export function unlessTba<T>(read: CellReader<T>): CellReader<T | null> {
  return (cell) => (NOT_SET.test(cell) ? null : read(cell));
}

const LETTERS = 'MTWRFSU';
const DAY_NAME =
  /(m(?:o(?:n(?:days?)?)?)?)|(t(?!h)(?:u(?:e(?:s(?:days?)?)?)?)?)|(w(?:e(?:d(?:nesdays?)?)?)?)|(r|th(?:u(?:r(?:s(?:days?)?)?)?)?)|(f(?:r(?:i(?:days?)?)?)?)|(s(?!u)(?:a(?:t(?:urdays?)?)?)?)|(u|su(?:n(?:days?)?)?)/gi;

function parseDayList(cell: string): number[] | undefined {
  // Splitting at each capital keeps "TueSat" from matching as "Tues".
  const normalized = cell
    .replace(/([a-z])(?=[A-Z])/g, '$1 ')
    .replace(/\band\b|[^\p{L}\d]+/giu, ' ')
    .trim();
  const letters = normalized.replaceAll(' ', '');
  if (/^[1-7]+$/.test(letters)) return [...letters].map(Number);
  // "SU" is Sunday in one system and the whole weekend in another.
  if (normalized === 'SU' || !normalized) return undefined;
  if (normalized !== 'TU' && /^M?T?W?R?F?S?U?$/.test(letters))
    return [...letters].map((letter) => LETTERS.indexOf(letter) + 1);
  if (normalized.replace(DAY_NAME, '').trim()) return undefined;
  return [...normalized.matchAll(DAY_NAME)].map((groups) => groups.findLastIndex(Boolean));
}

/** Such as MWF, TR, TuTh, "Mon, Wed" or Mon-Fri. Monday is 1. */
export const weekdays: CellReader<number[]> = (cell) => {
  const days = parseDayList(cell);
  if (!days || new Set(days).size < days.length)
    throw new BadCell(`"${cell}" doesn't name days clearly. Write them as MWF, TR or Mon Wed.`);
  const [first = 0, last = 0] = days;
  if (days.length !== 2 || !/^\w+ ?[-–] ?\w+$/.test(cell) || last === first + 1) return days;
  if (first === 1 && last >= 5) return Array.from({ length: last }, (_, index) => index + 1);
  throw new BadCell(`"${cell}" could be two days or a run of days. List each day, as in MW or MTW.`);
};

const EARLIEST_UNMARKED_TIME = '06:00';
export const MIDNIGHT = '00:00';

export const classTime: CellReader<ClockTime> = (cell) => {
  const value = time(cell);
  if (value !== MIDNIGHT && value < EARLIEST_UNMARKED_TIME && !/a/i.test(cell))
    throw new BadCell(`"${cell}" would be at night. Add AM or PM.`);
  return value;
};

/** Such as "8:30 AM - 9:50 AM", "0830-0950" or "1-2:15 PM". */
export const timeRange: CellReader<[start: ClockTime, end: ClockTime]> = (cell) => {
  const [from, to, extra] = cell.split(/[-–—]|\bto\b/).map((part) => part.trim());
  if (!from || !to || extra !== undefined)
    throw new BadCell(`"${cell}" is not a range of times. Write it as 9:00 AM - 9:50 AM.`);
  const end = classTime(to);
  const afternoon = /p/i.test(to) && /^(0?\d|1[01])([:.]?\d\d)?$/.test(from) ? time(`${from} PM`) : undefined;
  return [afternoon && afternoon < end ? afternoon : classTime(from), end];
};
