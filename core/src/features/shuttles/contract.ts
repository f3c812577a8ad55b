import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { nothing, openEnum, tolerantList } from '../../api/schemas';

export const shuttleRoute = z.object({
  id: z.string(),
  /** One of the two names may be empty. */
  shortName: z.string(),
  longName: z.string(),
  color: z.string(),
});
export type ShuttleRoute = z.infer<typeof shuttleRoute>;

const shuttleStop = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Shared by the bays of one station. */
  stationId: z.optional(z.string()),
});
export type ShuttleStop = z.infer<typeof shuttleStop>;

const call = z.object({
  stopId: z.string(),
  /** Absent where one simply boards. */
  pickup: z.optional(openEnum(['none', 'phone-ahead', 'ask-driver'], 'none')),
  approximate: z.optional(z.boolean()),
});
export type Call = z.infer<typeof call>;

/** Trips that differ only in when they start. */
const run = z.object({
  /** Indexes into the timetable's days. */
  days: z.array(z.number()),
  /** Seconds from the start of the service day to the start of each trip. */
  starts: z.array(z.number()),
  /** Seconds from a trip's start to each of its calls. */
  offsets: z.array(z.number()),
  /** Set where buses keep this far apart instead of keeping to times. */
  headwaySeconds: z.optional(z.number()),
});
export type Run = z.infer<typeof run>;

/** A sequence of stops, written once for all the trips that follow it. */
const pattern = z.object({
  direction: z.number(),
  headsign: z.string(),
  calls: z.array(call),
  runs: z.array(run),
});
export type Pattern = z.infer<typeof pattern>;

const scheduledRoute = z.extend(shuttleRoute, { patterns: tolerantList(pattern) });
export type ScheduledRoute = z.infer<typeof scheduledRoute>;

/** Its times count from `origin`, which is an hour off midnight when the clocks change. */
const serviceDay = z.object({ date: z.string(), origin: z.number() });
export type ServiceDay = z.infer<typeof serviceDay>;

const timetable = z.object({
  days: z.array(serviceDay),
  routes: tolerantList(scheduledRoute),
  stops: tolerantList(shuttleStop),
});
export type Timetable = z.infer<typeof timetable>;

export const getTimetable = endpoint({
  method: 'GET',
  path: '/shuttles',
  summary: 'Shuttle routes, stops and times, from yesterday to a week ahead',
  access: 'public',
  input: nothing,
  output: timetable,
});

/** Longitude and latitude, as in GeoJSON. */
const line = z.array(z.tuple([z.number(), z.number()]));
export type Line = z.infer<typeof line>;

export const getRouteLines = endpoint({
  method: 'GET',
  path: '/shuttles/lines',
  summary: 'The ways that shuttle routes take, for the map',
  access: 'public',
  input: nothing,
  output: z.object({ items: tolerantList(z.object({ routeId: z.string(), lines: z.array(line) })) }),
});
