import { isoDate } from '../../api/schemas';
import type { CampusFormat } from '../../campus-format';
import { addDays, type IsoDate, mondayOf } from '../../campus-time';

/** Campus dates, both inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export type NamedRange = 'today' | 'weekend' | 'week';

export const serializeDateRange = ({ from, to }: DateRange): string => `${from}_${to}`;

/** Parses a `NamedRange` or the output of `serializeDateRange`. Returns undefined for any other `value`. */
export function parseDateRange(value: string | undefined, today: IsoDate): DateRange | undefined {
  if (value === 'today') return { from: today, to: today };
  if (value === 'week') return { from: today, to: addDays(today, 6) };
  if (value === 'weekend') {
    const saturday = addDays(mondayOf(today), 5);
    return { from: today > saturday ? today : saturday, to: addDays(saturday, 1) };
  }
  const [from = '', to = ''] = value?.split('_') ?? [];
  return isoDate.safeParse(from).success && isoDate.safeParse(to).success && from <= to
    ? { from, to }
    : undefined;
}

/** A tap on `date` extends a one-day selection into a range, and otherwise starts a new selection. */
export function extendSelection(selection: DateRange | undefined, date: IsoDate): DateRange {
  if (!selection || selection.from !== selection.to) return { from: date, to: date };
  return date < selection.from ? { from: date, to: selection.to } : { from: selection.from, to: date };
}

/** "Mar 10" or "Mar 10 – Mar 12". */
export function formatDateRange({ from, to }: DateRange, format: CampusFormat): string {
  return (from === to ? [from] : [from, to]).map((date) => format.date(date, 'monthDay')).join(' – ');
}
