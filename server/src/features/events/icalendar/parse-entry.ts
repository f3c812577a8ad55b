import { type Instant, instantOf, isoInstant, type Zone } from '@campus/core/campus-time';
import { LRUCache } from 'lru-cache';
import ical, { type DateWithTimeZone, type RRule, type VEvent } from 'node-ical';
import { isZoneName } from '../../../zones';
import { addImpliedRuleDay, MAX_DATES_IN_SERIES } from './expand-rule';
import { pinTimes } from './pin-times';
import type { CalendarText, EntryText } from './split-calendar';

/** One VEVENT: a single event, a series, or a change to one date of a series. */
export interface Entry {
  line: number;
  uid: string;
  sequence: number;
  summary: string;
  description: string;
  location: string;
  url: string;
  categories: string[];
  cancelled: boolean;
  isPrivate: boolean;
  allDay: boolean;
  start: Instant;
  end: Instant;
  /** The zone of DTSTART: an IANA name or a fixed offset. For an all-day event, it is the campus's. */
  timeZone: string;
  rule: RRule | undefined;
  addedDates: Date[];
  excludedDates: DateWithTimeZone[];
  /** The original start of the date that it changes, and whether later dates change with it. */
  replaces: { start: Instant; andLater: boolean } | undefined;
}

const PROPERTIES_READ =
  /^(DTSTART|DTEND|DURATION|RRULE|EXDATE|RECURRENCE-ID|SEQUENCE|SUMMARY|DESCRIPTION|LOCATION|URL|STATUS|CLASS)[;:]/;

const knownZones = new LRUCache<string, boolean>({
  max: 100,
  memoMethod: (name) => isZoneName(name) || /^\(?(UTC|GMT)?[+-]\d/.test(name),
});

/** node-ical gives a date with no time as midnight in the server's zone. */
export function instantOfDate(date: DateWithTimeZone, zone: Zone): Instant {
  if (date.tz && !knownZones.memo(date.tz)) throw new Error(`The time zone "${date.tz}" is not known.`);
  if (!date.dateOnly) return date.getTime();
  // An end that it worked out by adding hours can be an hour short on the day that the server's clocks change.
  const day = date.getDate() + (date.getHours() > 12 ? 1 : 0);
  return instantOf(zone, isoInstant(Date.UTC(date.getFullYear(), date.getMonth(), day)).slice(0, 10));
}

/** A property's text, which comes in an object if it has parameters and in a list if it is repeated. */
export function textOf(value: unknown): string {
  if (Array.isArray(value)) return textOf(value[0]);
  if (value && typeof value === 'object' && 'val' in value) return textOf(value.val);
  return typeof value === 'string' ? value.trim() : '';
}

export function uidOf({ lines }: EntryText): string | undefined {
  return lines.find((line) => /^UID[;:]/.test(line))?.replace(/^.*?:/, '') || undefined;
}

// node-ical splits categories at escaped commas too.
function categoriesOf(lines: string[]): string[] {
  return lines
    .filter((line) => /^CATEGORIES[;:]/.test(line))
    .flatMap((line) => line.replace(/^.*?:/, '').split(/(?<!\\),/))
    .map((category) => category.replace(/\\(.)/g, '$1').trim())
    .filter(Boolean);
}

/** node-ical strips the quotes from a value that starts and ends with one. `textOf` trims the added newline. */
function preserveQuotes(line: string): string {
  return /^(SUMMARY|DESCRIPTION|LOCATION)[;:]/.test(line) && line.endsWith('"') ? `${line}\\n` : line;
}

/** Throws an error that names the cause if the event can't be read. */
export function parseEntry(text: EntryText, zones: CalendarText['zones'], zone: Zone): Entry {
  const { line } = text;
  const lines = addImpliedRuleDay(text.lines).map(preserveQuotes);
  const parse = (properties: string[]): VEvent =>
    Object.values(ical.sync.parseICS(pinTimes(properties, zones, zone.name))).at(-1) as VEvent;
  if (!lines.some((property) => /^DTSTART[;:].*[^:]$/.test(property)))
    throw new Error('It has no start (DTSTART).');
  const listedDates = lines.flatMap((property) =>
    /^(R|EX)DATE[;:]/.test(property) ? property.split(',') : [],
  );
  if (listedDates.length > MAX_DATES_IN_SERIES)
    throw new Error(`It lists more than ${MAX_DATES_IN_SERIES} dates.`);

  const event = parse(lines.filter((property) => PROPERTIES_READ.test(property) && property !== 'RRULE:'));
  // node-ical leaves RDATE as text, but reads EXDATE, which is written the same way.
  const added = lines
    .filter((property) => /^RDATE[;:]/.test(property))
    .map((property) => `EX${property.slice(1)}`);
  const start = instantOfDate(event.start, zone);
  const summary = textOf(event.summary);
  return {
    line,
    uid: uidOf(text) ?? `${summary} ${isoInstant(start)}`,
    sequence: Number(event.sequence) || 0,
    summary,
    description: textOf(event.description),
    location: textOf(event.location),
    url: textOf(event.url),
    categories: categoriesOf(lines),
    cancelled: /^cancell?ed$/i.test(textOf(event.status)),
    isPrivate: /^(private|confidential)$/i.test(textOf(event.class)),
    allDay: event.datetype === 'date',
    start,
    end: event.end ? instantOfDate(event.end, zone) : start,
    timeZone: event.datetype === 'date' ? zone.name : (event.start.tz ?? 'UTC'),
    rule: event.rrule,
    addedDates: added.length > 0 ? Object.values(parse(['DTSTART:20000101', ...added]).exdate ?? {}) : [],
    excludedDates: Object.values(event.exdate ?? {}),
    replaces: event.recurrenceid && {
      start: instantOfDate(event.recurrenceid, zone),
      andLater: lines.some((property) => /^RECURRENCE-ID.*RANGE=THISANDFUTURE/i.test(property)),
    },
  };
}
