import { writeCsv } from '@campus/server/imports/table/write-csv';
import { sampleAccounts } from '../../dev/sample-campus/accounts';
import { sampleBuildings } from '../../dev/sample-campus/buildings/list';
import type { TestCampus } from '../support/campus';

export const TERM = '202710';

export type ClassRow = [
  crn: string,
  code: string,
  title: string,
  days: string,
  times: string,
  location: string,
];

export interface EnrollmentRow {
  account: keyof typeof sampleAccounts;
  crn: string;
  role?: 'student' | 'instructor';
  status?: string;
  position?: number;
  deadline?: string;
}

export const DATA_STRUCTURES: ClassRow = ['101', 'CS 240', 'Data Structures', 'M', '09:30-10:45', 'ENG 101'];
export const LINEAR_ALGEBRA: ClassRow = ['102', 'MATH 221', 'Linear Algebra', 'M', '14:10-15:00', 'MATH 110'];

export function importClasses(campus: TestCampus, rows: ClassRow[], term = TERM) {
  const header = ['Term', 'CRN', 'Course', 'Title', 'Days', 'Times', 'Location'];
  return campus.import('classes', 'classes.csv', writeCsv([header, ...rows.map((row) => [term, ...row])]));
}

export function importEnrollments(campus: TestCampus, rows: EnrollmentRow[], term = TERM) {
  const header = ['University ID', 'Term', 'CRN', 'Role', 'Status', 'Waitlist position', 'Offer deadline'];
  const cells = rows.map(({ account, crn, role, status, position, deadline }) => [
    sampleAccounts[account].universityId,
    term,
    crn,
    role,
    status,
    position,
    deadline,
  ]);
  return campus.import('enrollments', 'enrollments.csv', writeCsv([header, ...cells]));
}

/** Imports the sample buildings and the spring term, in which 15 February is a holiday and the 17th follows Monday. */
export async function seedTerm(campus: TestCampus) {
  const buildingRows = sampleBuildings.map(({ code, name, lat, lng }) => [code, name, lat, lng]);
  await campus.import(
    'buildings',
    'buildings.csv',
    writeCsv([['Code', 'Name', 'Lat', 'Lng'], ...buildingRows]),
  );
  await campus.import(
    'academic-calendar',
    'calendar.csv',
    writeCsv([
      ['Kind', 'Name', 'Start date', 'End date', 'Term', 'Follows'],
      ['term', 'Spring 2027', '2027-01-19', '2027-05-04', TERM],
      ['holiday', "Presidents' Day", '2027-02-15'],
      ['swap', 'Make-up day', '2027-02-17', '', '', 'Monday'],
    ]),
  );
}

/** The student takes each of `classes`, by default two on Mondays, and the lecturer teaches them. */
export async function seedSchedule(campus: TestCampus, classes = [DATA_STRUCTURES, LINEAR_ALGEBRA]) {
  await seedTerm(campus);
  await importClasses(campus, classes);
  await importEnrollments(
    campus,
    classes.flatMap(([crn]): EnrollmentRow[] => [
      { account: 'student', crn },
      { account: 'lecturer', crn, role: 'instructor' },
    ]),
  );
}
