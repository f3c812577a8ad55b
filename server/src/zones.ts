import type { Instant, Zone, ZonePeriod } from '@campus/core/campus-time';
import { Temporal } from 'temporal-polyfill';

const YEARS_EITHER_SIDE = 5;

export function isZoneName(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const REGION_ZONE_HINT = 'Use an IANA name such as America/New_York, not an abbreviation';

/** `Intl` also accepts abbreviations, with surprising results: EST has no summer time, and BST is Dhaka. */
export const isRegionZoneName = (name: string): boolean =>
  isZoneName(name) && (name.includes('/') || name === 'UTC');

/** An IANA zone as a table of its offsets in the years around an instant. */
export function zoneNamed(name: string, around: Instant, locale = 'en-US'): Zone {
  const labels = new Intl.DateTimeFormat(locale, { timeZone: name, timeZoneName: 'short' });
  const middle = Temporal.Instant.fromEpochMilliseconds(around).toZonedDateTimeISO(name);
  // Whole years keep the table, and so the ETag of /config, the same on every instance.
  const newYear = middle.with({ month: 1, day: 1 }).startOfDay();
  const periods: ZonePeriod[] = [];
  let start: Temporal.ZonedDateTime | null = newYear.subtract({ years: YEARS_EITHER_SIDE });
  while (start && start.year <= newYear.year + YEARS_EITHER_SIDE) {
    const from = start.epochMilliseconds;
    const label = labels.formatToParts(from).find(({ type }) => type === 'timeZoneName')?.value ?? name;
    periods.push({ from, offsetMinutes: start.offsetNanoseconds / 60e9, label });
    start = start.getTimeZoneTransition('next');
  }
  return { name, periods };
}
