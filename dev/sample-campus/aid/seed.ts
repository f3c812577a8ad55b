import { dateAt } from '@campus/core/campus-time';
import { aidYearContent } from '@campus/core/features/aid/content';
import type { Context } from '@campus/server/context';
import { writeCsv } from '@campus/server/imports/table/write-csv';
import { addRecord } from '../../add-record';
import { importSample } from '../import-sample';

const HEADER =
  'Aid year,Residency,Housing,Income from,Income to,Tuition and fees,Housing and food,Books and supplies,Other costs,Grant aid';
const BOOKS_COST = 1100;

const residencies = [
  { name: 'In-state', tuition: 12_400, grantFactor: 1 },
  { name: 'Out-of-state', tuition: 31_800, grantFactor: 1.5 },
];
const housings = [
  { name: 'On campus', cost: 15_200, otherCost: 2600, grantFactor: 1 },
  { name: 'Off campus', cost: 13_900, otherCost: 3400, grantFactor: 0.95 },
  { name: 'With family', cost: 4800, otherCost: 3700, grantFactor: 0.7 },
];
const incomeBands = [
  { from: 0, to: 30_000, grant: 24_000 },
  { from: 30_001, to: 48_000, grant: 21_200 },
  { from: 48_001, to: 75_000, grant: 15_600 },
  { from: 75_001, to: 110_000, grant: 8800 },
  { from: 110_001, to: '', grant: 3200 },
];

export async function seedAid(context: Context): Promise<void> {
  const firstYear = Number(dateAt(context.campus.zone, context.clock.now()).slice(0, 4));
  const year = `${firstYear}–${String(firstYear + 1).slice(2)}`;
  const rows = residencies.flatMap((residency) =>
    housings.flatMap((housing) =>
      incomeBands.map(({ from, to, grant }) => {
        const costs = [residency.tuition, housing.cost, BOOKS_COST, housing.otherCost];
        const grantAid = Math.round(grant * residency.grantFactor * housing.grantFactor);
        return [year, residency.name, housing.name, from, to, ...costs, grantAid];
      }),
    ),
  );
  await importSample(context, 'aid', 'aid.csv', writeCsv([HEADER.split(','), ...rows]));
  await addRecord(context, aidYearContent, String(firstYear), {
    year,
    disclaimer:
      'This is an estimate for a first-year, full-time undergraduate, based on the median grant that similar households received. It is not an offer of aid. To apply, file the FAFSA.',
    url: 'https://aid.wrenfield.example',
  });
}
