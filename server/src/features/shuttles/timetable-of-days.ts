import type { IsoDate } from '@campus/core/campus-time';
import type { ScheduledRoute, Timetable } from '@campus/core/features/shuttles/contract';
import { runsOn, serviceDay } from './service-calendar';
import type { RouteSchedule } from './tables';

function routeOfDays(schedule: RouteSchedule, dates: readonly IsoDate[]): ScheduledRoute {
  const { id, shortName, longName, color } = schedule;
  const daysOfService = schedule.services.map((service) =>
    dates.flatMap((date, index) => (runsOn(service, date) ? index : [])),
  );
  const patterns = schedule.patterns
    .map((pattern) => ({
      ...pattern,
      runs: pattern.runs
        .map(({ service, ...run }) => ({ days: daysOfService[service] ?? [], ...run }))
        .filter(({ days }) => days.length > 0),
    }))
    .filter(({ runs }) => runs.length > 0);
  return { id, shortName, longName, color, patterns };
}

/** The part of the stored routes that runs on these dates, as a device holds it. */
export function timetableOfDays(schedules: readonly RouteSchedule[], dates: readonly IsoDate[]): Timetable {
  const zone = schedules[0]?.zone;
  const routes = schedules
    .map((schedule) => routeOfDays(schedule, dates))
    .filter(({ patterns }) => patterns.length > 0);
  const served = new Set(
    routes.flatMap(({ patterns }) => patterns.flatMap(({ calls }) => calls.map(({ stopId }) => stopId))),
  );
  // A route that has ended may hold an outdated copy of a stop.
  const runningSchedules = schedules.filter((schedule) => routes.some(({ id }) => id === schedule.id));
  const stops = new Map(
    runningSchedules.flatMap((schedule) => schedule.stops.map((stop) => [stop.id, stop] as const)),
  );
  return {
    days: zone ? dates.map((date) => serviceDay(zone, date)) : [],
    routes,
    stops: [...stops.values()].filter(({ id }) => served.has(id)),
  };
}
