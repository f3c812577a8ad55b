import {
  type ClockTime,
  dateAt,
  daysBetween,
  type Instant,
  type IsoDate,
  MINUTE,
  minutesOf,
  timeAt,
  type Zone,
} from './campus-time';
import { memoize } from './memoize';

const styles = {
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  narrowWeekday: { weekday: 'narrow' },
  monthDay: { month: 'short', day: 'numeric' },
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof styles;
type ClockStyle = 'time' | 'hour';
export type DateStyle = Exclude<Style, ClockStyle>;

/** Times, dates and money as the campus writes them, whatever the device's zone. */
export interface CampusFormat {
  clockTime: (time: ClockTime, style?: ClockStyle) => string;
  time: (instant: Instant) => string;
  date: (date: IsoDate, style?: DateStyle) => string;
  /** "Today", "Tomorrow", "Yesterday" or the date. */
  day: (date: IsoDate, now: Instant, style?: DateStyle) => string;
  money: (cents: number) => string;
}

const nearbyDays: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function createFormatter(locale: string, style: Style): (wallClock: number) => string {
  const dateFormat = new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: 'UTC' });
  return memoize((wallClock) => dateFormat.format(wallClock));
}

export function campusFormat(zone: Zone, locale: string, currency: string): CampusFormat {
  // On phones each `Intl` call crosses into native code, so formatters are lazy and their results are cached.
  const formatters: Partial<Record<Style, (wallClock: number) => string>> = {};
  let moneyFormat: Intl.NumberFormat | undefined;

  const formatWallClock = (style: Style, wallClock: number): string =>
    (formatters[style] ??= createFormatter(locale, style))(wallClock);

  const format: CampusFormat = {
    clockTime: (time, style = 'time') => formatWallClock(style, minutesOf(time) * MINUTE),
    time: (instant) => format.clockTime(timeAt(zone, instant)),
    date: (date, style = 'short') => formatWallClock(style, Date.parse(date)),
    day: (date, now, style) => nearbyDays[daysBetween(dateAt(zone, now), date)] ?? format.date(date, style),
    money: (cents) =>
      (moneyFormat ??= new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      })).format(cents / 100),
  };
  return format;
}
