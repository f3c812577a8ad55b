import { addDays, type IsoDate } from '@campus/core/campus-time';
import { stringify } from 'csv-stringify/sync';
import { zipSync } from 'fflate';
import { type Point, positionOf } from '../map/ground';
import { routes, type SampleRoute, stops } from './network';

const METRES_PER_MINUTE = 150;
const DAYS_AHEAD = 180;

type Row = Record<string, string | number>;
type Files = Record<'trips' | 'stop_times' | 'frequencies' | 'shapes', Row[]>;

const gtfsTime = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}:00`;
const gtfsDate = (date: IsoDate): string => date.replaceAll('-', '');

function callsOn(way: Point[]): { id: string; minutes: number }[] {
  let metres = 0;
  return way.flatMap((point, index) => {
    const [x, y] = way[index - 1] ?? point;
    metres += Math.hypot(point[0] - x, point[1] - y);
    const stop = stops.find((candidate) => candidate.point === point);
    return stop ? { id: stop.id, minutes: Math.round(metres / METRES_PER_MINUTE) } : [];
  });
}

function addDirection(files: Files, route: SampleRoute, direction_id: number, trip_headsign: string): void {
  const way = direction_id === 0 ? route.way : route.way.toReversed();
  const shape_id = `${route.id}-${direction_id}`;
  for (const [shape_pt_sequence, { lat, lng }] of way.map(positionOf).entries())
    files.shapes.push({ shape_id, shape_pt_lat: lat, shape_pt_lon: lng, shape_pt_sequence });

  for (const [service_id, fromHour, toHour, everyMinutes] of route.spans) {
    const trip_id = `${shape_id}-${service_id}`;
    const start = fromHour * 60 + (route.minutesPast ?? 0) + direction_id * 9;
    files.trips.push({ route_id: route.id, service_id, trip_id, trip_headsign, direction_id, shape_id });
    files.frequencies.push({
      trip_id,
      start_time: gtfsTime(start),
      end_time: gtfsTime(toHour * 60),
      headway_secs: everyMinutes * 60,
      exact_times: route.byHeadway ? 0 : 1,
    });
    for (const [stop_sequence, { id, minutes }] of callsOn(way).entries()) {
      const time = gtfsTime(start + minutes);
      files.stop_times.push({
        trip_id,
        arrival_time: time,
        departure_time: time,
        stop_id: id,
        stop_sequence,
      });
    }
  }
}

function calendar(today: IsoDate): Row[] {
  const days = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
  return Object.entries({ weekdays: '1111100', weekends: '0000011', daily: '1111111' }).map(
    ([service_id, runs]) => ({
      service_id,
      ...Object.fromEntries(days.map((day, index) => [day, runs.charAt(index)])),
      start_date: gtfsDate(addDays(today, -7)),
      end_date: gtfsDate(addDays(today, DAYS_AHEAD)),
    }),
  );
}

export function sampleGtfs(today: IsoDate): Uint8Array {
  const files: Files = { trips: [], stop_times: [], frequencies: [], shapes: [] };
  for (const route of routes)
    (route.headsigns ?? ['']).forEach((headsign, direction) =>
      addDirection(files, route, direction, headsign),
    );
  const all = {
    ...files,
    calendar: calendar(today),
    routes: routes.map(({ id, shortName, longName, color }) => ({
      route_id: id,
      route_short_name: shortName,
      route_long_name: longName,
      route_type: 3,
      route_color: color,
    })),
    stops: stops.map(({ id, name, point }) => {
      const { lat, lng } = positionOf(point);
      return { stop_id: id, stop_name: name, stop_lat: lat, stop_lon: lng };
    }),
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(all).map(([name, rows]) => [
        `${name}.txt`,
        Buffer.from(stringify(rows, { header: true })),
      ]),
    ),
  );
}
