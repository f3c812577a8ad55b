import type { ShuttleRoute, ShuttleStop } from '@campus/core/features/shuttles/contract';
import { ImportRefused, zoneOf } from '../../../imports/reading';
import { expected, optional, required } from '../../../imports/table/columns';
import { isZoneName } from '../../../zones';
import { count, label, latitude, longitude } from './feed-cells';
import { type Feed, readFeedTable } from './feed-table';

// For routes with no colour of their own. The standard's default, white, would vanish on the map.
const spareColors = ['#1F6FD0', '#C8372D', '#1E8449', '#B9650B', '#7D3FC4', '#0B8388'];

export async function readZone(feed: Feed): Promise<string> {
  let zone: string | undefined;
  await readFeedTable(feed, 'agency.txt', {
    columns: { name: optional(['agency_timezone'], label) },
    each({ name }, line) {
      if (name && !isZoneName(name))
        throw new ImportRefused(
          `agency.txt, line ${line}: "${name}" is not a time zone such as America/New_York.`,
        );
      zone ??= name ?? undefined;
    },
  });
  return zone ?? zoneOf(feed.reading);
}

/** By id, in the order in which riders should see them. */
export async function readRoutes(feed: Feed): Promise<Map<string, ShuttleRoute>> {
  const routes: { route: ShuttleRoute; order: number }[] = [];
  await readFeedTable(feed, 'routes.txt', {
    columns: {
      id: required(['route_id'], label),
      shortName: optional(['route_short_name'], label),
      longName: optional(['route_long_name'], label),
      color: optional(['route_color'], (cell) => /^#?(?!ffffff)([0-9a-f]{6})$/i.exec(cell)?.[1]),
      order: optional(['route_sort_order'], count),
    },
    spoils: ({ id }) => id,
    each({ id, shortName, longName, color, order }) {
      const route = {
        id,
        shortName: shortName ?? (longName ? '' : id),
        longName: longName ?? '',
        color: color ? `#${color.toUpperCase()}` : (spareColors[routes.length % spareColors.length] ?? ''),
      };
      routes.push({ route, order: order ?? Number.MAX_SAFE_INTEGER });
    },
  });
  return new Map(routes.sort((a, b) => a.order - b.order).map(({ route }) => [route.id, route]));
}

/** The places where a bus can stop. A bay such as "B" is named after its station. */
export async function readStops(feed: Feed): Promise<ShuttleStop[]> {
  const names = new Map<string, string>();
  const stops: ShuttleStop[] = [];
  await readFeedTable(feed, 'stops.txt', {
    columns: {
      id: required(['stop_id'], label),
      name: expected(['stop_name'], label),
      lat: expected(['stop_lat'], latitude),
      lng: expected(['stop_lon'], longitude),
      locationType: optional(['location_type'], count),
      stationId: optional(['parent_station'], label),
    },
    each({ id, name, lat, lng, locationType, stationId }) {
      if (name) names.set(id, name);
      if (locationType || lat === null || lng === null) return;
      stops.push({ id, name: name ?? id, lat, lng, stationId: stationId ?? undefined });
    },
  });
  return stops.map((stop) => {
    const station = names.get(stop.stationId ?? '');
    return station && !stop.name.includes(station) ? { ...stop, name: `${station}, ${stop.name}` } : stop;
  });
}
