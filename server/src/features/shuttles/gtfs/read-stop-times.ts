import type { Call, ShuttleStop } from '@campus/core/features/shuttles/contract';
import { expected, optional, required } from '../../../imports/table/columns';
import {
  count,
  leftoverUnlessIn,
  listedIn,
  memoizeReader,
  reusePreviousValue,
  serviceTime,
} from './feed-cells';
import { type Feed, getRowCapacity, readFeedTable } from './feed-table';
import { spoilsItsTrip, type Trip } from './read-trips';
import { createRowIndex } from './row-index';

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
  const capacity = await getRowCapacity(feed, 'stop_times.txt');
  const rowIndex = createRowIndex(capacity);
  const stopIndexes = new Int32Array(capacity);
  const arrivals = new Int32Array(capacity);
  const departures = new Int32Array(capacity);
  const distances = new Float32Array(capacity);
  const pickupTypes = new Uint8ClampedArray(capacity);
  const timepoints = new Uint8ClampedArray(capacity);
  const readTime = reusePreviousValue(memoizeReader(serviceTime));
  await readFeedTable(feed, 'stop_times.txt', {
    columns: {
      trip: required(
        ['trip_id'],
        reusePreviousValue(leftoverUnlessIn(feed, 'stop_times.txt', trips, 'a trip')),
      ),
      // Empty for an on-demand zone, which has no departures.
      stop: expected(['stop_id'], listedIn('stops.txt', new Map(stops.map(({ id }, index) => [id, index])))),
      sequence: required(['stop_sequence'], count),
      arrival: optional(['arrival_time'], readTime),
      departure: expected(['departure_time'], readTime),
      distance: optional(['shape_dist_traveled'], (cell) => Number(cell)),
      pickup: optional(['pickup_type'], count),
      timepoint: optional(['timepoint'], count),
    },
    ...spoilsItsTrip,
    each({ trip, stop, sequence, arrival, departure, distance, pickup, timepoint }) {
      if (!trip || stop === null) return;
      const index = rowIndex.addRow(trip.line, sequence);
      stopIndexes[index] = stop;
      arrivals[index] = arrival ?? departure ?? BLANK;
      departures[index] = departure ?? arrival ?? BLANK;
      distances[index] = distance ?? BLANK;
      pickupTypes[index] = pickup ?? 0;
      timepoints[index] = timepoint ?? 1;
    },
  });
  return (trip) =>
    rowIndex.listRows(trip.line).map((index) => ({
      sequence: rowIndex.getSequence(index),
      stop: stops[stopIndexes[index] ?? 0] as ShuttleStop,
      arrival: arrivals[index] ?? BLANK,
      departure: departures[index] ?? BLANK,
      distance: distances[index] ?? BLANK,
      pickup: pickups[pickupTypes[index] ?? 0],
      exact: timepoints[index] !== 0,
    }));
}
