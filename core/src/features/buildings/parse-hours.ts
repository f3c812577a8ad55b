import { clockTimeOf, WEEKDAYS } from '../../campus-time';
import type { OpeningPeriod } from './contract';

type Span = Omit<OpeningPeriod, 'weekday'>;

const DAY_NAMES = ['mondays', 'tuesdays', 'wednesdays', 'thursdays', 'fridays', 'saturdays', 'sundays'];
const DAY_GROUPS = new Map([
  ['daily', WEEKDAYS],
  ['every day', WEEKDAYS],
  ['weekdays', [1, 2, 3, 4, 5]],
  ['weekends', [6, 7]],
]);
const LONGEST_TEXT = 500;
const TIME = String.raw`(\d{1,2})(?:[:.h]([0-5]\d))? ?([ap]m)?`;
const SPAN = new RegExp(`^${TIME}-${TIME}$`);
// A comma starts a new rule only between a time and a day: "Mon 9:00-17:00, Tue 9:00-12:00".
const RULE_END = /(\d|[ap]m|closed|off|hours), ?(?=[a-z])/g;

function tidy(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^\S\n]+/g, ' ')
    .replace(/([ap])\.m\.?/g, '$1m')
    .replace(/noon/g, '12pm')
    .replace(/midnight/g, '12am')
    .replace(/ ?[-–—] ?| (to|through) /g, '-')
    .replace(/ (and|&) /g, ',')
    .replace(/\bopen /g, '')
    .replace(RULE_END, '$1;');
}

function readAll<T>(text: string, read: (item: string) => T | undefined): T[] | undefined {
  const items = text.split(',').map((item) => read(item.trim()));
  return items.every((item) => item !== undefined) ? items : undefined;
}

function readDays(text: string): number[] | undefined {
  const ends = text
    .split('-')
    .map((name) => (name.length < 2 ? -1 : DAY_NAMES.findIndex((day) => day.startsWith(name))));
  const [first = -1, last = first] = ends;
  if (ends.length > 2 || ends.includes(-1)) return DAY_GROUPS.get(text);
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => ((first + step) % 7) + 1);
}

function minutesAt(hour = '', minute = '0', half?: string): number {
  const hours = Number(hour);
  if (hours > (half ? 12 : 24)) return NaN;
  return (half ? (hours % 12) + (half === 'pm' ? 12 : 0) : hours) * 60 + Number(minute);
}

function readSpan(text: string): Span | undefined {
  if (/^(24\/7|24 ?h(ours)?)$/.test(text)) return { opens: '00:00', closes: '00:00' };
  const [found, fromHour, fromMinute, fromHalf, toHour = '', toMinute, toHalf] = SPAN.exec(text) ?? [];
  if (!found || (fromHalf && !toHalf && Number(toHour) <= 12)) return undefined;
  const closes = minutesAt(toHour, toMinute, toHalf);
  // "1-5pm" starts in the afternoon, and "9-5pm" in the morning.
  const sharesHalf = !fromHalf && minutesAt(fromHour, fromMinute, toHalf) < closes;
  const opens = minutesAt(fromHour, fromMinute, sharesHalf ? toHalf : fromHalf);
  // "9-5" and "8-10" may end in the morning or in the evening.
  const is24HourTime = Number(toHour) > 12 || (toHour.length === 2 && toMinute !== undefined);
  const ambiguous = !toHalf && !is24HourTime;
  if (ambiguous || Number.isNaN(opens + closes)) return undefined;
  return { opens: clockTimeOf(opens), closes: clockTimeOf(closes) };
}

/** Reads hours such as "Mon-Fri 8am-10pm; Sat 10:00-14:00". Text with any part that is unclear gives nothing. */
export function parseHours(text: string): OpeningPeriod[] | undefined {
  if (text.length > LONGEST_TEXT) return undefined;
  let periods: OpeningPeriod[] = [];
  let earlierDays = '';
  for (const rule of tidy(text).split(/[;|\n]/)) {
    if (!rule.trim()) continue;
    const [, dayText = '', spanText = ''] = /^(\D*?)[ :]*(\d.*|closed|off)$/.exec(rule.trim()) ?? [];
    const days = readAll(dayText || 'daily', readDays)?.flat();
    const spans = /^(closed|off)$/.test(spanText) ? [] : readAll(spanText, readSpan);
    if (!days || !spans) return undefined;
    // A later rule is an exception to earlier ones, unless it goes on about the same days.
    if (String(days) !== earlierDays) periods = periods.filter(({ weekday }) => !days.includes(weekday));
    periods.push(...days.flatMap((weekday) => spans.map((span) => ({ weekday, ...span }))));
    earlierDays = String(days);
  }
  return periods.length > 0 ? periods.sort((a, b) => a.weekday - b.weekday) : undefined;
}
