import type { Call } from '@campus/core/features/shuttles/contract';
import { metresBetween } from '@campus/core/geo';
import { BLANK, type StopTime } from './read-stop-times';

const DAY_SECONDS = 86_400;
const MAX_STOPS_PER_TRIP = 1000;
// Exports that mix rounded and estimated times are out of order by a few minutes.
const TOLERATED_REVERSAL_SECONDS = 1800;

export interface TimedTrip {
  calls: Call[];
  start: number;
  offsets: number[];
}

/** How far along its stretch each stop is, from 0 to 1: by the feed's distances, or else as the crow flies. */
function shares(stretch: readonly StopTime[]): number[] {
  const measured = stretch.every(({ distance }, index) => distance > (stretch[index - 1]?.distance ?? BLANK));
  let total = 0;
  const distances = stretch.map((stopTime, index) => {
    const before = stretch[index - 1] ?? stopTime;
    return (total += measured
      ? stopTime.distance - before.distance
      : metresBetween(before.stop, stopTime.stop));
  });
  return distances.map((distance) => distance / total || 0);
}

function departureTimes(stopTimes: readonly StopTime[]): number[] {
  const times: number[] = [];
  stopTimes.forEach(({ arrival, departure }, index) => {
    if (departure === BLANK) return;
    const left = times.at(-1) ?? 0;
    // Some exports go from 23:55 to 00:05 within a trip, where the standard writes 24:05.
    const unwrapped = (time: number): number => (time < left - DAY_SECONDS / 2 ? time + DAY_SECONDS : time);
    if (index > times.length) {
      const minutes = (unwrapped(arrival) - left) / 60;
      // Rounding down errs early, so that a rider waits and doesn't miss the bus.
      for (const share of shares(stopTimes.slice(times.length - 1, index + 1)).slice(1, -1))
        times.push(left + Math.floor(minutes * share) * 60);
    }
    times.push(unwrapped(departure));
  });
  return times;
}

/** Finds a drop such as 12:55 to 1:05. A drop of over half a day is midnight, which `departureTimes` unwraps. */
function findTimeReversal(stopTimes: readonly StopTime[]): StopTime | undefined {
  const timed = stopTimes.filter(({ departure }) => departure !== BLANK);
  return timed.find(({ departure }, index) => {
    const drop = (timed[index - 1]?.departure ?? 0) - departure;
    return drop > TOLERATED_REVERSAL_SECONDS && drop <= DAY_SECONDS / 2;
  });
}

/** Returns the reason if `stopTimes` cannot be used. */
export function validateStopTimes(stopTimes: readonly StopTime[]): string | undefined {
  if (stopTimes.length > MAX_STOPS_PER_TRIP) return `is over the limit of ${MAX_STOPS_PER_TRIP} stops`;
  if (stopTimes[0]?.departure === BLANK || stopTimes.at(-1)?.arrival === BLANK)
    return 'needs a time at its first and last stop';
  const repeated = stopTimes.find(
    ({ sequence }, index) => index > 0 && sequence === stopTimes[index - 1]?.sequence,
  );
  if (repeated) return `has stop_sequence ${repeated.sequence} twice`;
  const reversal = findTimeReversal(stopTimes);
  return (
    reversal && `goes back in time at stop_sequence ${reversal.sequence}. Use 24-hour times, such as 13:05:00`
  );
}

export function timeTrip(stopTimes: readonly StopTime[]): TimedTrip {
  const times = departureTimes(stopTimes);
  const start = times[0] ?? 0;
  return {
    start,
    offsets: times.map((time) => time - start),
    calls: stopTimes.map(({ stop, pickup, departure, exact }, index) => ({
      stopId: stop.id,
      pickup: index === stopTimes.length - 1 ? 'none' : pickup,
      approximate: departure === BLANK || !exact || undefined,
    })),
  };
}
