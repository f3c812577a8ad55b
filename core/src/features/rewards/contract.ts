import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { instant, isoDate, nothing, tolerantList } from '../../api/schemas';

const prizeStanding = z.object({
  id: z.string(),
  name: z.string(),
  points: z.number(),
  collectedAt: z.nullable(instant),
});
export type PrizeStanding = z.infer<typeof prizeStanding>;

const seasonStanding = z.object({
  id: z.string(),
  name: z.string(),
  lastDay: isoDate,
  howToCollect: z.string(),
  /** What the student earned within the season's dates. Collecting a prize spends none. */
  points: z.number(),
  /** From the lowest level up. */
  prizes: tolerantList(prizeStanding),
});
export type SeasonStanding = z.infer<typeof seasonStanding>;

export const standings = z.object({ items: tolerantList(seasonStanding) });

export const getMyRewards = endpoint({
  method: 'GET',
  path: '/me/rewards',
  summary: "A student's standing in the running seasons, and in past ones with a prize still to collect",
  access: 'student',
  input: nothing,
  output: standings,
});
