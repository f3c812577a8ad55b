import {
  addDays,
  dateAt,
  DAY,
  type Instant,
  instantOf,
  isoInstant,
  type Zone,
} from '@campus/core/campus-time';
import { expandRule } from './expand-rule';
import { type Entry, instantOfDate } from './parse-entry';

export interface Period {
  from: Instant;
  /** Not included. */
  to: Instant;
}

export interface Occurrence {
  key: string;
  entry: Entry;
  start: Instant;
  end: Instant;
}

export const overlaps = ({ start, end }: Occurrence, { from, to }: Period): boolean =>
  start < to && (end > from || start >= from);

function occurrenceAt(key: string, entry: Entry, start: Instant, zone: Zone): Occurrence {
  const length = entry.end - entry.start;
  if (!entry.allDay) return { key, entry, start, end: start + length };
  const days = Math.max(1, Math.round(length / DAY));
  return { key, entry, start, end: instantOf(zone, addDays(dateAt(zone, start), days)) };
}

function originalStarts(series: Entry, { from, to }: Period, zone: Zone): Instant[] {
  const { rule, start, end, addedDates, excludedDates } = series;
  const instant = (date: Date): Instant => instantOfDate(date, zone);
  const earliestStart = from - Math.min(end - start, 366 * DAY);
  // The extra day on each side covers all-day rules, which are expanded in UTC.
  const ruleDates = rule ? expandRule(rule, new Date(earliestStart - DAY), new Date(to + DAY)) : [];
  const excludedTimes = new Set(excludedDates.map(instant));
  const excludedDays = new Set(
    excludedDates.filter(({ dateOnly }) => dateOnly).map((date) => dateAt(zone, instant(date))),
  );
  return [...new Set([start, ...ruleDates.map(instant), ...addedDates.map(instant)])].filter(
    (time) => !excludedTimes.has(time) && !excludedDays.has(dateAt(zone, time)),
  );
}

/** The dates of the entries that share one UID. A series is expanded within the period alone. */
export function occurrencesOf(entries: Entry[], period: Period, zone: Zone): Occurrence[] {
  const keyAt = ({ uid }: Entry, start: Instant): string => `${uid} ${isoInstant(start)}`;
  const versions = entries.toSorted((a, b) => a.sequence - b.sequence);
  const originals = versions.filter(({ replaces }) => !replaces);
  const current = originals.filter(({ sequence }) => sequence === originals.at(-1)?.sequence);
  const changes = versions.flatMap((entry) =>
    entry.replaces
      ? { ...entry.replaces, entry: { ...entry, summary: entry.summary || (current[0]?.summary ?? '') } }
      : [],
  );
  const lastingChanges = changes.filter(({ andLater }) => andLater).sort((a, b) => a.start - b.start);
  // Some calendars list each date of a series as an event of its own, all under one UID.
  const hasSeveralDates = changes.length > 0 || new Set(current.map(({ start }) => start)).size > 1;
  const found = new Map<string, Occurrence>();
  const keep = (occurrence: Occurrence): unknown => found.set(occurrence.key, occurrence);

  for (const entry of current) {
    if (entry.rule || entry.addedDates.length > 0) continue;
    keep(occurrenceAt(hasSeveralDates ? keyAt(entry, entry.start) : entry.uid, entry, entry.start, zone));
  }
  const series = current.findLast(({ rule, addedDates }) => rule ?? addedDates.length > 0);
  if (series) {
    for (const original of originalStarts(series, period, zone)) {
      const change = lastingChanges.findLast(({ start }) => start <= original);
      const start = change ? original + change.entry.start - change.start : original;
      const occurrence = occurrenceAt(keyAt(series, original), change?.entry ?? series, start, zone);
      if (overlaps(occurrence, period)) keep(occurrence);
    }
  }
  for (const { entry, start } of changes) {
    const cancelled = entry.cancelled || !!series?.cancelled;
    keep(occurrenceAt(keyAt(entry, start), { ...entry, cancelled }, entry.start, zone));
  }
  return [...found.values()];
}
