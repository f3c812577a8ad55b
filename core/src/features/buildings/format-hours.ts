import type { Closure, OpeningPeriod } from './contract';

const DAY_ABBREVIATIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The inverse of `parseHours`: returns text such as "Mon-Fri 08:00-22:00; Sat 10:00-14:00". */
export function formatWeeklyHours(periods: readonly OpeningPeriod[]): string {
  const dayRanges: { days: string[]; times: string }[] = [];
  for (const [index, day] of DAY_ABBREVIATIONS.entries()) {
    const times = periods
      .filter(({ weekday }) => weekday === index + 1)
      .map(({ opens, closes }) => `${opens}-${closes}`)
      .join(', ');
    const lastRange = dayRanges.at(-1);
    if (lastRange?.times === times) lastRange.days[1] = day;
    else dayRanges.push({ days: [day], times });
  }
  return dayRanges
    .filter(({ times }) => times !== '')
    .map(({ days, times }) => `${days.join('-')} ${times}`)
    .join('; ');
}

/** Returns the text of an import's Closures column, such as "2030-12-24 to 2030-12-31 Winter break". */
export function formatClosures(closures: readonly Closure[]): string {
  // A semicolon separates closures, so a reason can't contain one.
  return closures
    .map(({ from, to, reason }) => `${from} to ${to} ${reason.replaceAll(';', ',')}`.trim())
    .join('; ');
}
