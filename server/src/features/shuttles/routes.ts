import { addDays, dateAt, DAY } from '@campus/core/campus-time';
import { getTimetableSummary, type TimetableSummary } from '@campus/core/features/shuttles/console-contract';
import { getRouteLines, getTimetable } from '@campus/core/features/shuttles/contract';
import type { Context } from '../../context';
import { heldRoute } from '../../http/held-route';
import { type Route, route } from '../../http/route';
import { runsOn, spanOf } from './service-calendar';
import { getTimetableStatus } from './timetable-status';
import { timetableOfDays } from './timetable-of-days';

/** Yesterday, for its trips past midnight, then today and a week more. */
const DAYS_SENT = 9;

export function shuttleRoutes(context: Context): Route[] {
  const { db, campus, clock } = context;
  const stored = context.hold({
    tables: ['shuttleRoutes'],
    period: DAY,
    load: () => db.selectFrom('shuttleRoutes').selectAll().orderBy('position').orderBy('id').execute(),
  });

  async function summary(): Promise<TimetableSummary | null> {
    const rows = await stored();
    const period = spanOf(rows);
    const origin = await db.selectFrom('shuttleImport').selectAll().executeTakeFirst();
    if (!rows[0] || !period || !origin) return null;
    const today = dateAt(campus.zone, clock.now());
    const routes = rows.map(({ schedule, firstDate, lastDate }) => {
      const runsToday = schedule.services.map((service) => runsOn(service, today));
      const tripsToday = schedule.patterns
        .flatMap(({ runs }) => runs)
        .reduce((sum, { service, starts }) => sum + (runsToday[service] ? starts.length : 0), 0);
      return { ...schedule, firstDate, lastDate, stops: schedule.stops.length, tripsToday };
    });
    return {
      ...origin,
      ...period,
      status: getTimetableStatus(period, today),
      importedAt: origin.importedAt.toISOString(),
      zone: rows[0].schedule.zone,
      routes,
    };
  }

  return [
    heldRoute(context, getTimetable, ['shuttleRoutes'], async (_input, now) =>
      timetableOfDays(
        (await stored()).map(({ schedule }) => schedule),
        Array.from({ length: DAYS_SENT }, (_, day) => addDays(dateAt(campus.zone, now), day - 1)),
      ),
    ),
    heldRoute(context, getRouteLines, ['shuttleRoutes'], async () => ({
      items: (await stored()).map(({ id, lines }) => ({ routeId: id, lines })),
    })),
    route(getTimetableSummary, async () => ({ timetable: await summary() })),
  ];
}
