import { clockTimeOf } from '@campus/core/campus-time';
import { formatWeeklyHours } from '@campus/core/features/buildings/format-hours';
import { parseHours } from '@campus/core/features/buildings/parse-hours';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['Mon-Fri 8am-10pm; Sat 10:00-14:00', 'Mon-Fri 08:00-22:00; Sat 10:00-14:00'],
  ['Monday – Thursday: 7:30 a.m. to midnight', 'Mon-Thu 07:30-00:00'],
  [
    'Mo-Fr 08:00-12:00,13:00-17:00; We off',
    'Mon-Tue 08:00-12:00, 13:00-17:00; Thu-Fri 08:00-12:00, 13:00-17:00',
  ],
  ['Mon, Wed 9-5pm, Fri 1-5pm', 'Mon 09:00-17:00; Wed 09:00-17:00; Fri 13:00-17:00'],
  ['Sat-Mon noon-6pm', 'Mon 12:00-18:00; Sat-Sun 12:00-18:00'],
  ['WEEKDAYS 08:00-24:00\nWeekends closed', 'Mon-Fri 08:00-00:00'],
  ['Open 24 hours', 'Mon-Sun 00:00-00:00'],
])('%j parses as %j', (text, expected) => {
  expect(formatWeeklyHours(parseHours(text) ?? [])).toBe(expected);
});

test.each([
  'Mon-Fri 9-5',
  'Mon-Fri 8:30-4:30',
  'Mon-Fri 8-10',
  'Mon 25:00-26:00',
  'By appointment',
  'Mon-Fri 9am-5pm; summer hours vary',
  '',
])('the ambiguous or invalid text %j is not parsed', (text) => {
  expect(parseHours(text)).toBeUndefined();
});

test('formatted hours parse back to the same periods', () => {
  const time = fc.nat(1439).map(clockTimeOf);
  const period = fc.record({ weekday: fc.integer({ min: 1, max: 7 }), opens: time, closes: time });
  fc.assert(
    fc.property(fc.array(period, { minLength: 1, maxLength: 35, size: 'max' }), (periods) => {
      const expected = periods.toSorted((a, b) => a.weekday - b.weekday);
      expect(parseHours(formatWeeklyHours(periods))).toEqual(expected);
    }),
  );
});

test('arbitrary text never throws', () => {
  const token = fc.oneof(fc.constantFrom('Mon', '-', ' ', '9', '24', ':30', 'pm', ';', ','), fc.string());
  fc.assert(
    fc.property(fc.array(token), (tokens) => {
      expect(() => parseHours(tokens.join(''))).not.toThrow();
    }),
  );
});
