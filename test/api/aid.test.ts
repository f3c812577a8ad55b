import { aidYearContent } from '@campus/core/features/aid/content';
import { getAidTable } from '@campus/core/features/aid/contract';
import { aidFindings } from '@campus/server/features/aid/read-aid';
import { expect } from 'vitest';
import { seedAid } from '../../dev/sample-campus/aid/seed';
import { test } from '../support/api-test';
import type { TestCampus } from '../support/campus';

const HEADER = 'Award year,Residency,Housing,Income from,Income to,Tuition,Room and board,Median grant';
const NEXT_YEAR_ROW = '2028-2029,In-state,On campus,$0,,"$13,000","$15,500.50","$9,000"';

const importRows = (campus: TestCampus, ...rows: string[]) =>
  campus.import('aid', 'aid.csv', [HEADER, ...rows].join('\n'), { source: 'sample campus' });

async function loadNextYear(campus: TestCampus) {
  await seedAid(campus.context);
  await campus.setFlag('aidEstimator', true);
  await importRows(campus, NEXT_YEAR_ROW);
}

test('the table is not served while aidEstimator is off', async ({ campus }) => {
  await seedAid(campus.context);
  await expect(campus.guest(getAidTable, {})).rejects.toMatchObject({ code: 'not_found' });
});

test("importing next year's figures leaves this year's in service", async ({ campus }) => {
  await loadNextYear(campus);
  const { table } = await campus.guest(getAidTable, {});
  expect([table?.year, table?.figures.length]).toEqual(['2027–28', 30]);
});

test('figures without a published aid year are a finding', async ({ campus }) => {
  await loadNextYear(campus);
  expect(await aidFindings(campus.context)).toMatchObject([{ title: 'The figures for 2028 are not shown' }]);
});

test('publishing an aid year switches to its figures', async ({ campus }) => {
  await loadNextYear(campus);
  await campus.publish(aidYearContent, { year: '2028–29', disclaimer: 'Not an offer.', url: null });
  expect((await campus.guest(getAidTable, {})).table).toMatchObject({
    year: '2028–29',
    figures: [{ tuitionCents: 1_300_000, housingCents: 1_550_050, incomeToCents: null }],
  });
});

test('an inverted income band is reported by line', async ({ campus }) => {
  const { problems } = await importRows(
    campus,
    NEXT_YEAR_ROW,
    '2028-29,In-state,Off campus,50000,30000,1,1,1',
  );
  expect(problems).toMatchObject([{ line: 3, cause: "The band can't end below its start" }]);
});
