import { academicCalendarImport } from '@campus/server/features/schedule/imports/academic-calendar';
import { expect, test } from 'vitest';
import { preview } from '../../support/preview';

const previewRow = (row: string) =>
  preview(academicCalendarImport, 'calendar.csv', `Kind,Name,Start date,End date,Term,Follows\n${row}`);

test.each([
  [
    'Semester,Spring,19 Jan 2027,4 May 2027,202710',
    { kind: 'term', startDate: '2027-01-19', endDate: '2027-05-04', term: '202710' },
  ],
  ['Holiday,Founders Day,2/15/2027', { kind: 'no-classes', startDate: '2027-02-15', endDate: null }],
  ['Swap,Make-up,2027-02-17,,,Monday', { kind: 'swap', followsWeekday: 1 }],
  ['Snow day,Storm,2027-02-18', { kind: 'closure' }],
])('reads %s', async (row, expected) => {
  expect((await previewRow(row)).records).toMatchObject([expected]);
});

test.each([
  ['term,Spring,2027-01-19,,202710', 'needs its last day'],
  ['term,Spring,2027-01-19,2027-05-04', "term's code"],
  ['break,Recess,2027-03-20,2027-03-14', 'before the first'],
  ['break,Recess,2027-03-14,2072-03-20', 'over 550 days'],
  ['swap,Make-up,2027-02-17', 'Name the weekday'],
  ['swap,Make-up,2027-02-17,,,MW', 'not one weekday'],
])('reports the bad row %s', async (row, cause) => {
  expect(await previewRow(row)).toMatchObject({
    records: [],
    problems: [{ line: 2, cause: expect.stringContaining(cause) }],
  });
});
