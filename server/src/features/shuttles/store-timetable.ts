import { hash } from 'node:crypto';
import type { CampusFormat } from '@campus/core/campus-format';
import { dateAt, type IsoDate } from '@campus/core/campus-time';
import type { ShuttleRoute } from '@campus/core/features/shuttles/contract';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import { sql } from 'kysely';
import { EXAMPLES_SHOWN, type ImportChanges, type Importing, type Tally } from '../../imports/import-kind';
import { compactRoute } from './compact-route';
import { readGtfs } from './gtfs/read-gtfs';
import { type Period, spanOf } from './service-calendar';

const tally = (routes: ShuttleRoute[]): Tally => ({
  count: routes.length,
  examples: routes.slice(0, EXAMPLES_SHOWN).map(getRouteName),
});

function describeServiceGap(
  period: Period | undefined,
  today: IsoDate,
  format: CampusFormat,
): string | undefined {
  if (!period) return 'It has no service from today on, so the app will show no buses.';
  if (period.firstDate <= today) return undefined;
  return `It has no service before ${format.date(period.firstDate, 'withYear')}, so the app will show no buses until then.`;
}

/** Makes a feed the timetable in force, wherever the last one came from. Its records are its routes. */
export async function storeTimetable(importing: Importing): Promise<ImportChanges> {
  const { db, campus, reading, keptKeys } = importing;
  const gtfs = await readGtfs(reading);
  const today = dateAt(campus.zone, reading.now);
  const stored = await db.selectFrom('shuttleRoutes').select(['id', 'digest', 'lastDate']).execute();
  const unlisted = new Map(stored.map((row) => [row.id, row]));
  const routes: Record<'added' | 'changed' | 'unchanged', ShuttleRoute[]> = {
    added: [],
    changed: [],
    unchanged: [],
  };
  const remainingPeriods: Period[] = [];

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
      routes.unchanged.push(route);
      continue;
    }
    const [schedule, lines] = [JSON.stringify(compact.schedule), JSON.stringify(compact.lines)];
    const digest = hash('sha256', schedule + lines);
    routes[!before ? 'added' : before.digest === digest ? 'unchanged' : 'changed'].push(route);
    await sql`
      insert into shuttle_routes
      values (${route.id}, ${position}, ${digest}, ${firstDate}, ${lastDate}, ${schedule}, ${lines})
      on conflict (id) do update set (id, position, digest, first_date, last_date, schedule, lines) = row(excluded.*)
    `.execute(db);
  }
  const serviceGap = describeServiceGap(spanOf(remainingPeriods), today, campus.format);
  if (serviceGap) reading.report({ advisory: true, cause: serviceGap });

  const gone = importing.hasUnknownRow() ? [] : [...unlisted.keys()].filter((id) => !keptKeys.has(id));
  const removed = await db
    .deleteFrom('shuttleRoutes')
    .where(sql<boolean>`id = any(${gone})`)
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
    added: tally(routes.added),
    changed: tally(routes.changed),
    removed: tally(removed.map(({ schedule }) => schedule)),
    unchanged: routes.unchanged.length,
  };
}
