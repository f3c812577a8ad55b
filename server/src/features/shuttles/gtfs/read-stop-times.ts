import type { Call, ShuttleStop } from '@campus/core/features/shuttles/contract';
import { expected, optional, required } from '../../../imports/table/columns';
import { count, leftoverUnlessIn, listedIn, serviceTime } from './feed-cells';
import { rowLimits } from './feed-files';
import { type Feed, readFeedTable } from './feed-table';
import { packedRows } from './packed-rows';
import { spoilsItsTrip, type Trip } from './read-trips';

export const BLANK = -1;
const pickups: Call['pickup'][] = [undefined, 'none', 'phone-ahead', 'ask-driver'];

export interface StopTime {
  sequence: number;
  stop: ShuttleStop;
  arrival: number;
  departure: number;
  /** Along the trip, in the feed's own unit. */
  distance: number;
  pickup: Call['pickup'];
  exact: boolean;
}

/** Reads the whole file, and gives back a way to get each trip's stop times in order. */
export async function readStopTimes(
  feed: Feed,
  trips: ReadonlyMap<string, Trip>,
  stops: readonly ShuttleStop[],
): Promise<(trip: Trip) => StopTime[]> {
  const rows = packedRows(7, rowLimits['stop_times.txt']);
  await readFeedTable(feed, 'stop_times.txt', {
    columns: {
      trip: required(['trip_id'], leftoverUnlessIn(feed, 'stop_times.txt', trips, 'a trip')),
      // Empty for an on-demand zone, which has no departures.
      stop: expected(['stop_id'], listedIn('stops.txt', new Map(stops.map(({ id }, index) => [id, index])))),
      sequence: required(['stop_sequence'], count),
      arrival: optional(['arrival_time'], serviceTime),
      departure: expected(['departure_time'], serviceTime),
      distance: optional(['shape_dist_traveled'], (cell) => Number(cell) * 1000),
      pickup: optional(['pickup_type'], count),
      timepoint: optional(['timepoint'], count),
    },
    ...spoilsItsTrip,
    each({ trip, stop, sequence, arrival, departure, distance, pickup, timepoint }) {
      if (!trip || stop === null) return;
      const arrives = arrival ?? departure ?? BLANK;
      rows.add(trip.line, [
        sequence,
        stop,
        arrives,
        departure ?? arrives,
        distance ?? BLANK,
        pickup ?? 0,
        timepoint ?? 1,
      ]);
    },
  });
  return (trip) =>
    rows.of(trip.line, (next) => ({
      sequence: next(),
      stop: stops[next()] as ShuttleStop,
      arrival: next(),
      departure: next(),
      distance: next(),
      pickup: pickups[next()],
      exact: next() !== 0,
    }));
}
