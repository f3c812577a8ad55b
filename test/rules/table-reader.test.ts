import * as cell from '@campus/server/imports/table/cells';
import { BadCell, optional, required } from '@campus/server/imports/table/columns';
import { date, dateAndTime, time } from '@campus/server/imports/table/date-cells';
import { readTable } from '@campus/server/imports/table/read-table';
import { writeCsv } from '@campus/server/imports/table/write-csv';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { preview } from '../support/preview';

const columns = {
  code: required(['Code', 'Bldg code'], cell.text),
  name: required(['Name'], cell.text),
  opened: optional(['Opened'], date),
  lat: optional(['Latitude'], cell.decimal),
};
const kind = { preview: (reading) => readTable(reading, { columns, keyOf: ({ code }) => code }) };

async function read(contents, options = {}, name = 'halls.csv') {
  const { records, problems } = await preview(kind, name, contents, options);
  return { rows: records.map(({ row }) => row), problems };
}

const halls = [
  { code: 'MH', name: 'Müller Hall', opened: '2027-03-02', lat: 49.25 },
  { code: 'UN', name: 'Union, The', opened: '2027-03-15', lat: null },
];

describe('a table as people save it reads like a clean one', () => {
  test.each(
    Object.entries({
      clean: 'code,name,opened,lat\nMH,Müller Hall,2027-03-02,49.25\nUN,"Union, The",2027-03-15,\n',
      'US Excel':
        '\ufeffBLDG_CODE,Name,Opened,Latitude\r\nMH,Müller Hall,3/2/2027,49.25\r\nUN,"Union, The",3/15/27,\r\n,,,\r\n',
      'German Excel':
        'sep=;\nCode;Name;Opened;Lat\nMH;Müller Hall;02.03.2027;49,25\nUN;Union, The;15.03.2027;',
      'British tabs':
        'Name\tCode\tLat\tOpened\rMüller Hall\tMH\t49.25\t02/03/2027\rUnion, The\tUN\t\t15/03/2027\r',
      'a title, gaps and spaces':
        'Halls, 2027\n\ncode , name, opened, lat\r\n MH , Mu\u0308ller\u00a0Hall, 2 Mar 2027, 49.25\n  \nUN, "Union, The", "March 15, 2027"\n',
    }),
  )('%s', async (_, contents) => {
    expect(await read(contents)).toEqual({ rows: halls, problems: [] });
  });

  test('a workbook whose table is on its second sheet', async () => {
    const data = halls.map(({ code, name, opened, lat }) => [
      code,
      name,
      { value: new Date(opened), format: 'dd/mm/yyyy' },
      lat,
    ]);
    const workbook = await writeWorkbook([
      { sheet: 'Notes', data: [['Ask the registrar']] },
      { sheet: 'Halls', data: [['Halls'], ['Code', 'Name', 'Opened', 'Latitude'], ...data] },
    ]).toBuffer();
    expect(await read(workbook, {}, 'Halls.XLSX')).toEqual({ rows: halls, problems: [] });
  });

  test('whatever the names, the separator and the line ends', async () => {
    const name = fc.stringMatching(/^[a-zé"][a-zé,;|"']{0,12}$/);
    await fc.assert(
      fc.asyncProperty(
        fc.array(name, { minLength: 1 }),
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('\n', '\r\n'),
        async (names, delimiter, record_delimiter) => {
          const file = stringify([['code', 'name'], ...names.map((value, index) => [index, value])], {
            delimiter,
            record_delimiter,
          });
          expect((await read(file)).rows.map((row) => row.name)).toEqual(names);
        },
      ),
    );
  });
});

test('a bad row is reported with its line, column, cause and key, and the rest is read', async () => {
  const { rows, problems } = await read(
    'code,name,Latitude\nA,"Two\nlines",1\nB,Bee,north\nC,Sea,2,3\nD,#REF!,\n',
  );
  expect(rows.map(({ name }) => name)).toEqual(['Two lines']);
  expect(problems).toEqual([
    { line: 4, column: 'Latitude', cause: '"north" is not a number.', key: 'B' },
    { line: 5, cause: expect.stringContaining('more cells than the header') },
    { line: 6, column: 'name', cause: "#REF! is a spreadsheet's error.", key: 'D' },
  ]);
});

test('unknown headers are listed with the way to match them', async () => {
  const file = 'Abbr,Name\nMH,Hall\n';
  await expect(read(file)).rejects.toThrow(
    /no column for: code\. Its headers are: Abbr, Name\..*--column code=Header/,
  );
  expect((await read(file, { columns: { code: 'abbr' } })).rows).toMatchObject([{ code: 'MH' }]);
  await expect(read(file, { columns: { kode: 'Abbr' } })).rejects.toThrow('There is no field "kode"');
});

test.each([
  [
    'dates that could be either way round',
    'code,name,opened\nA,a,01/02/2027\n',
    /line 2: in "01\/02\/2027" either/,
  ],
  ['other bytes than UTF-8', Buffer.from('code,name\nA,Müller\n', 'latin1'), /not UTF-8.*CSV UTF-8/],
  ['a file cut short in a quoted value', 'code,name\nA,a\nB,"Uni', /never closed/],
  ['an empty file', '', /is empty/],
])('refuses %s', async (_, contents, message) => {
  await expect(read(contents)).rejects.toThrow(message);
});

test('cells', () => {
  expect(['14:30', '2:30 PM', '1430', '2:30p.m.', '14:30:00'].map((value) => time(value))).toEqual(
    Array(5).fill('14:30'),
  );
  expect(['12am', '12 PM', '830', '0830'].map((value) => time(value))).toEqual([
    '00:00',
    '12:00',
    '08:30',
    '08:30',
  ]);
  expect(['$12,500', '12.500,00 €', '12 500', '12500.0'].map((value) => cell.cents(value))).toEqual(
    Array(4).fill(1_250_000),
  );
  expect(['46461', '20270315', '15-MAR-27', '2027-03-15 00:00:00'].map((value) => date(value))).toEqual(
    Array(4).fill('2027-03-15'),
  );
  expect(dateAndTime('3/15/2027 5:00 PM')).toEqual({ date: '2027-03-15', time: '17:00', offset: null });
  expect(dateAndTime('2027-03-15T21:00:00.000Z')).toEqual({ date: '2027-03-15', time: '21:00', offset: 'Z' });
  for (const bad of [
    () => time('25:00'),
    () => time('13pm'),
    () => date('2027-02-30'),
    () => cell.wholeNumber('1.5'),
  ]) {
    expect(bad).toThrow(BadCell);
  }
});

test('an export keeps formulas as text', () => {
  expect(writeCsv([['=1+1', '@home', -5]])).toBe("\ufeff'=1+1,'@home,-5\r\n");
});
