import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { nothing, requiredText, tolerantList, webUrl } from '../../api/schemas';

const amount = z
  .int('Enter an amount')
  .check(z.gte(0, "It can't be below zero"), z.lte(1e13, 'That is too much'));

/** One row of the aid office's table: a year's costs and typical grant for one kind of household. */
export const aidFigures = z.object({
  residency: requiredText(80),
  housing: requiredText(80),
  incomeFromCents: amount,
  /** Null for the top band. */
  incomeToCents: z._default(z.nullable(amount), null),
  tuitionCents: amount,
  housingCents: amount,
  booksCents: amount,
  otherCents: amount,
  grantCents: amount,
});
export type AidFigures = z.infer<typeof aidFigures>;

export const aidYear = z.object({
  year: requiredText(20),
  disclaimer: requiredText(3000),
  /** The aid office's own page. */
  url: z._default(z.nullable(webUrl), null),
});
export type AidYear = z.infer<typeof aidYear>;

const aidTable = z.extend(aidYear, { figures: tolerantList(aidFigures) });
export type AidTable = z.infer<typeof aidTable>;

export const getAidTable = endpoint({
  method: 'GET',
  path: '/aid',
  summary: "The aid office's whole table for the latest year, so that an estimate is made on the device",
  access: 'public',
  flag: 'aidEstimator',
  input: nothing,
  output: z.object({ table: z.nullable(aidTable) }),
});
