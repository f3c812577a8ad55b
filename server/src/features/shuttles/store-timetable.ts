import { hash } from 'node:crypto';
import type { CampusFormat } from '@campus/core/campus-format';
import { dateAt, type IsoDate } from '@campus/core/campus-time';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import { sql } from 'kysely';
import { EXAMPLES_SHOWN, type ImportChanges, type Importing, type Tally } from '../../imports/import-kind';
import { loadPrecedingRoutes, mergeRoutes } from './carry-over';
import { type CompactRoute, compactRoute } from './compact-route';
import { readGtfs } from './gtfs/read-gtfs';
import { type Period, spanOf } from './service-calendar';

const createTally = (names: string[]): Tally => ({
  count: names.length,
  examples: names.slice(0, EXAMPLES_SHOWN),
});

function describeServiceGap(
  period: Period | undefined,
  today: IsoDate,
  format: CampusFormat,
): string | undefined {
  if (!period) return 'It has no service from today on, so the app will show no buses.';
  if (period.firstDate <= today) return undefined;
  return `It starts on ${format.date(period.firstDate, 'withYear')}. Any earlier timetable stays in force until then.`;
}

/** Makes a feed the timetable in force from its first date, wherever the last one came from. Its records are its routes. */
export async function storeTimetable(importing: Importing): Promise<ImportChanges> {
  const { db, campus, reading, keptKeys } = importing;
  const gtfs = await readGtfs(reading);
  const today = dateAt(campus.zone, reading.now);
  const stored = await db.selectFrom('shuttleRoutes').select(['id', 'digest', 'lastDate']).execute();
  const unlisted = new Map(stored.map((row) => [row.id, row]));
  const routeNames: Record<'added' | 'changed' | 'unchanged', string[]> = {
    added: [],
    changed: [],
    unchanged: [],
  };
  const remainingPeriods: Period[] = [];
  const precedingRoutes = await loadPrecedingRoutes(db, today, gtfs.firstDate);

  async function saveRoute(
    route: CompactRoute,
    position: number,
    storedDigest: string | undefined,
  ): Promise<void> {
    const [schedule, lines] = [JSON.stringify(route.schedule), JSON.stringify(route.lines)];
    const digest = hash('sha256', schedule + lines);
    routeNames[!storedDigest ? 'added' : storedDigest === digest ? 'unchanged' : 'changed'].push(
      getRouteName(route.schedule),
    );
    await sql`
      insert into shuttle_routes
      values (${route.schedule.id}, ${position}, ${digest}, ${route.firstDate}, ${route.lastDate}, ${schedule}, ${lines})
      on conflict (id) do update set (id, position, digest, first_date, last_date, schedule, lines) = row(excluded.*)
    `.execute(db);
  }

  for (const [position, route] of gtfs.routes.entries()) {
    const compact = await compactRoute(gtfs, route);
    if (!compact) continue;
    const before = unlisted.get(route.id);
    unlisted.delete(route.id);
    const { firstDate, lastDate } = compact;
    if (lastDate >= today) remainingPeriods.push({ firstDate, lastDate });
    if (keptKeys.has(route.id) && before && before.lastDate >= today) {
      reading.report({
        advisory: true,
        cause: `${getRouteName(route)} keeps its earlier times until its rows are mended.`,
      });
      routeNames.unchanged.push(getRouteName(route));
      continue;
    }
    const preceding = precedingRoutes.get(route.id);
    await saveRoute(preceding ? mergeRoutes(preceding, compact) : compact, position, before?.digest);
  }
  const serviceGap = describeServiceGap(spanOf(remainingPeriods), today, campus.format);
  if (serviceGap) reading.report({ advisory: true, cause: serviceGap });

  const droppedIds = importing.hasUnknownRow() ? [] : [...unlisted.keys()].filter((id) => !keptKeys.has(id));
  for (const [id, route] of precedingRoutes) {
    if (droppedIds.includes(id)) await saveRoute(route, gtfs.routes.length, unlisted.get(id)?.digest);
  }
  const removed = await db
    .deleteFrom('shuttleRoutes')
    .where(sql<boolean>`id = any(${droppedIds.filter((id) => !precedingRoutes.has(id))})`)
    .returning('schedule')
    .execute();
  await db.deleteFrom('shuttleImport').execute();
  await db
    .insertInto('shuttleImport')
    .values({
      source: importing.source,
      fileName: reading.file.name,
      importedAt: new Date(reading.now),
      importedBy: importing.actor,
    })
    .execute();
  return {
    added: createTally(routeNames.added),
    changed: createTally(routeNames.changed),
    removed: createTally(removed.map(({ schedule }) => getRouteName(schedule))),
    unchanged: routeNames.unchanged.length,
  };
}
