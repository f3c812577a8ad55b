import type { IsoDate } from '@campus/core/campus-time';
import type { Line, ShuttleRoute, ShuttleStop } from '@campus/core/features/shuttles/contract';
import { ImportRefused, type Reading } from '../../../imports/reading';
import { type Period, periodOf, type Service, spanOf } from '../service-calendar';
import { type FeedFileName, withFeedFiles } from './feed-files';
import { type Feed, reportIn } from './feed-table';
import { readRoutes, readStops, readZone } from './read-network';
import { readServices } from './read-services';
import { readShapes } from './read-shapes';
import { readStopTimes } from './read-stop-times';
import { readFrequencies, readTrips, type Trip } from './read-trips';
import { validateStopTimes, type TimedTrip, timeTrip } from './time-trip';

const neededFiles: FeedFileName[][] = [
  ['routes.txt'],
  ['stops.txt'],
  ['trips.txt'],
  ['stop_times.txt'],
  ['calendar.txt', 'calendar_dates.txt'],
];

/** A trip that runs on some date, with a time at every stop. */
export interface SoundTrip
  extends Omit<TimedTrip, 'start'>, Required<Pick<Trip, 'id' | 'shapeId' | 'repeats'>> {
  service: Service;
  period: Period;
  headsign: string;
  direction: number;
  stops: ShuttleStop[];
}

export interface Gtfs {
  zone: string;
  /** The first date on which any trip runs. */
  firstDate: IsoDate | undefined;
  routes: ShuttleRoute[];
  /** Unpacked one at a time, to keep memory low. A faulty trip is reported and left out. */
  tripsOf: (route: ShuttleRoute) => Iterable<SoundTrip>;
  shapeOf: (shapeId: string | null) => Line;
}

async function readFeed(feed: Feed): Promise<Gtfs> {
  const missing = neededFiles.filter((names) => !names.some((name) => feed.files.has(name)));
  if (missing.length > 0) {
    const names = missing.map((either) => either.join(' or ')).join(', ');
    throw new ImportRefused(`${feed.reading.file.name} is not a whole GTFS feed. It lacks ${names}.`);
  }
  const zone = await readZone(feed);
  const routes = await readRoutes(feed);
  const services = await readServices(feed);
  const trips = await readTrips(feed, routes, services);
  await readFrequencies(feed, trips);
  const stopTimesOf = await readStopTimes(feed, trips, await readStops(feed));
  const shapeOf = await readShapes(feed);

  const periods = new Map([...services.byId.values()].map((service) => [service, periodOf(service)]));
  const tripsByRoute = new Map([...routes.values()].map((route): [ShuttleRoute, Trip[]] => [route, []]));
  for (const trip of trips.values()) tripsByRoute.get(trip.route)?.push(trip);

  function* tripsOf(route: ShuttleRoute): Iterable<SoundTrip> {
    for (const trip of tripsByRoute.get(route) ?? []) {
      const { id, service, shapeId } = trip;
      const period = service && periods.get(service);
      if (trip.spoiled || !period) continue;
      const stopTimes = stopTimesOf(trip);
      const unused = stopTimes.length < 2;
      const fault = unused ? 'has fewer than two stops, and is left out' : validateStopTimes(stopTimes);
      if (fault) {
        trip.spoiled = true;
        reportIn(feed, 'trips.txt', {
          line: trip.line,
          key: route.id,
          advisory: unused,
          cause: `Trip "${id}" ${fault}.`,
        });
        continue;
      }
      const { calls, offsets, start } = timeTrip(stopTimes);
      const stops = stopTimes.map(({ stop }) => stop);
      const repeats = trip.repeats ?? [{ starts: [start] }];
      yield {
        id,
        service,
        period,
        shapeId,
        calls,
        offsets,
        stops,
        repeats,
        headsign: trip.headsign ?? '',
        direction: trip.direction ?? 0,
      };
    }
  }
  const usedServices = new Set([...trips.values()].map(({ service }) => service));
  const usedPeriods = [...periods].flatMap(([service, period]) =>
    period && usedServices.has(service) ? period : [],
  );
  return { zone, firstDate: spanOf(usedPeriods)?.firstDate, routes: [...routes.values()], tripsOf, shapeOf };
}

export function readGtfs(reading: Reading): Promise<Gtfs> {
  return withFeedFiles(reading.file, (files) => readFeed({ reading, files }));
}
