import {
  addDays,
  dateAt,
  DAY,
  type Instant,
  instantOf,
  isoInstant,
  type Zone,
} from '@campus/core/campus-time';
import { Temporal } from 'temporal-polyfill';
import { isZoneName } from '../../../zones';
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

/** A change to one date inherits the series' title if it has none, and the series' cancellation and privacy. */
function inheritFromSeries(change: Entry, series: Entry | undefined): Entry {
  if (!series) return change;
  return {
    ...change,
    summary: change.summary || series.summary,
    cancelled: change.cancelled || series.cancelled,
    isPrivate: change.isPrivate || series.isPrivate,
  };
}

/** Moves `original` as far as `change` moves its own date, in wall-clock time so that a clock change adds no hour. */
function shiftStart(original: Instant, change: { start: Instant; entry: Entry }): Instant {
  const timeZone = isZoneName(change.entry.timeZone) ? change.entry.timeZone : 'UTC';
  const toWallClock = (instant: Instant): Temporal.PlainDateTime =>
    Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone).toPlainDateTime();
  const shift = toWallClock(change.start).until(toWallClock(change.entry.start));
  return toWallClock(original).add(shift).toZonedDateTime(timeZone).epochMilliseconds;
}

/** The dates of the entries that share one UID. A series is expanded within the period alone. */
export function occurrencesOf(entries: Entry[], period: Period, zone: Zone): Occurrence[] {
  const keyAt = ({ uid }: Entry, start: Instant): string => `${uid} ${isoInstant(start)}`;
  const versions = entries.toSorted((a, b) => a.sequence - b.sequence);
  const originals = versions.filter(({ replaces }) => !replaces);
  const current = originals.filter(({ sequence }) => sequence === originals.at(-1)?.sequence);
  const series = current.findLast(({ rule, addedDates }) => rule ?? addedDates.length > 0);
  const changes = versions.flatMap((entry) =>
    entry.replaces ? { ...entry.replaces, entry: inheritFromSeries(entry, series ?? current[0]) } : [],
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
  if (series) {
    for (const original of originalStarts(series, period, zone)) {
      const change = lastingChanges.findLast(({ start }) => start <= original);
      const start = change ? shiftStart(original, change) : original;
      const occurrence = occurrenceAt(keyAt(series, original), change?.entry ?? series, start, zone);
      if (overlaps(occurrence, period)) keep(occurrence);
    }
  }
  for (const { entry, start } of changes) keep(occurrenceAt(keyAt(entry, start), entry, entry.start, zone));
  return [...found.values()];
}
