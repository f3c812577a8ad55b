import {
  addDays,
  type ClockTime,
  clockTimeOf,
  dateAt,
  type Instant,
  type IsoDate,
  MINUTES_PER_DAY,
  minutesOf,
  timeAt,
  weekdayOf,
  type Zone,
} from '../../campus-time';
import type { Building, Closure } from './contract';

export type Hours = Pick<Building, 'weeklyHours' | 'closures'>;

export interface OpenState {
  open: boolean;
  /** When it next closes, or next opens. There is none if that is over a week away. */
  change?: { date: IsoDate; time: ClockTime; daysAway: number; minutesAway: number };
  /** Why it is closed today. */
  closure?: Closure;
}

const DAYS_AHEAD = 7;

interface Day {
  date: IsoDate;
  weekday: number;
  /** Minutes on the campus's clocks from the start of today. */
  start: number;
}

export const findClosure = ({ closures }: Hours, date: IsoDate): Closure | undefined =>
  closures.find(({ from, to }) => from <= date && date <= to);

/** The stretches in which it is open, in order. Hours past midnight belong to the day on which they start. */
function openStretches(hours: Hours, days: Day[]): { from: number; to: number }[] {
  const periods = days.flatMap(({ date, weekday, start }) =>
    hours.weeklyHours
      .filter((period) => period.weekday === weekday && !findClosure(hours, date))
      .map(({ opens, closes }) => ({
        from: start + minutesOf(opens),
        to: start + minutesOf(closes) + (closes <= opens ? MINUTES_PER_DAY : 0),
      })),
  );
  const stretches: typeof periods = [];
  for (const period of periods.sort((a, b) => a.from - b.from)) {
    const last = stretches.at(-1);
    if (last && period.from <= last.to) last.to = Math.max(last.to, period.to);
    else stretches.push(period);
  }
  return stretches;
}

/** Tells whether each building is open at one moment. Where its hours are not known, there is no answer. */
export function openStateAt(zone: Zone, now: Instant): (hours: Hours) => OpenState | undefined {
  const today = dateAt(zone, now);
  const minute = minutesOf(timeAt(zone, now));
  const days = Array.from({ length: DAYS_AHEAD + 2 }, (_, index): Day => {
    const date = addDays(today, index - 1);
    return { date, weekday: weekdayOf(date), start: (index - 1) * MINUTES_PER_DAY };
  });

  return (hours) => {
    const closure = findClosure(hours, today);
    if (hours.weeklyHours.length === 0) return closure && { open: false, closure };
    const next = openStretches(hours, days).find(({ to }) => to > minute);
    if (!next) return { open: false, closure };
    const open = next.from <= minute;
    const at = open ? next.to : next.from;
    const daysAway = Math.floor(at / MINUTES_PER_DAY);
    const date = days[daysAway + 1]?.date;
    const change = date ? { date, time: clockTimeOf(at), daysAway, minutesAway: at - minute } : undefined;
    return open ? { open, change } : { open, change, closure };
  };
}
