import { isSearchable, searchDirectory } from '@campus/core/features/directory/contract';
import { searchText } from '@campus/core/search-text';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCampus, type TestCampus } from '../../support/campus';

const people = [
  'Anna Müller',
  "Sean O'Brien",
  'Søren Łukasz Weiß',
  'Mary Smith-Jones',
  'Nguyễn Thị Đào',
  'Иван Петров',
  '王 小明',
  'Bo Li',
  'Lisa Abbott',
  ...Array.from({ length: 60 }, (_, index) => `Pat${index} Walker`),
];

let campus: TestCampus;

beforeAll(async () => {
  campus = await startCampus();
  const rows = [
    ...people.map((name) => `${name},person`),
    'Library,department',
    'Office of Walking Tours,department',
  ];
  await campus.import('directory', 'directory.csv', ['Name,Kind', ...rows].join('\n'), { staffOnly: true });
});
afterAll(() => campus.close());

const searchNames = async (q: string) =>
  (await campus.guest(searchDirectory, { q })).items.map(({ name }) => name);

test.for([
  ['muller', 'Anna Müller'],
  ['MÜLLER', 'Anna Müller'],
  ["O'Brien", "Sean O'Brien"],
  ['O’Brien', "Sean O'Brien"],
  ['obrien', "Sean O'Brien"],
  ['o brien', "Sean O'Brien"],
  ['Müller, Anna', 'Anna Müller'],
  ['a mul', 'Anna Müller'],
  ['lukasz weiss', 'Søren Łukasz Weiß'],
  ['smith', 'Mary Smith-Jones'],
  ['dao nguyen', 'Nguyễn Thị Đào'],
  ['петров', 'Иван Петров'],
  ['小明', '王 小明'],
])('%j finds %s', async ([query, expected]) => {
  expect(await searchNames(query!)).toEqual([expected]);
});

test.for(['anna muler', 'anna mueller', 'anna mullre', 'enna muller', 'annamuller'])(
  'the typo %j finds Anna Müller',
  async (query) => {
    expect(await searchNames(query)).toEqual(['Anna Müller']);
  },
);

test('a whole-word match ranks first, then departments, then people', async () => {
  expect(await searchNames('li')).toEqual(['Bo Li', 'Library', 'Lisa Abbott']);
});

test('at most 50 results are returned', async () => {
  expect(await searchNames('walker')).toHaveLength(50);
});

test('a department is not displaced by 50 matching people', async () => {
  expect(await searchNames('walk')).toContain('Office of Walking Tours');
});

test.for(['a', ' a ', '%%', 'a'.repeat(101)])('the query %j is invalid', async (query) => {
  await expect(searchNames(query)).rejects.toMatchObject({ code: 'invalid_request' });
});

test('the database and the app normalize names alike', async () => {
  const { rows } = await campus.context.pool.query('select search_text(unnest($1::text[])) as text', [
    people,
  ]);
  expect(rows.map(({ text }) => text)).toEqual(people.map(searchText));
});

test('any searchable text gets a list of results', async () => {
  const query = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }))
    .filter(isSearchable);
  await fc.assert(
    fc.asyncProperty(query, async (text) => {
      expect(await searchNames(text)).toBeInstanceOf(Array);
    }),
  );
});
