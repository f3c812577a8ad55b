import { setImmediate } from 'node:timers/promises';
import { addDays, dateAt, instantOf, type Zone } from '@campus/core/campus-time';
import type { EventFields } from '@campus/core/features/events/fields';
import ical from 'node-ical';
import type { SourceRecord } from '../../../imports/content-import';
import { ImportRefused, type Reading, zoneOf } from '../../../imports/reading';
import { zoneNamed } from '../../../zones';
import { eventFieldsOf } from './event-fields';
import { occurrencesOf, overlaps, type Period } from './occurrences';
import { type Entry, parseEntry, textOf, uidOf } from './parse-entry';
import { type CalendarText, splitCalendar } from './split-calendar';

const MAX_EVENTS = 100_000;
const DAYS_EXPANDED = { back: 30, ahead: 400 };
const ENTRIES_BETWEEN_PAUSES = 100;

export interface Calendar {
  /** What the calendar calls itself. It may be empty. */
  name: string;
  events: SourceRecord<EventFields>[];
}

async function entriesByUid(text: CalendarText, zone: Zone, reading: Reading): Promise<Entry[][]> {
  const groups = new Map<string, Entry[]>();
  for (const [index, entryText] of text.entries.entries()) {
    try {
      const entry = parseEntry(entryText, text.zones, zone);
      if (!groups.get(entry.uid)?.push(entry)) groups.set(entry.uid, [entry]);
    } catch (error) {
      // The keys of a series follow from its dates, so those of a broken one are unknown.
      const isSeries = entryText.lines.some((line) => /^(RRULE|RDATE|RECURRENCE-ID)/.test(line));
      const key = isSeries ? undefined : uidOf(entryText);
      reading.report({ key, line: entryText.line, cause: (error as Error).message });
    }
    if (index % ENTRIES_BETWEEN_PAUSES > 0) continue;
    reading.progress(index);
    await setImmediate();
  }
  return [...groups.values()];
}

function periodsOf({ from, to, now }: Reading, zone: Zone): { wanted: Period; expanded: Period } {
  const today = dateAt(zone, now);
  const lastDay = to ?? addDays(from && from > today ? from : today, DAYS_EXPANDED.ahead);
  const expanded = {
    from: instantOf(zone, from ?? addDays(today, -DAYS_EXPANDED.back)),
    to: instantOf(zone, addDays(lastDay, 1)),
  };
  return { expanded, wanted: { from: from ? expanded.from : -Infinity, to: to ? expanded.to : Infinity } };
}

/** Reads an iCalendar file into one record for each date of each event. */
export async function readCalendar(reading: Reading): Promise<Calendar> {
  const { file, now, report } = reading;
  const zone = zoneNamed(zoneOf(reading), reading.from ? Date.parse(reading.from) : now);
  const text = await splitCalendar(file);
  const tooMany = new ImportRefused(
    `${file.name} has more than ${MAX_EVENTS.toLocaleString('en')} events. Export a shorter period.`,
  );
  if (text.entries.length > MAX_EVENTS) throw tooMany;

  const { wanted, expanded } = periodsOf(reading, zone);
  const events: Calendar['events'] = [];
  for (const entries of await entriesByUid(text, zone, reading)) {
    const line = entries[0]?.line;
    try {
      const occurrences = occurrencesOf(entries, expanded, zone).filter((one) => overlaps(one, wanted));
      const open = occurrences.filter(({ entry }) => !entry.isPrivate);
      if (open.length < occurrences.length)
        report({ line, advisory: true, cause: 'It is marked private, so it is not published.' });
      for (const one of open) events.push({ key: one.key, line: one.entry.line, fields: eventFieldsOf(one) });
    } catch (error) {
      report({ line, cause: (error as Error).message });
    }
    if (events.length > MAX_EVENTS) throw tooMany;
    await setImmediate();
  }

  const names = text.header.filter((line) => line.startsWith('X-WR-CALNAME'));
  return { name: textOf(ical.sync.parseICS(names.join('\n'))['x-wr-calname']), events };
}
