import { addDays, dateAt, type IsoDate, mondayOf } from '@campus/core/campus-time';
import type { Context } from '@campus/server/context';
import { writeCsv } from '@campus/server/imports/table/write-csv';
import { sampleAccounts } from '../accounts';
import { importSample } from '../import-sample';
import { sampleSections } from './sections';
import { type SampleTerm, sampleTermOn } from './terms';

function calendarRows({ code, name, startDate, endDate }: SampleTerm): string[][] {
  const holiday = mondayOf(addDays(startDate, 48));
  return [
    ['term', name, startDate, endDate, code, ''],
    ['no-classes', 'Midterm holiday', holiday, '', '', ''],
    ['swap', 'Make-up day for the midterm holiday', addDays(holiday, 2), '', '', 'Monday'],
  ];
}

function classRows(term: SampleTerm): string[][] {
  return sampleSections.flatMap(({ crn, code, title, instructor, meetings }) =>
    meetings.map((meeting) => [term.code, crn, code, title, instructor, ...meeting]),
  );
}

function enrollmentRows(term: SampleTerm): string[][] {
  return sampleSections.flatMap(({ crn, students, teachers = [] }) =>
    [...students, ...teachers].map((person) => [
      sampleAccounts[person].universityId,
      term.code,
      crn,
      teachers.includes(person) ? 'instructor' : 'student',
    ]),
  );
}

function waitlistRows(term: SampleTerm, today: IsoDate): string[][] {
  const { universityId } = sampleAccounts.student;
  return [
    [universityId, term.code, '20071', 'student', 'offered', '', `${addDays(today, 2)} 17:00`],
    [universityId, term.code, '20688', 'student', 'waitlisted', '3'],
  ];
}

/** Moves the next Thursday meeting of HIST 212. No sample account teaches it, so no user's change is overwritten. */
async function seedClassChange({ db }: Context, today: IsoDate): Promise<void> {
  const thursday = addDays(mondayOf(today), 3);
  const date = thursday > today ? thursday : addDays(thursday, 7);
  await db
    .insertInto('classChanges')
    .values({
      term: sampleTermOn(date).code,
      section: '20760',
      date,
      startTime: '13:30',
      note: "We're visiting the textiles gallery.",
      movedTo: { date, startTime: '13:30', endTime: '14:45', location: 'ART 210' },
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function seedSchedule(context: Context): Promise<void> {
  const today = dateAt(context.campus.zone, context.clock.now());
  const term = sampleTermOn(today);
  const terms = [sampleTermOn(addDays(term.startDate, -1)), term, sampleTermOn(addDays(term.endDate, 1))];
  const load = (kind: string, header: string, rows: string[][]): Promise<void> =>
    importSample(context, kind, `${kind}.csv`, writeCsv([header.split(','), ...rows]));

  await load('academic-calendar', 'Kind,Name,Start date,End date,Term,Follows', terms.flatMap(calendarRows));
  await load('classes', 'Term,CRN,Course,Title,Instructor,Days,Times,Location', terms.flatMap(classRows));
  await load('enrollments', 'University ID,Term,CRN,Role,Status,Waitlist position,Offer deadline', [
    ...terms.flatMap(enrollmentRows),
    ...waitlistRows(term, today),
  ]);
  await seedClassChange(context, today);
}
