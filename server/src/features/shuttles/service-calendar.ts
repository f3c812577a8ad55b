import { addDays, HOUR, type IsoDate, weekdayOf } from '@campus/core/campus-time';
import type { ServiceDay } from '@campus/core/features/shuttles/contract';
import { Temporal } from 'temporal-polyfill';

/** The dates on which some trips run. It stays a rule, since feeds commonly end decades from now. */
export interface Service {
  weekly: { weekdays: number[]; from: IsoDate; to: IsoDate }[];
  added: IsoDate[];
  removed: IsoDate[];
}

export interface Period {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export function runsOn({ weekly, added, removed }: Service, date: IsoDate): boolean {
  if (removed.includes(date)) return false;
  return (
    added.includes(date) ||
    weekly.some(({ weekdays, from, to }) => from <= date && date <= to && weekdays.includes(weekdayOf(date)))
  );
}

/** The first and last date on which a service runs, if it ever does. */
export function periodOf(service: Service): Period | undefined {
  const nearestRun = (start: IsoDate, step: number): IsoDate | undefined =>
    Array.from({ length: 7 * (service.removed.length + 1) }, (_, days) => addDays(start, days * step)).find(
      (date) => runsOn(service, date),
    );
  const dates = [
    ...service.added,
    ...service.weekly.flatMap(({ from, to }) => [nearestRun(from, 1), nearestRun(to, -1)]),
  ];
  return spanOf(
    dates.flatMap((date) => (date && runsOn(service, date) ? { firstDate: date, lastDate: date } : [])),
  );
}

export function spanOf(periods: readonly Period[]): Period | undefined {
  const dates = periods.flatMap(({ firstDate, lastDate }) => [firstDate, lastDate]).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  return firstDate && lastDate ? { firstDate, lastDate } : undefined;
}

/** GTFS counts a day's times from twelve hours before its noon, so that they hold when the clocks change. */
export function serviceDay(zone: string, date: IsoDate): ServiceDay {
  const noon = Temporal.PlainDate.from(date).toZonedDateTime({ timeZone: zone, plainTime: '12:00' });
  return { date, origin: noon.epochMilliseconds - 12 * HOUR };
}
