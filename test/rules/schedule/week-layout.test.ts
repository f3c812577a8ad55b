import { clockTimeOf } from '@campus/core/campus-time';
import { assignColumns, getHourRange } from '@campus/core/features/schedule/week-layout';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const buildHours = (startTime: string, endTime: string) => ({ startTime, endTime });

const arbitraryDay = fc
  .array(
    fc.record({ start: fc.integer({ min: 0, max: 1200 }), duration: fc.integer({ min: 1, max: 239 }) }),
    { minLength: 2, maxLength: 12 },
  )
  .map((sessions) =>
    sessions
      .sort((a, b) => a.start - b.start)
      .map(({ start, duration }) => buildHours(clockTimeOf(start), clockTimeOf(start + duration))),
  );

test('classes at 9-11, 10-12 and 11-13 take two columns', () => {
  const blocks = assignColumns([
    buildHours('09:00', '11:00'),
    buildHours('10:00', '12:00'),
    buildHours('11:00', '13:00'),
  ]);
  expect(blocks).toMatchObject([
    { column: 0, columns: 2 },
    { column: 1, columns: 2 },
    { column: 0, columns: 2 },
  ]);
});

test('a class after an overlap has the full width', () => {
  const blocks = assignColumns([
    buildHours('09:00', '11:00'),
    buildHours('10:00', '12:00'),
    buildHours('12:00', '13:00'),
  ]);
  expect(blocks[2]).toMatchObject({ column: 0, columns: 1 });
});

test('overlapping classes get different columns of equal width', () => {
  fc.assert(
    fc.property(arbitraryDay, (sessions) => {
      const blocks = assignColumns(sessions);
      for (const [index, block] of blocks.entries()) {
        const overlapping = blocks
          .slice(0, index)
          .filter(({ session }) => session.endTime > block.session.startTime);
        for (const other of overlapping) {
          expect(other.column).not.toBe(block.column);
          expect(other.columns).toBe(block.columns);
        }
      }
    }),
  );
});

test('the hour range holds classes at 07:00 and at 19:30-22:00', () => {
  expect(getHourRange([buildHours('07:00', '07:50'), buildHours('19:30', '22:00')])).toEqual({
    firstHour: 7,
    lastHour: 22,
  });
});

test('an empty week spans 9 to 17', () => {
  expect(getHourRange([])).toEqual({ firstHour: 9, lastHour: 17 });
});
