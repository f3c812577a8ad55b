import { fieldLabel, formatField } from '@campus/core/content/field-text';
import { rankCandidates } from '@campus/core/features/data-health/rank-candidates';
import { newsContent } from '@campus/core/features/news/content';
import { assignHeader, getInitialMapping } from '@campus/core/features/uploads/column-mapping';
import { describe, expect, test } from 'vitest';

const zone = { name: 'EST', periods: [{ from: 0, offsetMinutes: -300, label: 'EST' }] };

describe('formatField', () => {
  test.each([
    ['startsAt', '2027-03-09T01:30:00.000Z', '2027-03-08 20:30'],
    ['tuitionCents', 1_240_050, 12_400.5],
    ['lng', -76.48, -76.48],
    ['aliases', ['Union', 'The Hub'], 'Union; The Hub'],
    ['allDay', false, 'No'],
    ['room', null, ''],
  ])('formats %s', (name, value, expected) => {
    expect(formatField({}, name, value, zone)).toBe(expected);
  });

  test("prefers the content type's formatter", () => {
    const formatters = { aliases: (aliases: string[]) => aliases.join(' or ') };
    expect(formatField({ formatters }, 'aliases', ['A', 'B'], zone)).toBe('A or B');
  });
});

test('fieldLabel replaces technical abbreviations', () => {
  expect(['photoAlt', 'lat', 'seasonId', 'grantCents'].map(fieldLabel)).toEqual([
    'Photo description',
    'Latitude',
    'Season',
    'Grant amount',
  ]);
});

test.each([
  { imageUrl: '/media/abc', isValid: false },
  { imageUrl: 'https://example.edu/comet.jpg', isValid: true },
])('an article with $imageUrl and no alt text has validity $isValid', ({ imageUrl, isValid }) => {
  const fields = { title: 'Comet', publishedAt: '2027-03-08T14:00:00Z', imageUrl };
  expect(newsContent.fields.safeParse(fields).success).toBe(isValid);
});

describe('column mapping', () => {
  const table = {
    headers: [
      { name: 'Name', sample: '' },
      { name: 'Mobile', sample: '' },
    ],
    detectedMapping: { name: 'Name', phone: 'Mobile' },
  };

  test('assigning a header unmaps its previous field', () => {
    expect(assignHeader(table.detectedMapping, 'phone', 'Name')).toEqual({ name: '', phone: 'Name' });
  });

  test('a column that the editor skipped stays skipped', () => {
    const previous = { detectedMapping: table.detectedMapping, appliedMapping: { name: 'Name', phone: '' } };
    expect(getInitialMapping(table, previous)).toEqual({ name: 'Name', phone: '' });
  });

  test('a remembered header that the new file lacks is ignored', () => {
    const previous = { detectedMapping: { name: '' }, appliedMapping: { name: 'Nom' } };
    expect(getInitialMapping(table, previous)).toEqual(table.detectedMapping);
  });
});

describe('rankCandidates', () => {
  const buildings = ['Baker Hall', 'Olin Hall', 'Science Center'].map((name) => ({
    id: name,
    name,
    aliases: [],
  }));
  const getLikelyNames = (text: string) =>
    rankCandidates(text, buildings)
      .filter(({ likely }) => likely)
      .map(({ name }) => name);

  test('suggests the building that a text misspells', () => {
    expect(getLikelyNames('Sience Centre')).toEqual(['Science Center']);
  });

  test('suggests nothing for a text that fits several buildings', () => {
    expect(getLikelyNames('Hall')).toEqual([]);
  });
});
