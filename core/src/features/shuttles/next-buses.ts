import type { Instant, Zone } from '../../campus-time';
import type { ScheduledRoute, ShuttleStop, Timetable } from './contract';
import {
  canBoard,
  type Departure,
  listDepartures,
  listRemainingDepartures,
  type RouteSchedules,
} from './departures';
import { hasServiceEnded, listDirections, type RouteDirection } from './directions';

export interface StopDepartures {
  stop: ShuttleStop;
  departures: Departure[];
}

export interface RouteStatus {
  route: ScheduledRoute;
  /** Undefined after the route's last departure of the day. */
  next: Departure | undefined;
}

export const findStop = ({ stops }: Timetable, stopId: string): ShuttleStop | undefined =>
  stops.find(({ id }) => id === stopId);

const compareDepartures = (a: Departure | undefined, b: Departure | undefined): number =>
  (a?.departsAt ?? Number.MAX_SAFE_INTEGER) - (b?.departsAt ?? Number.MAX_SAFE_INTEGER);

/** The stops in `stopIds` with today's remaining departures, soonest first. Unknown ids are skipped. */
export function listFavoriteStops(
  timetable: Timetable,
  stopIds: readonly string[],
  zone: Zone,
  now: Instant,
): StopDepartures[] {
  return stopIds
    .flatMap((stopId) => findStop(timetable, stopId) ?? [])
    .map((stop) => ({ stop, departures: listRemainingDepartures(timetable, stop.id, zone, now) }))
    .sort((a, b) => compareDepartures(a.departures[0], b.departures[0]));
}

/** The stops of one direction of `route`, in travel order, with today's remaining departures. */
export function listRouteStops(
  timetable: Timetable,
  route: ScheduledRoute,
  direction: RouteDirection,
  zone: Zone,
  now: Instant,
): (StopDepartures & { dropOffOnly: boolean })[] {
  const patterns = route.patterns.filter((pattern) => pattern.direction === direction.id);
  const schedules = { days: timetable.days, routes: [{ ...route, patterns }] };
  return direction.stops.flatMap(({ id, dropOffOnly }) => {
    const stop = findStop(timetable, id);
    return stop ? { stop, dropOffOnly, departures: listRemainingDepartures(schedules, id, zone, now) } : [];
  });
}

/** The next departure from the first stop of `route` that still has one today. */
function findNextDeparture(
  { days }: Timetable,
  route: ScheduledRoute,
  zone: Zone,
  now: Instant,
): Departure | undefined {
  // Otherwise the loop would compute the departures of every stop, and find none.
  if (hasServiceEnded(days, route, zone, now)) return undefined;
  for (const { id } of listDirections(days, route, zone, now).flatMap(({ stops }) => stops)) {
    const [next] = listRemainingDepartures({ days, routes: [route] }, id, zone, now);
    if (next) return next;
  }
  return undefined;
}

/** In the feed's order, with routes that have no departure left today at the end. */
export function listRouteStatuses(timetable: Timetable, zone: Zone, now: Instant): RouteStatus[] {
  const statuses = timetable.routes.map((route) => ({
    route,
    next: findNextDeparture(timetable, route, zone, now),
  }));
  return [...statuses.filter(({ next }) => next), ...statuses.filter(({ next }) => !next)];
}

/** Each route's next departure today, soonest first. */
export const listNextDepartures = (timetable: Timetable, zone: Zone, now: Instant): Departure[] =>
  listRouteStatuses(timetable, zone, now)
    .flatMap(({ next }) => next ?? [])
    .sort(compareDepartures);

/** The start of the next trip on any of `routes`, on any day of the timetable. */
export function findNextTripStart({ days, routes }: RouteSchedules, now: Instant): Departure | undefined {
  const tripStarts = routes.flatMap((route) => {
    const firstStopIds = new Set(route.patterns.flatMap(({ calls }) => calls.find(canBoard)?.stopId ?? []));
    return [...firstStopIds].flatMap(
      (stopId) => listDepartures({ days, routes: [route] }, stopId, now)[0] ?? [],
    );
  });
  return tripStarts.sort(compareDepartures)[0];
}
