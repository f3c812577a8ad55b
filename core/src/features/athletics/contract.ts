import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { audiences, id, instant, nothing, openEnum, tolerantList } from '../../api/schemas';

/** A meet has several teams, and its name in place of an opponent. */
export const sites = ['home', 'away', 'neutral', 'meet'] as const;

const maybeText = z.nullable(z.string());
const maybeNumber = z.nullable(z.number());

const game = z.object({
  id: z.string(),
  calendar: z.literal('athletics'),
  title: z.string(),
  sport: z.string(),
  category: z.string(),
  site: openEnum(sites, 'meet'),
  opponent: z.string(),
  /** Such as "Senior Day". */
  promotion: z.string(),
  /** Such as "W 67-54" or "9th of 17". */
  result: maybeText,
  startsAt: instant,
  endsAt: instant,
  /** The game has no start time yet. */
  allDay: z.boolean(),
  cancelled: z.boolean(),
  description: z.string(),
  audiences,
  url: maybeText,
  ticketsUrl: maybeText,
  watchUrl: maybeText,
  locationName: z.string(),
  buildingId: maybeText,
  // The rest are all null where the game offers no check-in.
  venueLat: maybeNumber,
  venueLng: maybeNumber,
  venueRadiusM: maybeNumber,
  checkInOpensAt: z.nullable(instant),
  checkInClosesAt: z.nullable(instant),
  pointsAwarded: maybeNumber,
});
export type Game = z.infer<typeof game>;

export const listGames = endpoint({
  method: 'GET',
  path: '/games',
  summary: 'Recent and coming games, by start time',
  access: 'public',
  input: nothing,
  output: z.object({ items: tolerantList(game) }),
});

export const listNextGames = endpoint({
  ...listGames,
  path: '/games/next',
  summary: 'The next few games, and every game whose check-in is open or opens within a day',
});

export const getGame = endpoint({
  method: 'GET',
  path: '/games/:id',
  summary: 'One game, however old',
  access: 'public',
  input: z.object({ id }),
  output: game,
});
