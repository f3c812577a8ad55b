import { dateAt, type Instant, instantOf, type IsoDate, MINUTE, type Zone } from '../../campus-time';
import type { Call, Run, ScheduledRoute, ServiceDay } from './contract';

export interface Departure {
  routeId: string;
  stopId: string;
  departsAt: Instant;
  serviceDate: IsoDate;
  approximate: boolean;
  headsign: string;
  pickup: Call['pickup'];
  headwaySeconds: number | undefined;
}

export const canBoard = ({ pickup }: Call): boolean => pickup !== 'none';

export const isApproximate = (call: Call, { headwaySeconds }: Pick<Run, 'headwaySeconds'>): boolean =>
  call.approximate === true || headwaySeconds !== undefined;

/** Riders see no seconds, so a bus is listed, and matched, by its minute. */
export const minuteOf = (instant: Instant): number => Math.floor(instant / MINUTE);

export const byTime = (a: Departure, b: Departure): number => a.departsAt - b.departsAt;

/** Every departure of a route from one stop on the timetable's days, in order. */
export function departuresFrom(
  days: readonly ServiceDay[],
  route: ScheduledRoute,
  stopId: string,
): Departure[] {
  return route.patterns
    .flatMap(({ calls, runs, headsign }) =>
      calls.flatMap((call, position) => {
        if (call.stopId !== stopId || !canBoard(call)) return [];
        return runs.flatMap((run) =>
          run.days
            .flatMap((index) => days[index] ?? [])
            .flatMap(({ date, origin }) =>
              run.starts.map((start) => ({
                routeId: route.id,
                stopId,
                departsAt: origin + (start + (run.offsets[position] ?? 0)) * 1000,
                serviceDate: date,
                approximate: isApproximate(call, run),
                headsign,
                pickup: call.pickup,
                headwaySeconds: run.headwaySeconds,
              })),
            ),
        );
      }),
    )
    .sort(byTime);
}

/** Today's service, to its end after midnight, and those of yesterday's trips that ran into today. */
export function departuresToday(
  days: readonly ServiceDay[],
  route: ScheduledRoute,
  stopId: string,
  zone: Zone,
  now: Instant,
): Departure[] {
  const today = dateAt(zone, now);
  const midnight = instantOf(zone, today);
  // The days are in order, so leaving out the later ones keeps the indexes of the rest.
  const begun = days.filter(({ date }) => date <= today);
  return departuresFrom(begun, route, stopId).filter(
    ({ departsAt }, index, all) =>
      departsAt >= midnight && minuteOf(departsAt) !== minuteOf(all[index - 1]?.departsAt ?? 0),
  );
}

export const stillToCome = (departures: readonly Departure[], now: Instant): Departure[] =>
  departures.filter(({ departsAt }) => minuteOf(departsAt) >= minuteOf(now));
