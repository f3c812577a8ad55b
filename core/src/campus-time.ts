import { memoize } from './memoize';

/** A calendar date, `YYYY-MM-DD`. */
export type IsoDate = string;
/** A time on the campus's clocks, `HH:MM`. */
export type ClockTime = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 24 * 60;
/** Monday to Sunday, as `weekdayOf` numbers them. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export interface ZonePeriod {
  from: Instant;
  offsetMinutes: number;
  /** Such as "EST". */
  label: string;
}

/** A time zone as a table that the server sends, since phones have no reliable zone arithmetic. */
export interface Zone {
  name: string;
  /** In order. The first also covers all earlier times. */
  periods: readonly ZonePeriod[];
}

export function periodAt(zone: Zone, instant: Instant): ZonePeriod {
  // Lists call this several times a row, and Hermes doesn't inline the callback of `findLast`.
  let index = 0;
  while (index + 1 < zone.periods.length && (zone.periods[index + 1] as ZonePeriod).from <= instant) index++;
  const period = zone.periods[index];
  if (!period) throw new Error(`The time zone ${zone.name} has no offsets.`);
  return period;
}

const offsetAt = (zone: Zone, instant: Instant): number => periodAt(zone, instant).offsetMinutes * MINUTE;
const wallClock = (zone: Zone, instant: Instant): string =>
  new Date(instant + offsetAt(zone, instant)).toISOString();
const formatEpochDay = memoize((epochDay) => new Date(epochDay * DAY).toISOString().slice(0, 10));

export const dateAt = (zone: Zone, instant: Instant): IsoDate =>
  formatEpochDay(Math.floor((instant + offsetAt(zone, instant)) / DAY));
export const timeAt = (zone: Zone, instant: Instant): ClockTime => wallClock(zone, instant).slice(11, 16);

/** A time that occurs twice is the earlier one, and a time that the clocks skip moves forward. */
export function instantOf(zone: Zone, date: IsoDate, time: ClockTime = '00:00'): Instant {
  const wall = Date.parse(date) + minutesOf(time) * MINUTE;
  const before = offsetAt(zone, wall - DAY);
  const after = offsetAt(zone, wall + DAY);
  const fits = (offset: number): boolean => offsetAt(zone, wall - offset) === offset;
  return wall - (!fits(before) && fits(after) ? after : before);
}

export const minutesOf = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
export const clockTimeOf = (minutes: number): ClockTime =>
  new Date(minutes * MINUTE).toISOString().slice(11, 16);
export const isoInstant = (instant: Instant): string => new Date(instant).toISOString();

export const addDays = (date: IsoDate, days: number): IsoDate =>
  isoInstant(Date.parse(date) + days * DAY).slice(0, 10);
export const daysBetween = (from: IsoDate, to: IsoDate): number => (Date.parse(to) - Date.parse(from)) / DAY;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: IsoDate): number => new Date(date).getUTCDay() || 7;
export const mondayOf = (date: IsoDate): IsoDate => addDays(date, 1 - weekdayOf(date));

export const getDayOfMonth = (date: IsoDate): number => Number(date.slice(8));
