import { addDays, type IsoDate, isoInstant, mondayOf } from '../../campus-time';

const WEEK_COUNT = 6;

/** The first day of the month that is `monthOffset` months after `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const parsed = new Date(date);
  return isoInstant(Date.UTC(parsed.getUTCFullYear(), parsed.getUTCMonth() + monthOffset)).slice(0, 10);
}

/** Monday-first weeks that cover the month. There are always six, so the picker's height is constant. */
export function getMonthWeeks(date: IsoDate): IsoDate[][] {
  const firstMonday = mondayOf(getMonthStart(date));
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) => addDays(firstMonday, weekIndex * 7 + dayIndex)),
  );
}
