import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { instant, isoDate, nothing } from '../../api/schemas';
import { shuttleRoute } from './contract';

const period = { firstDate: isoDate, lastDate: isoDate };

const timetableSummary = z.object({
  ...period,
  status: z.enum(['upcoming', 'current', 'expiring', 'expired']),
  fileName: z.string(),
  importedAt: instant,
  importedBy: z.string(),
  zone: z.string(),
  routes: z.array(z.extend(shuttleRoute, { ...period, stops: z.number(), tripsToday: z.number() })),
});
export type TimetableSummary = z.infer<typeof timetableSummary>;

export const getTimetableSummary = endpoint({
  method: 'GET',
  path: '/shuttles/summary',
  summary: 'The timetable in force: where it came from and how long it lasts',
  access: 'editor:shuttles',
  input: nothing,
  output: z.object({ timetable: z.nullable(timetableSummary) }),
});
