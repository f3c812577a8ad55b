import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { nothing, tolerantList } from '../../api/schemas';

export const buildingKinds = [
  'dining',
  'library',
  'study',
  'parking',
  'health',
  'athletics',
  'housing',
] as const;
export type BuildingKind = (typeof buildingKinds)[number];

/** One opening. If it closes no later than it opens, it runs past midnight. */
const openingPeriod = z.object({ weekday: z.number(), opens: z.string(), closes: z.string() });
export type OpeningPeriod = z.infer<typeof openingPeriod>;

/** Days on which a building doesn't open. Both dates are inclusive. */
const closure = z.object({ from: z.string(), to: z.string(), reason: z.string() });
export type Closure = z.infer<typeof closure>;

const building = z.object({
  id: z.string(),
  /** Empty where the building has none. */
  code: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Nicknames, and what other systems call it. */
  aliases: z.array(z.string()),
  kinds: tolerantList(z.enum(buildingKinds)),
  address: z.string(),
  /** Free text, shown beside or instead of the weekly hours. */
  hours: z.string(),
  weeklyHours: z.array(openingPeriod),
  closures: z.array(closure),
  departments: z.array(z.string()),
  accessibility: z.string(),
  photoUrl: z.nullish(z.string()),
  photoAlt: z.nullish(z.string()),
});
export type Building = z.infer<typeof building>;

export const listBuildings = endpoint({
  method: 'GET',
  path: '/buildings',
  summary: "The campus's buildings, by name",
  access: 'public',
  input: nothing,
  output: z.object({ items: tolerantList(building) }),
});
