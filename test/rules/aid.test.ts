import { campusFormat } from '@campus/core/campus-format';
import type { AidFigures } from '@campus/core/features/aid/contract';
import { findEstimate, formatIncomeBand, getChoices } from '@campus/core/features/aid/estimate';
import { zoneNamed } from '@campus/server/zones';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const row: AidFigures = {
  residency: 'In-state',
  housing: 'On campus',
  incomeFromCents: 0,
  incomeToCents: null,
  tuitionCents: 1000,
  housingCents: 200,
  booksCents: 30,
  otherCents: 4,
  grantCents: 500,
};

test("the net price is the row's costs less its grant", () => {
  expect(findEstimate([row], row)).toMatchObject({ costCents: 1234, grantCents: 500, netCents: 734 });
});

test('there is no estimate while an answer is missing', () => {
  expect(findEstimate([row], { residency: 'In-state', housing: 'On campus' })).toBeUndefined();
});

test('the net price is never negative', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (tuitionCents, grantCents) => {
      expect(findEstimate([{ ...row, tuitionCents, grantCents }], row)?.netCents).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('every offered combination has an estimate, even in a table with gaps', () => {
  const rows = fc
    .record({
      residency: fc.constantFrom('A', 'B'),
      housing: fc.constantFrom('X', 'Y', 'Z'),
      incomeFromCents: fc.nat(3),
    })
    .map((answers) => ({ ...row, ...answers }));
  fc.assert(
    fc.property(fc.array(rows, { minLength: 1 }), (table) => {
      for (const residency of getChoices(table, {}).residencies)
        for (const housing of getChoices(table, { residency }).housings)
          for (const { incomeFromCents } of getChoices(table, { residency, housing }).incomeBands)
            expect(findEstimate(table, { residency, housing, incomeFromCents })).toBeDefined();
    }),
  );
});

test.each([
  [0, 3_000_000, 'Up to $30,000'],
  [3_000_100, 4_800_000, '$30,001 – $48,000'],
  [11_000_100, null, '$110,001 or more'],
  [0, null, 'Any income'],
])('the band from %j to %j cents reads %j', (incomeFromCents, incomeToCents, expected) => {
  const format = campusFormat(zoneNamed('UTC', 0), 'en-US', 'USD');
  expect(formatIncomeBand({ incomeFromCents, incomeToCents }, format)).toBe(expected);
});
