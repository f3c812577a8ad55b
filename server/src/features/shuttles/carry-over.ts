import { addDays, type IsoDate } from '@campus/core/campus-time';
import type { Db } from '../../db/database';
import type { CompactRoute } from './compact-route';
import { periodOf, type Service, spanOf } from './service-calendar';
import type { RouteSchedule } from './tables';

type Patterns = RouteSchedule['patterns'];

const truncateService = ({ weekly, added, removed }: Service, lastDate: IsoDate): Service => ({
  weekly: weekly.map((rule) => ({ ...rule, to: rule.to < lastDate ? rule.to : lastDate })),
  added: added.filter((date) => date <= lastDate),
  removed,
});

/** Drops the runs whose service index `getNewIndex` maps to -1. */
function reindexServices(patterns: Patterns, getNewIndex: (index: number) => number): Patterns {
  return patterns
    .map((pattern) => ({
      ...pattern,
      runs: pattern.runs
        .map((run) => ({ ...run, service: getNewIndex(run.service) }))
        .filter((run) => run.service >= 0),
    }))
    .filter(({ runs }) => runs.length > 0);
}

/** `route` without its dates after `to`, or undefined if none is left from `from` on. */
function truncateRoute(
  { schedule, lines }: CompactRoute,
  from: IsoDate,
  to: IsoDate,
): CompactRoute | undefined {
  const remaining = schedule.services.flatMap((original, index) => {
    const service = truncateService(original, to);
    const period = periodOf(service);
    return period && period.lastDate >= from ? { ...period, service, index } : [];
  });
  const services = remaining.map(({ service }) => service);
  const patterns = reindexServices(schedule.patterns, (oldIndex) =>
    remaining.findIndex(({ index }) => index === oldIndex),
  );
  const period = spanOf(remaining);
  return period && { ...period, lines, schedule: { ...schedule, services, patterns } };
}

/** The stored service that precedes a feed's `firstDate`, by route id. Agencies publish a feed before it starts. */
export async function loadPrecedingRoutes(
  db: Db,
  today: IsoDate,
  firstDate: IsoDate | undefined,
): Promise<Map<string, CompactRoute>> {
  if (!firstDate || firstDate < today) return new Map();
  const rows = await db.selectFrom('shuttleRoutes').selectAll().orderBy('position').execute();
  // Yesterday's trips may run past midnight.
  const routes = rows.flatMap((row) => truncateRoute(row, addDays(today, -1), addDays(firstDate, -1)) ?? []);
  return new Map(routes.map((route) => [route.schedule.id, route]));
}

/** `next` supplies the names, colour and lines. */
export function mergeRoutes(preceding: CompactRoute, next: CompactRoute): CompactRoute {
  const { stops, services, patterns } = preceding.schedule;
  const stopsById = new Map([...stops, ...next.schedule.stops].map((stop) => [stop.id, stop]));
  const schedule = {
    ...next.schedule,
    stops: [...stopsById.values()],
    services: [...services, ...next.schedule.services],
    patterns: [...patterns, ...reindexServices(next.schedule.patterns, (index) => index + services.length)],
  };
  return { ...next, firstDate: preceding.firstDate, schedule };
}
