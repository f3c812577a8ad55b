import { academicCalendarContent, type AcademicDateFields } from '@campus/core/features/schedule/content';
import { sql } from 'kysely';
import { contentImport } from '../../../imports/content-import';
import type { ImportKind } from '../../../imports/import-kind';
import { oneOf, text } from '../../../imports/table/cells';
import { BadCell, type CellReader, optional, required } from '../../../imports/table/columns';
import { date } from '../../../imports/table/date-cells';
import { readTable } from '../../../imports/table/read-table';
import { announceClosures } from '../announce-closures';
import { weekdays } from './class-cells';
import { sectionColumns } from './section-columns';

const weekday: CellReader<number> = (cell) => {
  const [day, another] = weekdays(cell);
  if (!day || another) throw new BadCell(`"${cell}" is not one weekday.`);
  return day;
};

const columns = {
  kind: required(
    ['Kind', 'Type', 'Category'],
    oneOf({
      term: ['semester', 'quarter', 'session'],
      'no-classes': ['no class', 'holiday', 'break', 'recess', 'reading day'],
      swap: ['follows', 'swapped day', 'substitute day'],
      closure: ['closed', 'snow day'],
    }),
    'term',
  ),
  name: required(['Name', 'Title', 'Reason', 'Description'], text, 'Spring 2027'),
  startDate: required(['Start date', 'First day', 'Date', 'Start', 'From'], date, '2027-01-19'),
  endDate: optional(['End date', 'Last day', 'End', 'To'], date, '2027-05-04'),
  term: optional(['Term', 'Term code', 'Code'], sectionColumns.term.read, '202710'),
  followsWeekday: optional(['Follows', 'Follows weekday', 'Timetable', 'Weekday'], weekday),
};

/** A term is known by its code, and anything else by its first day. */
export function academicDateKey({ kind, term, startDate }: Partial<AcademicDateFields>): string {
  return `${kind} ${kind === 'term' ? term : startDate}`;
}

const calendarImport = contentImport({
  name: 'academic-calendar',
  area: 'registrar',
  formats: 'CSV or Excel (.xlsx)',
  columns,
  type: academicCalendarContent,
  async *read(reading) {
    const rows = readTable(reading, {
      columns,
      keyOf: (row) => row.kind && (row.kind === 'term' ? row.term : row.startDate) && academicDateKey(row),
    });
    for await (const { line, row } of rows) yield { line, key: academicDateKey(row), fields: row };
  },
  // A file speaks only for the dates that it spans, so spring's never erases autumn's.
  removable: () => sql`fields ->> 'startDate'
    between (select min(record ->> 'startDate') from incoming)
    and (select max(coalesce(record ->> 'endDate', record ->> 'startDate')) from incoming)`,
});

export const academicCalendarImport: ImportKind = {
  ...calendarImport,
  async store(importing) {
    const changes = await calendarImport.store(importing);
    await announceClosures(importing.db, importing.campus, importing.reading.now);
    return changes;
  },
};
