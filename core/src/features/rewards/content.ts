import * as z from 'zod/mini';
import { id, isoDate, requiredText } from '../../api/schemas';
import { contentType } from '../../content/content-type';
import { wholeNumber } from '../athletics/content';

const seasonFields = z
  .object({ name: requiredText(80), firstDay: isoDate, lastDay: isoDate, howToCollect: requiredText(300) })
  .check(
    z.refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
      path: ['lastDay'],
      error: "The last day can't be before the first",
    }),
  );
export type SeasonFields = z.infer<typeof seasonFields>;

export const seasonContent = contentType({
  name: 'seasons',
  access: 'editor:athletics',
  fields: seasonFields,
  searchFields: ['name'],
});

const prizeFields = z.object({ name: requiredText(80), seasonId: id, points: wholeNumber(1, 100_000) });
export type PrizeFields = z.infer<typeof prizeFields>;

export const prizeContent = contentType({
  name: 'prizes',
  access: 'editor:athletics',
  fields: prizeFields,
  searchFields: ['name'],
});
