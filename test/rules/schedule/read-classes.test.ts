import { clockTimeOf } from '@campus/core/campus-time';
import { timeRange, weekdays } from '@campus/server/features/schedule/imports/class-cells';
import { classesImport } from '@campus/server/features/schedule/imports/classes';
import { BadCell } from '@campus/server/imports/table/columns';
import { writeCsv } from '@campus/server/imports/table/write-csv';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { preview } from '../../support/preview';

const HEADER = 'Term,CRN,Course,Title,Days,Times,Location,Status';
const previewRows = (...rows: string[]) =>
  preview(classesImport, 'classes.csv', [HEADER, ...rows].join('\n'));

describe('days', () => {
  test.each([
    ['MWF', [1, 3, 5]],
    ['TR', [2, 4]],
    ['TTh', [2, 4]],
    ['TuTh', [2, 4]],
    ['M W', [1, 3]],
    ['SaSu', [6, 7]],
    ['Mon-Fri', [1, 2, 3, 4, 5]],
    ['tuesdays and thursdays', [2, 4]],
  ])('reads "%s"', (cell, expected) => {
    expect(weekdays(cell)).toEqual(expected);
  });

  test.each(['SU', 'M-W', 'TT', 'someday'])('refuses the ambiguous "%s"', (cell) => {
    expect(() => weekdays(cell)).toThrow(BadCell);
  });

  test('reads any set of day names, with any separator', () => {
    const names = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
    fc.assert(
      fc.property(
        fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        fc.constantFrom(2, 3, 9),
        fc.constantFrom('', ' ', ', ', '/'),
        (days, nameLength, separator) => {
          expect(weekdays(days.map((day) => names[day - 1].slice(0, nameLength)).join(separator))).toEqual(
            days,
          );
        },
      ),
    );
  });
});

describe('times', () => {
  test.each([
    ['0830-0950', ['08:30', '09:50']],
    ['1-2:15 PM', ['13:00', '14:15']],
    ['11:30-12:45pm', ['11:30', '12:45']],
    ['12:30-1:45 PM', ['12:30', '13:45']],
    ['14.10 to 15.00', ['14:10', '15:00']],
  ])('reads "%s"', (cell, expected) => {
    expect(timeRange(cell)).toEqual(expected);
  });

  test('refuses an afternoon class written without PM', () => {
    expect(() => timeRange('1:00-2:15')).toThrow('Add AM or PM');
  });

  test('reads any range on a 12-hour clock', () => {
    const twelveHour = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'UTC' });
    const formatMinutes = (minutes: number) => twelveHour.format(minutes * 60_000).replace(/\s/, ' ');
    fc.assert(
      fc.property(fc.nat(1439), fc.nat(1439), (start, end) => {
        expect(timeRange(`${formatMinutes(start)} - ${formatMinutes(end)}`)).toEqual([
          clockTimeOf(start),
          clockTimeOf(end),
        ]);
      }),
    );
  });
});

describe('classes file', () => {
  test("merges a section's rows and drops repeated meetings", async () => {
    const lecture = '202710,1,BIO 150,Ecology,T,0900-0950,SCI 101,Open';
    const { records } = await previewRows(
      lecture,
      '202710,1,BIO 150,Ecology,W,1400-1650,SCI 318,Open',
      lecture,
    );
    expect(records).toMatchObject([
      { weekday: 2, location: 'SCI 101' },
      { weekday: 3, location: 'SCI 318' },
    ]);
  });

  test('leaves out a cancelled section, but not a full one', async () => {
    const { records } = await previewRows(
      '202710,1,CS 1,Intro,M,0900-0950,,Cancelled',
      '202710,2,CS 1,Intro,M,0900-0950,,Closed',
    );
    expect(records).toMatchObject([{ section: '2' }]);
  });

  test.each([
    ['Online', true],
    ['TBA', false],
  ])('reads an untimed section whose location is %s', async (location, online) => {
    const { records } = await previewRows(`202710,1,CS 1,Intro,,TBA,${location},Open`);
    expect(records).toMatchObject([{ online, weekday: null, startTime: null }]);
  });

  test('joins split subject, number, time, building and room columns', async () => {
    const csv =
      'STRM;Class Nbr;Subject;Catalog Nbr;Descr;Pattern;Mtg Start;Mtg End;Bldg;Room\n2271;7;CS;240;Data;R;0930;1045;ENG;204';
    const { records } = await preview(classesImport, 'classes.csv', csv);
    expect(records).toMatchObject([
      { section: '7', code: 'CS 240', startTime: '09:30', endTime: '10:45', location: 'ENG 204' },
    ]);
  });

  test('takes missing dates from the from and to options', async () => {
    const { records } = await preview(
      classesImport,
      'classes.csv',
      `${HEADER}\n202710,1,CS 1,Intro,M,0900-0950`,
      { from: '2027-01-19', to: '2027-05-04' },
    );
    expect(records).toMatchObject([{ startDate: '2027-01-19', endDate: '2027-05-04' }]);
  });

  test.each([
    ['202710,2,CS 2,Next,M,1000-0900', 'not after its start'],
    ['202710,2,CS 2,Next,,0900-0950', 'times but no days'],
    ['202710,2,,Next,M,0900-0950', 'no course code'],
    ['202710,1,CS 2,Next,M,0900-0950', 'same section key'],
  ])('reports the line and cause of the bad row %s', async (row, cause) => {
    const { problems } = await previewRows('202710,1,CS 1,Intro,M,0900-0950', row);
    expect(problems).toMatchObject([{ line: 3, cause: expect.stringContaining(cause) }]);
  });

  test('refuses a file with no time column, and says how to map one', async () => {
    await expect(
      preview(classesImport, 'classes.csv', 'Term,CRN,Course,Title,Days,Slot\n1,1,CS 1,Intro,M,0900-0950'),
    ).rejects.toThrow('--column times=');
  });

  test('either reads or reports a row of arbitrary cells', async () => {
    const arbitraryCell = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('MW', '0900-0950', 'TBA', ''),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(arbitraryCell, { minLength: 5, maxLength: 5 }), async (cells) => {
        const { records, problems } = await preview(
          classesImport,
          'classes.csv',
          writeCsv([HEADER.split(','), ['202710', '1', ...cells]]),
        );
        expect(records.length > 0).toBe(problems.length === 0);
      }),
    );
  });
});
