import { dateAt, type Instant, type Zone } from '../../campus-time';
import type { Pattern, Run, ScheduledRoute, ServiceDay } from './contract';
import { canBoard, truncateToMinute } from './departures';

export interface RouteDirection {
  /** The GTFS `direction_id`. */
  id: number;
  /** The headsign of the pattern with the most trips. May be empty. */
  headsign: string;
  /** In travel order, each stop once. */
  stops: { id: string; dropOffOnly: boolean }[];
}

const countTrips = ({ runs }: Pattern): number => runs.reduce((sum, { starts }) => sum + starts.length, 0);

const getEndSeconds = ({ starts, offsets }: Run): number =>
  starts.reduce((latest, start) => Math.max(latest, start), 0) + (offsets.at(-1) ?? 0);

function runsToday({ runs }: Pattern, days: readonly ServiceDay[], zone: Zone, now: Instant): boolean {
  const today = dateAt(zone, now);
  return runs.some((run) =>
    run.days
      .flatMap((dayIndex) => days[dayIndex] ?? [])
      .some(
        ({ date, origin }) => date === today || (date < today && origin + getEndSeconds(run) * 1000 >= now),
      ),
  );
}

/** Whether every trip of `route` on today's and earlier service days ended before the minute of `now`. */
export function hasServiceEnded(
  days: readonly ServiceDay[],
  route: ScheduledRoute,
  zone: Zone,
  now: Instant,
): boolean {
  const today = dateAt(zone, now);
  const hasRunEnded = (run: Run): boolean =>
    run.days
      .flatMap((dayIndex) => days[dayIndex] ?? [])
      .every(
        ({ date, origin }) => date > today || origin + getEndSeconds(run) * 1000 < truncateToMinute(now),
      );
  return route.patterns.every(({ runs }) => runs.every(hasRunEnded));
}

/** Starts from the longest pattern, and inserts each stop of the others after its predecessor. */
function mergeStopIds(patterns: readonly Pattern[]): string[] {
  const stopIds: string[] = [];
  for (const { calls } of [...patterns].sort((a, b) => b.calls.length - a.calls.length)) {
    let insertionIndex = 0;
    for (const stopId of new Set(calls.map((call) => call.stopId))) {
      if (!stopIds.includes(stopId)) stopIds.splice(insertionIndex, 0, stopId);
      insertionIndex = stopIds.indexOf(stopId) + 1;
    }
  }
  return stopIds;
}

function buildDirection(id: number, patterns: Pattern[]): RouteDirection {
  const boardingStopIds = new Set(
    patterns.flatMap(({ calls }) => calls.filter(canBoard).map(({ stopId }) => stopId)),
  );
  const [mainPattern] = [...patterns].sort((a, b) => countTrips(b) - countTrips(a));
  return {
    id,
    headsign: mainPattern?.headsign ?? '',
    stops: mergeStopIds(patterns).map((stopId) => ({
      id: stopId,
      dropOffOnly: !boardingStopIds.has(stopId),
    })),
  };
}

/** The directions and stops that `route` serves today, or on any of `days` if it has no service today. */
export function listDirections(
  days: readonly ServiceDay[],
  route: ScheduledRoute,
  zone: Zone,
  now: Instant,
): RouteDirection[] {
  const patternsToday = route.patterns.filter((pattern) => runsToday(pattern, days, zone, now));
  const patterns = patternsToday.length > 0 ? patternsToday : route.patterns;
  return [...new Set(patterns.map(({ direction }) => direction))]
    .sort((a, b) => a - b)
    .map((id) =>
      buildDirection(
        id,
        patterns.filter(({ direction }) => direction === id),
      ),
    );
}
