import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { refuseLargerThan, utf8Decoder } from '../../../imports/file-text';
import { type ImportFile, ImportRefused } from '../../../imports/reading';

const MAX_MEGABYTES = 64;

/** One VEVENT, unfolded. */
export interface EntryText {
  line: number;
  lines: string[];
}

export interface CalendarText {
  /** The calendar's own properties, such as its name. */
  header: string[];
  /** Each VTIMEZONE, by its TZID. */
  zones: Map<string, string[]>;
  entries: EntryText[];
}

/** A line may be folded inside a character, so the bytes are joined before they are decoded. */
async function readUnfolded(file: ImportFile, take: (text: string, line: number) => void): Promise<void> {
  let folded = '';
  let firstLine = 1;
  let line = 0;
  const decode = utf8Decoder(file.name);
  const finishLine = (): void =>
    take(decode(Buffer.from(folded, 'latin1')).replaceAll('\0', '').trim(), firstLine);
  const input = createReadStream(file.path, 'latin1');
  try {
    for await (const text of createInterface({ input, crlfDelay: Infinity })) {
      line += 1;
      if (text === '' || /^[ \t]/.test(text)) folded += text.slice(1);
      else {
        finishLine();
        [folded, firstLine] = [text, line];
      }
    }
    finishLine();
  } finally {
    input.destroy();
  }
}

/** Splits a file into its events, so that each is parsed alone and a bad one is reported by its line. */
export async function splitCalendar(file: ImportFile): Promise<CalendarText> {
  await refuseLargerThan(file, MAX_MEGABYTES);
  const calendar: CalendarText = { header: [], zones: new Map(), entries: [] };
  let lines = calendar.header;
  let lastMark = '';
  let inAlarm = false;

  await readUnfolded(file, (written, line) => {
    const text = written.replace(/^(?:(?:begin|end):)?[\w-]+/i, (name) => name.toUpperCase());
    if (text === 'BEGIN:VCALENDAR' || text === 'END:VCALENDAR') lastMark = text;
    else if (text === 'BEGIN:VEVENT') calendar.entries.push({ line, lines: (lines = []) });
    else if (/^BEGIN:V(TIMEZONE|TODO|JOURNAL|FREEBUSY)$/.test(text)) lines = [];
    else if (/^END:V(EVENT|TIMEZONE|TODO|JOURNAL|FREEBUSY)$/.test(text)) lines = calendar.header;
    else if (/^(BEGIN|END):VALARM$/.test(text)) inAlarm = text.startsWith('BEGIN');
    else if (lastMark && !inAlarm) lines.push(text);
    if (text.startsWith('TZID:')) calendar.zones.set(text.slice('TZID:'.length), lines);
  });

  if (!lastMark)
    throw new ImportRefused(`${file.name} is not an iCalendar (.ics) file: it has no BEGIN:VCALENDAR line.`);
  if (lastMark !== 'END:VCALENDAR')
    throw new ImportRefused(`${file.name} is cut short: it has no END:VCALENDAR line. Export it again.`);
  return calendar;
}
