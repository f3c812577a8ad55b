import { enrollmentsImport } from '@campus/server/features/schedule/imports/enrollments';
import { writeCsv } from '@campus/server/imports/table/write-csv';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { preview } from '../../support/preview';

const HEADER = 'universityId,term,section,role,status,Waitlist position,Offer deadline';
const previewRow = (row: string) => preview(enrollmentsImport, 'enrollments.csv', `${HEADER}\n${row}`);

test('a row with only its keys is an enrolled student', async () => {
  const { records } = await previewRow('007,202710,101');
  expect(records).toMatchObject([
    { universityId: '007', term: '202710', section: '101', role: 'student', status: 'enrolled' },
  ]);
});

test.each([
  ['Web Registered,0,', 'enrolled'],
  ['WL,3,', 'waitlisted'],
  [',3,', 'waitlisted'],
  [',,2027-03-10', 'offered'],
  ['Withdrawn,,', 'dropped'],
])('reads the status, position and deadline "%s" as %s', async (cells, status) => {
  expect((await previewRow(`U1,202710,101,student,${cells}`)).records).toMatchObject([{ status }]);
});

test.each([
  ['2027-03-10 5:00 PM', '2027-03-10T22:00:00.000Z'],
  ['2027-03-10', '2027-03-11T04:59:00.000Z'],
  ['2027-03-10T17:00:00Z', '2027-03-10T17:00:00.000Z'],
])('reads the offer deadline %s', async (cell, offerExpiresAt) => {
  expect((await previewRow(`U1,202710,101,student,offered,,${cell}`)).records).toMatchObject([
    { offerExpiresAt },
  ]);
});

test.each([
  ['role', 'U1,202710,101,dean'],
  ['status', 'U1,202710,101,student,maybe'],
  ['Waitlist position', 'U1,202710,101,student,waitlisted,-1'],
  ['universityId', ',202710,101'],
])('reports a bad %s with its line and column', async (column, row) => {
  expect(await previewRow(row)).toMatchObject({ records: [], problems: [{ line: 2, column }] });
});

test('either reads or reports a row of arbitrary cells', async () => {
  const arbitraryCell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', '', '2027-03-10T17:00+99:99'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(arbitraryCell, { minLength: 4, maxLength: 4 }), async (cells) => {
      const { records, problems } = await preview(
        enrollmentsImport,
        'enrollments.csv',
        writeCsv([HEADER.split(','), ['U1', '202710', '101', ...cells]]),
      );
      expect(records.length > 0).toBe(problems.length === 0);
    }),
  );
});

test('reports a deadline with an impossible UTC offset', async () => {
  expect((await previewRow('U1,202710,101,student,offered,,2027-03-10T17:00+99:99')).problems).toMatchObject([
    { column: 'Offer deadline' },
  ]);
});

test.each([
  ['20132.0', '20132'],
  ['"20,132"', '20132'],
  ['600.120', '600.120'],
])('reads the section key %s as %s', async (cell, section) => {
  expect((await previewRow(`U1,202710,${cell}`)).records).toMatchObject([{ section }]);
});

test('reports an id that a spreadsheet rounded to scientific notation', async () => {
  expect((await previewRow('1.23457E+11,202710,101')).problems).toMatchObject([
    { cause: expect.stringContaining('lost digits') },
  ]);
});
