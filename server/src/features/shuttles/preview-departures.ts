import { addDays, dateAt, daysBetween, isoInstant } from '@campus/core/campus-time';
import { canBoard, isApproximate } from '@campus/core/features/shuttles/departures';
import type { Reading } from '../../imports/reading';
import { zoneNamed } from '../../zones';
import { type Gtfs, readGtfs } from './gtfs/read-gtfs';
import { type Period, runsOn, type Service, serviceDay, spanOf } from './service-calendar';

const DEFAULT_DAYS = 7;

function* departuresOn(gtfs: Gtfs, serviceDate: string): Iterable<object> {
  const { origin } = serviceDay(gtfs.zone, serviceDate);
  for (const route of gtfs.routes) {
    for (const { id: tripId, service, calls, offsets, repeats } of gtfs.tripsOf(route)) {
      if (!runsOn(service, serviceDate)) continue;
      for (const repeat of repeats) {
        for (const start of repeat.starts) {
          for (const [position, call] of calls.entries()) {
            if (!canBoard(call)) continue;
            const departsAt = isoInstant(origin + (start + (offsets[position] ?? 0)) * 1000);
            const approximate = isApproximate(call, repeat);
            yield { tripId, routeId: route.id, stopId: call.stopId, departsAt, serviceDate, approximate };
          }
        }
      }
    }
  }
}

/** Every departure on the chosen days. By default they are the next week of service, or else its last. */
export async function* previewDepartures(reading: Reading): AsyncIterable<object> {
  const gtfs = await readGtfs(reading);
  const periods = new Map<Service, Period>();
  for (const route of gtfs.routes)
    for (const { service, period } of gtfs.tripsOf(route)) periods.set(service, period);
  const span = spanOf([...periods.values()]);
  if (!span) return;

  const today = dateAt(zoneNamed(gtfs.zone, reading.now), reading.now);
  const last = reading.to && reading.to < span.lastDate ? reading.to : span.lastDate;
  const chosen = reading.from ?? (today <= last ? today : addDays(last, 1 - DEFAULT_DAYS));
  const first = chosen > span.firstDate ? chosen : span.firstDate;
  const most = reading.to ? Infinity : DEFAULT_DAYS;
  let shown = 0;
  for (let day = 0; day <= daysBetween(first, last) && shown < most; day++) {
    const date = addDays(first, day);
    if (![...periods.keys()].some((service) => runsOn(service, date))) continue;
    shown += 1;
    yield* departuresOn(gtfs, date);
  }
  if (shown === 0)
    reading.report({
      advisory: true,
      cause: `No bus runs on those days. It covers ${span.firstDate} to ${span.lastDate}.`,
    });
}
