import { DAY } from '@campus/core/campus-time';
import type { RRule } from 'node-ical';
import type { Period } from './occurrences';
import type { Entry } from './parse-entry';

const getLength = (list: unknown): number | undefined => (Array.isArray(list) ? list.length : undefined);

/** Zero for a rule with a filter whose effect is known only by expanding it. */
function getDatesPerDay({ options }: RRule): number {
  const { freq, interval, byDay, byMonth, byMonthDay, byYearDay, byWeekNo, bySetPos } = options;
  if (byMonth ?? byYearDay ?? byWeekNo) return 0;
  const step = Number(interval) || 1;
  if (String(freq) === 'MONTHLY') return byDay && byMonthDay ? 0 : 1 / (31 * step);
  if (byMonthDay ?? bySetPos) return 0;
  if (String(freq) === 'WEEKLY') return (getLength(byDay) ?? 1) / (7 * step);
  if (String(freq) === 'DAILY') return (getLength(byDay) ?? 7) / (7 * step);
  return 0;
}

/** A low estimate of the number of dates that `entry.rule` has in `period`, in constant time. */
export function estimateDateCount({ rule, start, excludedDates }: Entry, period: Period): number {
  const datesPerDay = rule ? getDatesPerDay(rule) : 0;
  if (!rule || datesPerDay === 0) return 0;
  const { until, count } = rule.options;
  const end = Math.min(
    period.to,
    until ? Number(until) : Infinity,
    count ? start + (Number(count) / datesPerDay) * DAY : Infinity,
  );
  const dayCount = (end - Math.max(start, period.from)) / DAY;
  return Math.max(0, Math.floor(dayCount * datesPerDay) - excludedDates.length);
}
