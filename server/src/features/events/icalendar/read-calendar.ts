import { setImmediate } from 'node:timers/promises';
import { addDays, dateAt, instantOf, type Zone } from '@campus/core/campus-time';
import type { EventFields } from '@campus/core/features/events/fields';
import ical from 'node-ical';
import { groupBy } from '../../../group-by';
import type { SourceRecord } from '../../../imports/content-import';
import { ImportRefused, type Reading, zoneOf } from '../../../imports/reading';
import { zoneNamed } from '../../../zones';
import { estimateDateCount } from './estimate-dates';
import { eventFieldsOf } from './event-fields';
import { EXPANSION_TIMEOUT_MS, UnboundedRuleError } from './expand-rule';
import { occurrencesOf, overlaps, type Period } from './occurrences';
import { type Entry, parseEntry, textOf, uidOf } from './parse-entry';
import { type CalendarText, splitCalendar } from './split-calendar';

const MAX_EVENTS = 100_000;
/** Each one blocks the event loop until its timeout. */
const MAX_UNBOUNDED_RULES = 2;
const FILE_EXPANSION_TIMEOUT_MS = 120_000;
/** After this long, the total time is projected from the progress so far. */
const PROJECTION_DELAY_MS = 3000;
const DAYS_EXPANDED = { back: 30, ahead: 400 };
const ENTRIES_BETWEEN_PAUSES = 100;

export interface Calendar {
  /** What the calendar calls itself. It may be empty. */
  name: string;
  events: SourceRecord<EventFields>[];
}

async function parseEntriesByUid(text: CalendarText, zone: Zone, reading: Reading): Promise<Entry[][]> {
  const entries: Entry[] = [];
  const { expanded } = periodsOf(reading, zone);
  let estimatedDateCount = 0;
  const textsByUid = groupBy(text.entries, uidOf);
  for (const [index, entryText] of text.entries.entries()) {
    try {
      const entry = parseEntry(entryText, text.zones, zone);
      entries.push(entry);
      estimatedDateCount += estimateDateCount(entry, expanded);
    } catch (error) {
      // The keys of a series follow from its dates, so those of a broken one are unknown.
      const uid = uidOf(entryText);
      const isSeries =
        textsByUid.get(uid)?.length !== 1 ||
        entryText.lines.some((line) => /^(RRULE|RDATE|RECURRENCE-ID)/.test(line));
      const key = isSeries ? undefined : uid;
      reading.report({ key, line: entryText.line, cause: (error as Error).message });
    }
    assertEventCount(reading, estimatedDateCount);
    if (index % ENTRIES_BETWEEN_PAUSES > 0) continue;
    reading.progress(index);
    await setImmediate();
  }
  return [...groupBy(entries, ({ uid }) => uid).values()];
}

function periodsOf({ from, to, now }: Reading, zone: Zone): { requested: Period; expanded: Period } {
  const today = dateAt(zone, now);
  const lastDay = to ?? addDays(from && from > today ? from : today, DAYS_EXPANDED.ahead);
  const expanded = {
    from: instantOf(zone, from ?? addDays(today, -DAYS_EXPANDED.back)),
    to: instantOf(zone, addDays(lastDay, 1)),
  };
  return { expanded, requested: { from: from ? expanded.from : -Infinity, to: to ? expanded.to : Infinity } };
}

function assertEventCount({ file }: Reading, eventCount: number): void {
  if (eventCount > MAX_EVENTS)
    throw new ImportRefused(
      `${file.name} has more than ${MAX_EVENTS.toLocaleString('en')} events. Export a shorter period.`,
    );
}

async function expandEntries(groups: Entry[][], zone: Zone, reading: Reading): Promise<Calendar['events']> {
  const { file, report } = reading;
  const { requested, expanded } = periodsOf(reading, zone);
  const getCost = (entries: Entry[]): number =>
    entries.reduce((sum, entry) => sum + 1 + estimateDateCount(entry, expanded), 0);
  const totalCost = getCost(groups.flat());
  const startedAt = performance.now();
  let completedCost = 0;
  const events: Calendar['events'] = [];
  let unboundedRuleCount = 0;
  for (const entries of groups) {
    const line = entries[0]?.line;
    try {
      const occurrences = occurrencesOf(entries, expanded, zone).filter((occurrence) =>
        overlaps(occurrence, requested),
      );
      if (occurrences.some(({ entry }) => entry.isPrivate))
        report({ line, advisory: true, cause: 'It is marked private, so it is not published.' });
      for (const occurrence of occurrences) {
        const { key, entry } = occurrence;
        if (entry.isPrivate) reading.withhold?.(key);
        else events.push({ key, line: entry.line, fields: eventFieldsOf(occurrence) });
      }
    } catch (error) {
      if (error instanceof UnboundedRuleError) unboundedRuleCount += 1;
      report({ line, cause: (error as Error).message });
    }
    assertEventCount(reading, events.length);
    completedCost += getCost(entries);
    // A rule that timed out says nothing about the speed of the others.
    const elapsedMs = performance.now() - startedAt - unboundedRuleCount * EXPANSION_TIMEOUT_MS;
    const projectedMs = elapsedMs > PROJECTION_DELAY_MS ? (elapsedMs * totalCost) / completedCost : 0;
    if (unboundedRuleCount > MAX_UNBOUNDED_RULES || projectedMs > FILE_EXPANSION_TIMEOUT_MS)
      throw new ImportRefused(`The repeat rules (RRULE) in ${file.name} take too long to work out.`);
    await setImmediate();
  }
  return events;
}

/** Reads an iCalendar file into one record for each date of each event. */
export async function readCalendar(reading: Reading): Promise<Calendar> {
  const zone = zoneNamed(zoneOf(reading), reading.from ? Date.parse(reading.from) : reading.now);
  const text = await splitCalendar(reading.file);
  assertEventCount(reading, text.entries.length);
  const events = await expandEntries(await parseEntriesByUid(text, zone, reading), zone, reading);
  const names = text.header.filter((line) => line.startsWith('X-WR-CALNAME'));
  return { name: textOf(ical.sync.parseICS(names.join('\n'))['x-wr-calname']), events };
}
