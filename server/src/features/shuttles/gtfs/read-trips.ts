import type { ShuttleRoute } from '@campus/core/features/shuttles/contract';
import { ImportRefused } from '../../../imports/reading';
import { BadCell, optional, required } from '../../../imports/table/columns';
import type { Service } from '../service-calendar';
import { count, label, leftoverUnlessIn, listedIn, serviceTime } from './feed-cells';
import { type Feed, readFeedTable, reportIn } from './feed-table';
import type { Services } from './read-services';

const MOST_REPEATS = 1_000_000;

export interface Trip {
  id: string;
  /** Its line in trips.txt, which also serves as its number. */
  line: number;
  route: ShuttleRoute;
  service: Service | null;
  headsign: string | null;
  direction: number | null;
  shapeId: string | null;
  /** From frequencies.txt. With these, the trip's own times give only the spacing of its stops. */
  repeats?: { starts: number[]; headwaySeconds?: number }[];
  /** One of its rows can't be read, so it is left out whole. */
  spoiled?: boolean;
}

/** How a file whose rows each belong to a trip treats a bad one. */
export const spoilsItsTrip = {
  onBadRow({ trip }: { trip?: Trip | null }): void {
    if (trip) trip.spoiled = true;
  },
  spoils: ({ trip }: { trip?: Trip | null }): string | undefined => trip?.route.id,
};

export async function readTrips(
  feed: Feed,
  routes: ReadonlyMap<string, ShuttleRoute>,
  services: Services,
): Promise<Map<string, Trip>> {
  const trips = new Map<string, Trip>();
  const service = leftoverUnlessIn(feed, 'trips.txt', services.byId, 'a service');
  await readFeedTable(feed, 'trips.txt', {
    columns: {
      id: required(['trip_id'], label),
      route: required(['route_id'], listedIn('routes.txt', routes)),
      service: required(['service_id'], (cell) => {
        if (services.spoiled.has(cell)) throw new BadCell(`The dates of "${cell}" can't be read.`);
        return service(cell);
      }),
      headsign: optional(['trip_headsign'], label),
      direction: optional(['direction_id'], count),
      shapeId: optional(['shape_id'], label),
    },
    spoils: ({ route }) => route?.id,
    each(row, line) {
      if (!trips.has(row.id)) trips.set(row.id, { line, ...row });
      else
        reportIn(feed, 'trips.txt', {
          line,
          advisory: true,
          cause: `"${row.id}" is listed again. The first is used.`,
        });
    },
  });
  return trips;
}

export async function readFrequencies(feed: Feed, trips: ReadonlyMap<string, Trip>): Promise<void> {
  let total = 0;
  await readFeedTable(feed, 'frequencies.txt', {
    columns: {
      trip: required(['trip_id'], leftoverUnlessIn(feed, 'frequencies.txt', trips, 'a trip')),
      start: required(['start_time'], serviceTime),
      end: required(['end_time'], serviceTime),
      headway: required(['headway_secs'], count),
      exact: optional(['exact_times'], count),
    },
    ...spoilsItsTrip,
    each({ trip, start, end, headway, exact }, line) {
      if (!trip) return;
      if (end < start || headway === 0) {
        trip.spoiled = true;
        const cause =
          headway === 0
            ? 'The headway is zero.'
            : 'It ends before it starts. Write 01:00 at night as 25:00:00.';
        return reportIn(feed, 'frequencies.txt', { line, key: trip.route.id, cause });
      }
      const length = Math.ceil((end - start) / headway);
      total += length;
      if (total > MOST_REPEATS)
        throw new ImportRefused(
          `frequencies.txt is over the limit of ${MOST_REPEATS.toLocaleString('en')} trips.`,
        );
      (trip.repeats ??= []).push({
        starts: Array.from({ length }, (_, index) => start + index * headway),
        headwaySeconds: exact === 1 ? undefined : headway,
      });
    },
  });
}
