import { isoDate } from '@campus/core/api/schemas';
import { addDays, type ClockTime, clockTimeOf, type IsoDate } from '@campus/core/campus-time';
import { BadCell, type CellReader, type DateOrder } from './columns';

/** A date such as 01/02/2027, read before the file's order of day and month is known. */
export class AmbiguousDate extends Error {}

const months = 'january february march april may june july august september october november december'.split(
  ' ',
);
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const YEAR_LAST = /^(\d{1,2})([/.-]) ?(\d{1,2})\2 ?(\d{4}|\d\d)(?!\d)/;
const TRAILING_TIME = /(?:,? |T)(\d{1,2}:\d\d(?::[\d.]+)? ?(?:[ap]\.?m\.?)?)(Z|[+-]\d\d:\d\d)?$/i;

type DateParts = [year: string | undefined, month: string | undefined, day: string | undefined];

/** The order that a date proves, by a part that can't be a month. */
export function dateOrderOf(cell: string): DateOrder | undefined {
  const [, first, , second] = YEAR_LAST.exec(cell) ?? [];
  if (Number(first) > 12) return 'day-first';
  return Number(second) > 12 ? 'month-first' : undefined;
}

function namedMonthParts(written: string): DateParts {
  const words = written.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  const month = months.findIndex((name) => words.some((word) => name.startsWith(word))) + 1;
  const [first, second, extra] = written.match(/\d+/g) ?? [];
  const [day, year] = first?.length === 4 ? [second, first] : [first, second];
  return [extra ? undefined : year, String(month), day];
}

function partsOf(written: string, knownOrder: DateOrder | undefined): DateParts {
  const yearFirst =
    /^(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})$/.exec(written) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(written);
  if (yearFirst) return [yearFirst[1], yearFirst[2], yearFirst[3]];
  const [whole, first, mark, second, year] = YEAR_LAST.exec(written) ?? [];
  if (whole !== written) return namedMonthParts(written);
  const order = dateOrderOf(written) ?? knownOrder ?? (mark === '.' ? 'day-first' : undefined);
  if (!order && Number(first) !== Number(second)) throw new AmbiguousDate(written);
  return order === 'day-first' ? [year, second, first] : [year, first, second];
}

export const date: CellReader<IsoDate> = (cell, order) => {
  const written = cell.replace(TRAILING_TIME, '');
  if (/^[3-7]\d{4}$/.test(written)) return addDays(SPREADSHEET_DAY_ZERO, Number(written));
  const [year = '', month = '', day = ''] = partsOf(written, order);
  const result = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isoDate.safeParse(result).success)
    throw new BadCell(`"${cell}" is not a date. Write it as YYYY-MM-DD.`);
  return result;
};

/** Such as 14:30, 2:30 PM, 2pm or 1430. */
export const time: CellReader<ClockTime> = (cell) => {
  const [, hours, minutes = '0', half] =
    /^(\d{1,2}?)(?:[:.h]?([0-5]\d)(?::\d\d)?)? ?(?:([ap])\.?(?: ?m\.?)?)?$/i.exec(cell) ?? [];
  const hour = Number(hours);
  if (!(hour <= (half ? 12 : 23)))
    throw new BadCell(`"${cell}" is not a time. Write it as 14:30 or 2:30 PM.`);
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return clockTimeOf(hourOfDay * 60 + Number(minutes));
};

export interface DateAndTime {
  date: IsoDate;
  time: ClockTime | null;
  /** "Z" or such as "-05:00", where the cell gives one. Otherwise the time is the campus's. */
  offset: string | null;
}

export const dateAndTime: CellReader<DateAndTime> = (cell, order) => {
  const [, clock, offset = null] = TRAILING_TIME.exec(cell) ?? [];
  return {
    date: date(cell, order),
    time: clock ? time(clock.replace(/(:\d\d)\.\d+/, '$1').trim()) : null,
    offset,
  };
};
