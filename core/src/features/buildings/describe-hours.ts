import type { CampusFormat } from '../../campus-format';
import { MINUTES_PER_DAY } from '../../campus-time';
import { formatDateRange } from '../events/date-range';
import type { Building, Closure, OpeningPeriod } from './contract';
import type { OpenState } from './open-now';
import { parseHours } from './parse-hours';

const CLOSING_SOON_MINUTES = 30;

export interface OpenSummary {
  status: 'Open' | 'Closes soon' | 'Closed';
  detail: string;
}

export function describeOpenState({ open, change, closure }: OpenState, format: CampusFormat): OpenSummary {
  if (!change)
    return open
      ? { status: 'Open', detail: '24 hours' }
      : { status: 'Closed', detail: closure?.reason ?? '' };
  const { date, time, daysAway, minutesAway } = change;
  const needsDay = open ? minutesAway >= MINUTES_PER_DAY : daysAway > 0;
  const day = daysAway === 1 ? 'tomorrow' : format.date(date, daysAway < 7 ? 'shortWeekday' : 'monthDay');
  const when = `${needsDay ? `${day} ` : ''}${format.clockTime(time)}`;
  if (open) {
    return minutesAway <= CLOSING_SOON_MINUTES
      ? { status: 'Closes soon', detail: when }
      : { status: 'Open', detail: `Closes ${when}` };
  }
  return { status: 'Closed', detail: [closure?.reason, `Opens ${when}`].filter(Boolean).join(' · ') };
}

/** One line for each opening of a weekday. */
export function describeDay(
  weeklyHours: readonly OpeningPeriod[],
  day: number,
  format: CampusFormat,
): string[] {
  const lines = weeklyHours
    .filter(({ weekday }) => weekday === day)
    .sort((a, b) => (a.opens < b.opens ? -1 : 1))
    .map(({ opens, closes }) =>
      opens === '00:00' && closes === opens
        ? 'Open 24 hours'
        : `${format.clockTime(opens)} – ${format.clockTime(closes)}`,
    );
  return lines.length > 0 ? lines : ['Closed'];
}

export function describeClosure({ from, to, reason }: Closure, format: CampusFormat): string {
  return `Closed ${formatDateRange({ from, to }, format)}${reason && `: ${reason}`}`;
}

/** The free text, unless it is only the weekly hours as they were imported, which an editor may since have changed. */
export function getHoursNote({ hours, weeklyHours }: Building): string {
  return weeklyHours.length > 0 && parseHours(hours) ? '' : hours;
}
