import { dateAt, type Instant, MINUTE, type Zone } from '../../campus-time';
import type { Call, Run, ScheduledRoute, ServiceDay, ShuttleRoute, Timetable } from './contract';

export interface Departure {
  route: ShuttleRoute;
  stopId: string;
  /** Truncated to the minute. */
  departsAt: Instant;
  approximate: boolean;
  direction: number;
  headsign: string;
  pickup: Call['pickup'];
  headwaySeconds: number | undefined;
}

/** Pass a subset of `routes` to restrict a query to those routes. */
export type RouteSchedules = Pick<Timetable, 'days' | 'routes'>;

export const canBoard = ({ pickup }: Call): boolean => pickup !== 'none';

export const isApproximate = (call: Call, { headwaySeconds }: Pick<Run, 'headwaySeconds'>): boolean =>
  call.approximate === true || headwaySeconds !== undefined;

/** Seconds are never displayed, so departures are compared at minute precision. */
export const truncateToMinute = (instant: Instant): Instant => Math.floor(instant / MINUTE) * MINUTE;

/** Unique within one stop's departures. */
export const getDepartureKey = ({ route, direction, headsign, departsAt }: Departure): string =>
  `${departsAt} ${direction} ${route.id} ${headsign}`;

function listCallTimes(days: readonly ServiceDay[], run: Run, callIndex: number): Instant[] {
  const offset = run.offsets[callIndex] ?? 0;
  return run.days
    .flatMap((dayIndex) => days[dayIndex] ?? [])
    .flatMap(({ origin }) => run.starts.map((start) => truncateToMinute(origin + (start + offset) * 1000)));
}

function listRouteDepartures(
  days: readonly ServiceDay[],
  route: ScheduledRoute,
  stopId: string,
  earliest: Instant,
): Departure[] {
  return route.patterns.flatMap(({ calls, runs, direction, headsign }) =>
    calls.flatMap((call, callIndex) => {
      if (call.stopId !== stopId || !canBoard(call)) return [];
      return runs.flatMap((run) =>
        listCallTimes(days, run, callIndex)
          .filter((departsAt) => departsAt >= earliest)
          .map((departsAt) => ({
            route,
            stopId,
            departsAt,
            approximate: isApproximate(call, run),
            direction,
            headsign,
            pickup: call.pickup,
            headwaySeconds: run.headwaySeconds,
          })),
      );
    }),
  );
}

/** The departures from `stopId` on all of `days`, from the minute of `from` on, in time order. */
export function listDepartures({ days, routes }: RouteSchedules, stopId: string, from: Instant): Departure[] {
  const departures = routes.flatMap((route) =>
    listRouteDepartures(days, route, stopId, truncateToMinute(from)),
  );
  const distinct = new Map(departures.map((departure) => [getDepartureKey(departure), departure]));
  return [...distinct.values()].sort((a, b) => a.departsAt - b.departsAt);
}

/** The rest of today's service, including its trips after midnight and yesterday's trips that run into today. */
export function listRemainingDepartures(
  { days, routes }: RouteSchedules,
  stopId: string,
  zone: Zone,
  now: Instant,
): Departure[] {
  const today = dateAt(zone, now);
  // `days` is sorted, so dropping the later dates preserves the indexes that runs refer to.
  return listDepartures({ days: days.filter(({ date }) => date <= today), routes }, stopId, now);
}

export const listRoutesAtStop = (routes: readonly ScheduledRoute[], stopId: string): ScheduledRoute[] =>
  routes.filter(({ patterns }) => patterns.some(({ calls }) => calls.some((call) => call.stopId === stopId)));

/** Whether `days` ends before today, as in a cache that has been offline for over a week. */
export function isOutdated({ days }: RouteSchedules, zone: Zone, now: Instant): boolean {
  const lastDay = days.at(-1);
  return lastDay !== undefined && lastDay.date < dateAt(zone, now);
}
