import { setImmediate as breathe } from 'node:timers/promises';
import type { Line, ShuttleRoute, ShuttleStop } from '@campus/core/features/shuttles/contract';
import type { Gtfs, SoundTrip } from './gtfs/read-gtfs';
import { type Period, type Service, spanOf } from './service-calendar';
import type { RouteSchedule, ServiceRun } from './tables';

const TRIPS_BETWEEN_BREATHS = 500;
const MOST_LINES = 12;

export interface CompactRoute extends Period {
  schedule: RouteSchedule;
  lines: Line[];
}

type PatternDraft = Omit<RouteSchedule['patterns'][number], 'runs'> & { runs: Map<string, ServiceRun> };

function entryOf<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

function hasSamePattern(a: SoundTrip, b: SoundTrip): boolean {
  if (a.direction !== b.direction || a.headsign !== b.headsign || a.calls.length !== b.calls.length)
    return false;
  return a.calls.every(({ stopId, pickup, approximate }, index) => {
    const other = b.calls[index];
    return stopId === other?.stopId && pickup === other.pickup && approximate === other.approximate;
  });
}

/** Writes each sequence of stops once, and each spacing of times once, however many trips share them. */
export async function compactRoute(gtfs: Gtfs, route: ShuttleRoute): Promise<CompactRoute | undefined> {
  const services = new Map<Service, { index: number; period: Period }>();
  const patterns = new Map<string, PatternDraft>();
  const ways = new Map<string, { trips: number; shapeId: string | null; stops: ShuttleStop[] }>();
  const served = new Set<ShuttleStop>();
  let count = 0;
  let previousTrip: SoundTrip | undefined;
  let key = '';

  for (const trip of gtfs.tripsOf(route)) {
    // The server answers other requests while it imports.
    if (count++ % TRIPS_BETWEEN_BREATHS === 0) await breathe();
    const { direction, headsign, calls, offsets, shapeId, stops, period } = trip;
    const service = entryOf(services, trip.service, () => ({ index: services.size, period })).index;
    // Consecutive trips mostly share a pattern, and comparing is much cheaper than serializing.
    if (!previousTrip || !hasSamePattern(trip, previousTrip))
      key = JSON.stringify([direction, headsign, calls]);
    previousTrip = trip;
    const { runs } = entryOf(patterns, key, () => {
      for (const stop of stops) served.add(stop);
      return { direction, headsign, calls, runs: new Map<string, ServiceRun>() };
    });
    const way = entryOf(ways, shapeId ?? key, () => ({ trips: 0, shapeId, stops }));
    for (const { starts, headwaySeconds } of trip.repeats) {
      const spacing = `${service} ${headwaySeconds} ${offsets.join()}`;
      const run = entryOf(runs, spacing, (): ServiceRun => ({
        service,
        starts: [],
        offsets,
        headwaySeconds,
      }));
      for (const start of starts) run.starts.push(start);
      way.trips += starts.length;
    }
  }

  const period = spanOf([...services.values()].map((service) => service.period));
  if (!period) return undefined;
  const lines = [...ways.values()]
    .sort((a, b) => b.trips - a.trips)
    .slice(0, MOST_LINES)
    .map(({ shapeId, stops }): Line => {
      const shape = gtfs.shapeOf(shapeId);
      return shape.length > 1 ? shape : stops.map(({ lng, lat }) => [lng, lat]);
    });
  const schedule = {
    ...route,
    zone: gtfs.zone,
    stops: [...served],
    services: [...services.keys()],
    patterns: [...patterns.values()].map((pattern) => ({ ...pattern, runs: [...pattern.runs.values()] })),
  };
  return { ...period, schedule, lines };
}
