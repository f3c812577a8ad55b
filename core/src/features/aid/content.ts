import * as z from 'zod/mini';
import { contentType } from '../../content/content-type';
import { aidFigures, aidYear } from './contract';

/** "2027–28", "2027-2028" and "2027/28" are one aid year. */
export const firstYearOf = (year: string): string => /\d{4}/.exec(year)?.[0] ?? '';

const year = aidYear.shape.year.check(z.regex(/\d{4}/, 'Enter a year such as 2027–28'));

const storedFigures = z.object({ aidYear: year, ...aidFigures.shape }).check(
  z.refine(
    ({ incomeFromCents, incomeToCents }) => incomeToCents === null || incomeToCents >= incomeFromCents,
    {
      path: ['incomeToCents'],
      error: "The band can't end below its start",
    },
  ),
);
export type StoredAidFigures = z.infer<typeof storedFigures>;

export const aidFiguresContent = contentType({
  name: 'aidFigures',
  access: 'editor:aid',
  fields: storedFigures,
  searchFields: ['residency', 'housing', 'aidYear'],
});

export const aidYearContent = contentType({
  name: 'aidYears',
  access: 'editor:aid',
  fields: z.extend(aidYear, { year }),
  searchFields: ['year'],
});
