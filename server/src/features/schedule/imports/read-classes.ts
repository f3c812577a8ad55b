import { weekdayOf } from '@campus/core/campus-time';
import { faultOfDates } from '@campus/core/features/schedule/content';
import type { Reading } from '../../../imports/reading';
import { text } from '../../../imports/table/cells';
import { type CellReader, expected, optional, type RowOf } from '../../../imports/table/columns';
import { date } from '../../../imports/table/date-cells';
import { missingColumns, readTable, type Table } from '../../../imports/table/read-table';
import { isOnline } from '../class-places';
import { courseIdOf, type OwnDates, type Section, type SectionRecord, type StoredMeeting } from '../tables';
import { classTime, MIDNIGHT, timeRange, unlessTba, weekdays } from './class-cells';
import { createTextReader, sectionColumns } from './section-columns';

const MOST_MEETINGS = 200;
const CANCELLED = /^(cancel|x$)/i;

const readLocationText = createTextReader(120);

/** Reads "TBA" as empty, but keeps "Online", which marks the section as online. */
const readLocation: CellReader<string | null> = (cell) =>
  isOnline(cell) ? readLocationText(cell) : unlessTba(readLocationText)(cell);

export const classColumns = {
  ...sectionColumns,
  code: optional(['Course', 'Course code', 'Class code'], createTextReader(40), 'CS 240'),
  subject: optional(['Subject', 'Subject code', 'Subj'], createTextReader(100)),
  number: optional(
    ['Course number', 'Catalog nbr', 'Catalog number', 'Catalog', 'Crse', 'Number'],
    createTextReader(20),
  ),
  title: expected(
    ['Title', 'Course title', 'Class title', 'Course name', 'Descr', 'Name'],
    createTextReader(200),
    'Data Structures',
  ),
  days: expected(
    ['Days', 'Meeting days', 'Days of week', 'Day', 'Weekday', 'Pattern'],
    unlessTba(weekdays),
    'MWF',
  ),
  times: optional(
    ['Times', 'Time', 'Meeting times', 'Meeting time'],
    unlessTba(timeRange),
    '9:00 AM - 9:50 AM',
  ),
  startTime: optional(['Start time', 'Begin time', 'Mtg start', 'Start', 'Begin'], unlessTba(classTime)),
  endTime: optional(['End time', 'Mtg end', 'End'], unlessTba(classTime)),
  location: optional(['Location', 'Facility', 'Facil ID', 'Where'], readLocation, 'ENG 204'),
  building: optional(['Building', 'Building code', 'Bldg'], readLocation),
  room: optional(['Room', 'Room number'], readLocation),
  startDate: optional(['Start date', 'Begin date', 'First day'], date, '2027-01-19'),
  endDate: optional(['End date', 'Last day'], date, '2027-05-04'),
  instructor: optional(
    ['Instructor', 'Instructors', 'Primary instructor', 'Faculty', 'Lecturer'],
    createTextReader(1000),
    'Alex Rivera',
  ),
  status: optional(['Status', 'Section status', 'Class status', 'Class stat'], text, 'Open'),
  mode: optional(['Delivery mode', 'Instruction mode', 'Instructional method', 'Modality'], text),
};
type Row = RowOf<typeof classColumns>;

function classTable(reading: Reading): Table<typeof classColumns> {
  return {
    columns: classColumns,
    keyOf: ({ term, section }) => term && section && courseIdOf({ term, section }),
    checkFields(found, headers) {
      const missing = [
        found.has('code') || (found.has('subject') && found.has('number')) ? [] : 'code',
        found.has('times') || (found.has('startTime') && found.has('endTime')) ? [] : 'times',
      ].flat();
      if (missing.length > 0) throw missingColumns(reading, missing, headers);
    },
  };
}

const joined = (...parts: (string | null)[]): string => parts.filter(Boolean).join(' ');
const locationOf = ({ building, location, room }: Row): string => joined(building ?? location, room);

function codeOf({ code, subject, number }: Row): string {
  return code && !/^\d/.test(code) ? code : joined(subject, code ?? number);
}

/** The row's meetings, or what is wrong with them. */
function meetingsOf(row: Row, dates: OwnDates): StoredMeeting[] | string {
  const [startTime, endTime] = row.times ?? [row.startTime, row.endTime];
  // Some systems write midnight to midnight for a class with no set time.
  if ((startTime ?? MIDNIGHT) === MIDNIGHT && (endTime ?? MIDNIGHT) === MIDNIGHT) return [];
  if (!startTime || !endTime) return 'It needs both a start time and an end time.';
  if (endTime <= startTime) return `It ends at ${endTime}, which is not after its start at ${startTime}.`;
  const days =
    row.days ?? (row.startDate && row.startDate === row.endDate ? [weekdayOf(row.startDate)] : null);
  if (!days) return 'It has times but no days.';
  return days.map((weekday) => ({ weekday, startTime, endTime, location: locationOf(row), ...dates }));
}

/** What one row says of its section, or what is wrong with it. */
function recordOf(row: Row, { from, to }: Reading): SectionRecord | string {
  const dates = { startDate: row.startDate ?? from ?? null, endDate: row.endDate ?? to ?? null };
  const fault = dates.startDate && dates.endDate && faultOfDates(dates.startDate, dates.endDate);
  if (fault) return `${fault}.`;
  const code = codeOf(row);
  if (!code) return 'It has no course code.';
  const meetings = meetingsOf(row, dates);
  if (typeof meetings === 'string') return meetings;
  const online = isOnline(row.mode ?? '') || isOnline(locationOf(row));
  return { code, title: row.title ?? code, instructor: row.instructor ?? '', online, meetings, ...dates };
}

const orderOf = ({ weekday, startTime, endTime, startDate, endDate, location }: StoredMeeting): string =>
  [weekday, startTime, endTime, startDate, endDate, location].join(' ');

/** Adds a further row of a section. Exports repeat a meeting for each of its instructors. */
function merged(first: SectionRecord, next: SectionRecord): SectionRecord | string {
  if (first.code !== next.code)
    return `${first.code} has the same section key. Use a column that is unique in a term, such as the CRN.`;
  const meetings = new Map(
    [...first.meetings, ...next.meetings].map((meeting) => [orderOf(meeting), meeting]),
  );
  if (meetings.size > MOST_MEETINGS) return `A section can have at most ${MOST_MEETINGS} meetings.`;
  return {
    ...first,
    instructor: first.instructor || next.instructor,
    online: first.online && next.online,
    startDate:
      first.startDate && next.startDate && (first.startDate < next.startDate ? first : next).startDate,
    endDate: first.endDate && next.endDate && (first.endDate > next.endDate ? first : next).endDate,
    meetings: [...meetings].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, meeting]) => meeting),
  };
}

export interface ListedSection extends Section {
  cancelled: boolean;
}

/** A file has a row for each pattern of meetings, so one section may span several. */
export async function readClasses(reading: Reading): Promise<ListedSection[]> {
  const sections = new Map<string, ListedSection>();
  for await (const { line, row } of readTable(reading, classTable(reading))) {
    const key = courseIdOf(row);
    const cancelled = CANCELLED.test(row.status ?? '');
    const earlier = sections.get(key);
    if (cancelled && earlier) continue;
    let record = recordOf(row, reading);
    if (earlier && !earlier.cancelled && typeof record !== 'string') record = merged(earlier.record, record);
    if (typeof record === 'string') reading.report({ line, key, cause: record });
    else sections.set(key, { term: row.term, section: row.section, record, cancelled });
  }
  return [...sections.values()];
}
