import { dateAt, type Instant, type IsoDate, type Zone } from '../../campus-time';
import type { DateRange } from './date-range';
import { daysOf, isOver, spansDays } from './event-time';
import type { EventTimes } from './fields';

export interface AgendaItem<Event> {
  /** The day that it is listed under. */
  day: IsoDate;
  event: Event;
}

/**
 * The events in a range, or with no range all that aren't over. Each is listed once. One that began on an
 * earlier day, such as an exhibition, comes after the first day's own events.
 */
export function buildAgenda<Event extends EventTimes>(
  events: readonly Event[],
  range: DateRange | undefined,
  zone: Zone,
  now: Instant,
): AgendaItem<Event>[] {
  const from = range?.from ?? dateAt(zone, now);
  return events
    .flatMap((event) => {
      const { firstDay, lastDay } = daysOf(event, zone);
      const isMultiDay = spansDays(event, zone);
      const lastListedDay = isMultiDay ? lastDay : firstDay;
      if (range ? lastListedDay < range.from || firstDay > range.to : isOver(event, zone, now)) return [];
      const day = firstDay < from ? from : firstDay;
      const continues = firstDay < from && isMultiDay;
      return { day, event, order: `${day} ${Number(continues)} ${event.startsAt}` };
    })
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order));
}
